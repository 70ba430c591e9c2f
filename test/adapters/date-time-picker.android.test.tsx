import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DateTimePicker, type DateTimePickerProps } from '@/adapters/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn() },
}));

const openDialog = DateTimePickerAndroid.open as jest.Mock;
const onPick = jest.fn();
const onDismiss = jest.fn();
const PICKED_DATE = new Date('2027-02-01T08:00Z');

function buildPicker(mode: DateTimePickerProps['mode']) {
  const value = new Date('2027-01-11T08:00Z');
  return <DateTimePicker title="Starts" mode={mode} {...{ value, onPick, onDismiss }} />;
}

function getOpenDialog() {
  return openDialog.mock.lastCall[0];
}

test('a date is picked in one dialog', () => {
  render(buildPicker('date'));

  getOpenDialog().onValueChange({}, PICKED_DATE);

  expect(onPick).toHaveBeenCalledWith(PICKED_DATE);
});

test('a date and time asks for the time of the picked date', () => {
  render(buildPicker('datetime'));

  getOpenDialog().onValueChange({}, PICKED_DATE);

  expect(getOpenDialog()).toMatchObject({
    mode: 'time',
    value: PICKED_DATE,
    timeZoneName: 'Asia/Dubai',
  });
});

test('cancelling dismisses the picker', () => {
  render(buildPicker('date'));

  getOpenDialog().onDismiss();

  expect(onDismiss).toHaveBeenCalled();
});

test('a new render does not reopen the dialog', () => {
  render(buildPicker('date'));

  screen.rerender(buildPicker('date'));

  expect(openDialog).toHaveBeenCalledTimes(1);
});
