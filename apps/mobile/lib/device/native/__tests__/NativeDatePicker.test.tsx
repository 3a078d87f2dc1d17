import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from '../NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const isAndroid = Platform.OS === 'android';
const VALUE = new Date(2027, 0, 10);
const getPickerProps = () => (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

it('passes the selected date to the latest onSelect', () => {
  const handleSelect = jest.fn();
  const { rerender } = render(<NativeDatePicker value={VALUE} onSelect={jest.fn()} onClose={jest.fn()} />);
  rerender(<NativeDatePicker value={VALUE} onSelect={handleSelect} onClose={jest.fn()} />);

  getPickerProps().onValueChange({}, new Date(2027, 1, 3));

  expect(handleSelect).toHaveBeenCalledWith(new Date(2027, 1, 3));
});

it('closes after a selection on Android only', () => {
  const handleClose = jest.fn();
  render(<NativeDatePicker value={VALUE} onSelect={jest.fn()} onClose={handleClose} />);

  getPickerProps().onValueChange({}, VALUE);

  expect(handleClose).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

it('does not reopen the Android dialog on a later render', () => {
  const { rerender } = render(<NativeDatePicker value={VALUE} onSelect={jest.fn()} onClose={jest.fn()} />);

  rerender(<NativeDatePicker value={new Date(2027, 1, 3)} onSelect={jest.fn()} onClose={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});
