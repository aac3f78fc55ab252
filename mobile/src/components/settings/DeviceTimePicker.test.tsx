import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DeviceTimePicker } from './DeviceTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

function openPicker() {
  if (Platform.OS === 'ios') return (DateTimePicker as jest.Mock).mock.lastCall[0];
  fireEvent.press(screen.getByRole('button', { name: /^Reminder time/ }));
  return (DateTimePickerAndroid.open as jest.Mock).mock.lastCall[0];
}

test('starts at the given time and reports the chosen one as HH:mm', () => {
  const onChange = jest.fn();
  render(<DeviceTimePicker time="19:00" onChange={onChange} />);

  const { value, onValueChange } = openPicker();
  onValueChange({}, new Date(2027, 5, 1, 7, 5));

  expect([value.getHours(), value.getMinutes()]).toEqual([19, 0]);
  expect(onChange).toHaveBeenCalledWith('07:05');
});
