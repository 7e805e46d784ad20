import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AndroidTimePicker, IosTimePicker } from './TimePicker';

const PICKED_DATE = new Date('2027-03-28T02:30:00Z');

describe('IosTimePicker', () => {
  it('shows the value as a UTC time', () => {
    render(<IosTimePicker label="Time" value="07:05" onChange={jest.fn()} />);
    expect(screen.getByLabelText('Time').props).toMatchObject({
      date: Date.parse('2000-01-01T07:05:00Z'),
      timeZoneName: 'UTC',
    });
  });

  it('reports the picked time as HH:mm', () => {
    const onChange = jest.fn();
    render(<IosTimePicker label="Time" value="07:05" onChange={onChange} />);
    fireEvent(screen.getByLabelText('Time'), 'change', {
      nativeEvent: { timestamp: PICKED_DATE.getTime() },
    });
    expect(onChange).toHaveBeenCalledWith('02:30');
  });
});

describe('AndroidTimePicker', () => {
  function openDialog(onChange = jest.fn()) {
    const open = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation();
    render(
      <AndroidTimePicker label="Time" value="07:05" onChange={onChange} />
    );
    fireEvent.press(screen.getByText('07:05'));
    return open.mock.lastCall![0];
  }

  it('opens a 24-hour dialog at the current value', () => {
    expect(openDialog()).toMatchObject({
      mode: 'time',
      is24Hour: true,
      timeZoneName: 'UTC',
      value: new Date('2000-01-01T07:05:00Z'),
    });
  });

  it('reports the picked time as HH:mm', () => {
    const onChange = jest.fn();
    const nativeEvent = { timestamp: PICKED_DATE.getTime(), utcOffset: 0 };
    openDialog(onChange).onValueChange!({ nativeEvent }, PICKED_DATE);
    expect(onChange).toHaveBeenCalledWith('02:30');
  });
});
