import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { DateTimePicker, type DateTimePickerProps } from './date-time-picker';

const INITIAL_DATE = new Date(2027, 0, 10);
const SELECTED_DATE = new Date(2027, 0, 12);
const onConfirm = jest.fn();
const onDismiss = jest.fn();

function renderNativePicker(mode: DateTimePickerProps['mode'] = 'date') {
  render(
    <SafeAreaInsetsContext value={{ top: 47, right: 0, bottom: 34, left: 0 }}>
      <DateTimePicker
        mode={mode}
        value={INITIAL_DATE}
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />
    </SafeAreaInsetsContext>,
  );
  return screen.UNSAFE_getByType(NativeDateTimePicker);
}

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
] as const)('shows the %s picker in the %s style', (mode, display) => {
  expect(renderNativePicker(mode)).toHaveProperty(
    'props',
    expect.objectContaining({ mode, display }),
  );
});

test('does not confirm a selection before Done is pressed', () => {
  fireEvent(renderNativePicker(), 'valueChange', {}, SELECTED_DATE);

  expect(onConfirm).not.toHaveBeenCalled();
});

test('confirms the selected date on Done', () => {
  fireEvent(renderNativePicker(), 'valueChange', {}, SELECTED_DATE);

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_DATE);
});

test('confirms the initial date when nothing was selected', () => {
  renderNativePicker();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(INITIAL_DATE);
});

test('dismisses on Cancel', () => {
  renderNativePicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
});
