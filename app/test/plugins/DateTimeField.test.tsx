import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../../src/plugins/DateTimeField';
import { at } from '../support/reminder';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const [minimum, value] = [at(2027, 1, 7), at(2027, 1, 8)];
const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  const props = {
    label: '날짜와 시간',
    valueText: '내일',
    language: 'ko',
    value,
    minimum,
    onChange,
  };
  render(<DateTimeField {...props} />);
});

if (Platform.OS === 'ios') {
  it('uses one combined control, in the app’s language', () => {
    const [props] = DateTimePicker.mock.lastCall;
    expect(props).toMatchObject({ mode: 'datetime', value, minimumDate: minimum, locale: 'ko' });
    props.onValueChange({}, at(2027, 3, 1, 20, 30));
    expect(onChange.mock.calls).toEqual([[at(2027, 3, 1, 20, 30)]]);
  });
} else {
  it('asks for the date, then the time, and changes nothing until both are chosen', () => {
    fireEvent.press(screen.getByRole('button', { name: '날짜와 시간, 내일' }));
    const [dateDialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(dateDialog).toMatchObject({ mode: 'date', value, minimumDate: minimum });

    dateDialog.onValueChange({}, at(2027, 3, 1));
    const [timeDialog] = DateTimePickerAndroid.open.mock.lastCall;
    expect(timeDialog).toMatchObject({ mode: 'time', value });
    expect(onChange).not.toHaveBeenCalled();

    timeDialog.onValueChange({}, at(2027, 1, 8, 20, 30));
    expect(onChange.mock.calls).toEqual([[at(2027, 3, 1, 20, 30)]]);
    expect(DateTimePicker).not.toHaveBeenCalled();
  });
}
