import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { describeOn } from '../../../test/mocks/platform';
import { DeviceDayPicker } from './DayPicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const onChange = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(
    <DeviceDayPicker label="From" value="2027-03-01" onChange={onChange} />,
  );
});

function openCalendar() {
  const control = screen.getByLabelText('From');
  if (Platform.OS === 'ios') {
    return control.props;
  }
  fireEvent.press(control);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

test('the calendar opens on the day in the phone’s time zone', () => {
  expect(openCalendar()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 2, 1),
  });
});

test.each([0, 23])('a day that is picked at %i:30 stays that day', hour => {
  openCalendar().onValueChange({}, new Date(2027, 3, 9, hour, 30));
  expect(onChange).toHaveBeenCalledWith('2027-04-09');
});

describeOn('android', () => {
  test('the button shows the day', () => {
    expect(screen.getByRole('button', { name: 'From' })).toHaveTextContent(
      '1 Mar 2027',
    );
  });

  test('the dialog stays closed until the button is pressed', () => {
    expect(DateTimePickerAndroid.open).not.toHaveBeenCalled();
  });
});
