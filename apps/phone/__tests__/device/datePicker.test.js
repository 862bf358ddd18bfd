import {
  act, fireEvent, render, screen,
} from '@testing-library/react-native';
import { Platform } from 'react-native';
import nativeModules from './nativeModules';
import datePicker from '../../src/device/datePicker';

const { isDialog, Picker } = datePicker;
const { RNCDatePicker, RNCTimePicker } = nativeModules;

describe('datePicker', () => {
  let closeDialog;
  let props;

  async function selectDate(date) {
    const timestamp = date.getTime();
    if (isDialog) await act(async () => closeDialog({ action: 'dateSetAction', timestamp }));
    else fireEvent(screen.getByLabelText('Start'), 'change', { nativeEvent: { timestamp } });
  }

  beforeEach(() => {
    const openDialog = () => new Promise((resolve) => { closeDialog = resolve; });
    RNCDatePicker.open.mockImplementation(openDialog);
    RNCTimePicker.open.mockImplementation(openDialog);
    props = {
      mode: 'date', value: '2027-05-08', label: 'Start', onChange: jest.fn(), onDismiss: jest.fn(),
    };
  });

  it('should report the selected local date', async () => {
    render(<Picker {...props} />);
    await selectDate(new Date(2027, 4, 15, 23, 30));
    expect(props.onChange).toHaveBeenCalledWith('2027-05-15');
  });

  it('should report the selected time', async () => {
    render(<Picker {...props} mode="time" value="07:40" />);
    await selectDate(new Date('2000-01-01T02:30:00Z'));
    expect(props.onChange).toHaveBeenCalledWith('02:30');
  });

  it('should clamp a time to min', async () => {
    render(<Picker {...props} mode="time" value="12:00" min="07:40" />);
    await selectDate(new Date('2000-01-01T06:00:00Z'));
    expect(props.onChange).toHaveBeenCalledWith('07:40');
  });

  if (Platform.OS === 'ios') {
    it('should render an inline calendar in the app\'s theme', () => {
      render(<Picker {...props} dark />);
      expect(screen.getByLabelText('Start').props).toMatchObject({ displayIOS: 'inline', themeVariant: 'dark' });
    });
  }

  if (Platform.OS === 'android') {
    it('should open the time dialog in UTC', () => {
      render(<Picker {...props} mode="time" value="07:40" />);
      expect(RNCTimePicker.open.mock.lastCall[0]).toMatchObject({ value: Date.parse('2000-01-01T07:40:00Z'), timeZoneName: 'UTC' });
    });

    it('should report a cancelled dialog as dismissed', async () => {
      render(<Picker {...props} />);
      await act(async () => closeDialog({ action: 'dismissedAction' }));
      expect(props.onDismiss).toHaveBeenCalledTimes(1);
      expect(props.onChange).not.toHaveBeenCalled();
    });

    it('should report a dialog that fails to open as dismissed', async () => {
      RNCDatePicker.open.mockRejectedValue(new Error('Not attached to an Activity'));
      render(<Picker {...props} />);
      await act(async () => {});
      expect(props.onDismiss).toHaveBeenCalledTimes(1);
    });

    it('should not reset the open dialog when the handlers change', async () => {
      const onChange = jest.fn();
      render(<Picker {...props} />);
      screen.rerender(<Picker {...props} onChange={onChange} onDismiss={jest.fn()} />);
      await selectDate(new Date(2027, 4, 15));
      expect(RNCDatePicker.open).toHaveBeenCalledTimes(1);
      expect(onChange).toHaveBeenCalledWith('2027-05-15');
    });
  }
});
