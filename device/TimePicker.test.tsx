import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppearanceProvider } from '../src/context/AppearanceProvider';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const FIVE_PAST_MIDNIGHT = new Date('2024-01-15T00:05');

const runTimers = () => act(() => jest.advanceTimersByTime(1000));

test('the Android dialog opens once, however often the screen behind it renders', () => {
  Platform.OS = 'android';
  const latest = { onPick: jest.fn(), onClose: jest.fn() };
  render(<TimePicker time="21:30" onPick={jest.fn()} onClose={jest.fn()} />);
  screen.rerender(<TimePicker time="21:30" {...latest} />);
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);

  const [[dialog]] = DateTimePickerAndroid.open.mock.calls;
  expect(dialog.value.toTimeString()).toMatch(/^21:30/);
  dialog.onValueChange({}, FIVE_PAST_MIDNIGHT);
  expect(latest.onPick).toHaveBeenCalledWith('00:05');
  dialog.onDismiss();
  expect(latest.onClose).toHaveBeenCalled();

  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});

test('the iOS wheel picks its time only at Done', () => {
  jest.useFakeTimers();
  Platform.OS = 'ios';
  const onPick = jest.fn();
  render(
    <AppearanceProvider language="en" theme="light">
      <TimePicker time="21:30" onPick={onPick} onClose={jest.fn()} />
    </AppearanceProvider>,
  );
  runTimers();
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    FIVE_PAST_MIDNIGHT,
  );
  expect(onPick).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  runTimers();
  expect(onPick).toHaveBeenCalledWith('00:05');
});
