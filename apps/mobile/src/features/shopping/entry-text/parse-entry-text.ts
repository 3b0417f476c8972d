import type { ShoppingEntry } from '../../../services/api/types';
import { capitalizeText } from '../../../shared/text';
import { findFood } from '../../foods/find-food';
import { formatAmount, parseAmount, type Amount } from './amount';
import { NUMBERED_NAMES } from './numbered-names';

/** From "2 x 400 g" down to "12". */
const AMOUNT_WORD_COUNTS = [4, 3, 2, 1];
/** The brackets of "(2 l)". */
const ENCLOSING_BRACKETS_PATTERN = /^\((.*)\)$/;
/** What joined a name to its amount: "of" in "2 kg of rice", the comma in "rice, 2 kg". */
const CONNECTORS_PATTERN = /^of |[\s,:–—-]+$/gi;

const TIN_UNITS = ['tin', 'can'];

export type EntryValues = Pick<ShoppingEntry, 'name' | 'quantity'>;

interface Split {
  name: string;
  amount: Amount | null;
}

function buildSplit(nameWords: string[], amountWords: string[]): Split {
  return {
    name: nameWords.join(' ').replace(CONNECTORS_PATTERN, ''),
    amount: parseAmount(amountWords.join(' ').replace(ENCLOSING_BRACKETS_PATTERN, '$1')),
  };
}

/** Returns each way to read either end of `text` as an amount, longest amount first. */
function listSplits(text: string): Split[] {
  const words = text.split(' ');
  return AMOUNT_WORD_COUNTS.flatMap((count) => [
    buildSplit(words.slice(count), words.slice(0, count)),
    buildSplit(words.slice(0, -count), words.slice(-count)),
  ]);
}

/** In "2 loaves" the package is what to buy, whereas "2 kg" lacks a name. */
function isBarePackage({ name, amount }: Split): boolean {
  return name === '' && amount?.unit.inventoryUnit === 'pcs' && amount.unit.plural !== undefined;
}

/** Without its unit, "3 tins of tomatoes" would name the fresh food. */
function getProductName({ name, amount }: Split): string {
  const tinnedName = `tinned ${name}`;
  const isTinned = amount !== null && TIN_UNITS.includes(amount.unit.singular);
  return isTinned && findFood(tinnedName)?.seedKey !== findFood(name)?.seedKey ? tinnedName : name;
}

/** Splits "2 kg rice" or "eggs x12" into a name and a quantity. An amount alone gives an empty name. */
export function parseEntryText(typedText: string): EntryValues {
  const text = typedText.trim().split(/\s+/).join(' ');
  const numberedPhrases = NUMBERED_NAMES.flatMap((pattern) => pattern.exec(text)?.[0] ?? []);
  const split = listSplits(text).find(
    (candidate) =>
      candidate.amount &&
      !isBarePackage(candidate) &&
      numberedPhrases.every((phrase) => candidate.name.includes(phrase)),
  );
  return {
    name: capitalizeText(split ? getProductName(split) : text),
    quantity: split?.amount ? formatAmount(split.amount) : null,
  };
}
