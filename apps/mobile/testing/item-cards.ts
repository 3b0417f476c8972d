import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet, type ViewStyle } from 'react-native';
import { fillField, pressButton, settleApp } from './render-app';

interface RenderedElement {
  props: { style?: ViewStyle; accessibilityLabel?: string };
  parent: RenderedElement | null;
}

const CARD_LABEL_PATTERN = /^[^,]+, [^,]+, (fridge|freezer|pantry), /;

function getTopOffset(element: RenderedElement | null): number {
  if (!element) return 0;
  const style = StyleSheet.flatten([element.props.style]);
  return typeof style.top === 'number' ? style.top : getTopOffset(element.parent);
}

/** Returns the names from top to bottom. FlashList recycles rows, so their tree order is arbitrary. */
export function getCardNames(): string[] {
  const cards: RenderedElement[] = screen.queryAllByLabelText(CARD_LABEL_PATTERN);
  return cards
    .sort((first, second) => getTopOffset(first) - getTopOffset(second))
    .map((card) => String(card.props.accessibilityLabel).replace(/,.*/, ''));
}

function getCard(itemName: string) {
  return screen.getByLabelText(new RegExp(`^${itemName}, `));
}

/** Performs a swipe action, or "Select", as a screen reader does. */
export async function performCardAction(itemName: string, actionName: string) {
  fireEvent(getCard(itemName), 'accessibilityAction', { nativeEvent: { actionName } });
  await settleApp();
}

/** Starts from an Inventory that has items. */
export async function addItemManually(name: string) {
  await pressButton('Add item');
  await fillField('Name', name);
  await pressButton('Save');
}
