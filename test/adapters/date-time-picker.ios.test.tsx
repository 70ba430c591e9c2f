import { fireEvent, render, screen } from '@testing-library/react-native';

import { DateTimePicker } from '@/adapters/date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => {
  const { View } = jest.requireActual('react-native');
  const NativePicker = (props: object) => <View testID="native-picker" {...props} />;
  return { __esModule: true, default: NativePicker };
});

const onPick = jest.fn();
const onDismiss = jest.fn();
const PICKED_DATE = new Date('2027-02-01T08:00Z');

beforeEach(() => {
  const value = new Date('2027-01-11T08:00Z');
  render(<DateTimePicker title="Starts" mode="date" {...{ value, onPick, onDismiss }} />);
  fireEvent(screen.getByTestId('native-picker'), 'valueChange', {}, PICKED_DATE);
});

test('the picker shows Dubai time', () => {
  expect(screen.getByTestId('native-picker')).toHaveProp('timeZoneName', 'Asia/Dubai');
});

test('Done picks the selected date', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onPick).toHaveBeenCalledWith(PICKED_DATE);
});

test('closing the sheet picks nothing', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect([onDismiss.mock.calls.length, onPick.mock.calls.length]).toEqual([1, 0]);
});
