import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TimeSheet } from '../src/components/settings/TimeSheet';
import { useAppearance } from '../src/context/AppearanceContext';
import type { TimePickerProps } from '../src/services';

// A fixed day on which no clocks change, so every time of day exists.
const momentOf = (time: string) => new Date(`2024-01-15T${time}:00`);

const formatPickedTime = (moment: Date) =>
  [moment.getHours(), moment.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

// The library's component would turn the dial back whenever the screen behind it renders.
const ClockDialog = ({ time, onPick, onClose }: TimePickerProps) => {
  const handlePick = useEffectEvent(onPick);
  const handleClose = useEffectEvent(onClose);
  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: momentOf(time),
      onValueChange: (_, picked) => handlePick(formatPickedTime(picked)),
      onDismiss: () => handleClose(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('time');
    };
  }, [time]);
  return null;
};

// A `locale` prop would override the phone's 12- or 24-hour setting.
const WheelSheet = ({ time, onPick, onClose }: TimePickerProps) => {
  const { scheme } = useAppearance();
  const [moment, setMoment] = useState(() => momentOf(time));
  return (
    <TimeSheet
      onDone={() => onPick(formatPickedTime(moment))}
      onClose={onClose}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={scheme}
        value={moment}
        onValueChange={(_, picked) => setMoment(picked)}
        style={styles.wheel}
      />
    </TimeSheet>
  );
};

export const TimePicker = (props: TimePickerProps) =>
  Platform.OS === 'android' ? (
    <ClockDialog {...props} />
  ) : (
    <WheelSheet {...props} />
  );

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
