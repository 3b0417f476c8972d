import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DateTimePicker, type DateTimePickerProps } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_TIME = new Date(2027, 0, 10, 8, 0);
const SELECTED_TIME = new Date(2027, 0, 10, 18, 30);
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_TIME.getTime(), utcOffset: 0 } };

function createPicker(props: Partial<DateTimePickerProps> = {}) {
  return (
    <DateTimePicker
      mode="time"
      value={new Date(INITIAL_TIME)}
      onConfirm={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0];
}

test('opens the dialog at the given value', () => {
  render(createPicker());

  expect(getDialogOptions()).toMatchObject({ mode: 'time', value: INITIAL_TIME });
});

test('does not reset the open dialog when its parent renders again', () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selection to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onConfirm }));

  getDialogOptions()?.onValueChange?.(CHANGE_EVENT, SELECTED_TIME);

  expect(onConfirm).toHaveBeenCalledWith(SELECTED_TIME);
});

test('reports a cancelled dialog', () => {
  const onDismiss = jest.fn();
  render(createPicker({ onDismiss }));

  getDialogOptions()?.onDismiss?.();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  render(createPicker());

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
