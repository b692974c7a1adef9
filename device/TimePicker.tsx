import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { TimeSheet } from '../src/components/settings/TimeSheet';
import { useAppearance } from '../src/context/AppearanceContext';
import type { TimePickerProps } from '../src/services';

// A fixed day on which no clocks change, so every time of day exists.
const momentOf = (time: string) => new Date(`2024-01-15T${time}:00`);

const timeOf = (moment: Date) =>
  [moment.getHours(), moment.getMinutes()]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

export const TimePicker = ({ time, onPick, onClose }: TimePickerProps) => {
  const { language, scheme } = useAppearance();
  const [moment, setMoment] = useState(() => momentOf(time));

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        mode="time"
        value={moment}
        onValueChange={(_, picked) => onPick(timeOf(picked))}
        onDismiss={onClose}
      />
    );
  }
  return (
    <TimeSheet onDone={() => onPick(timeOf(moment))} onClose={onClose}>
      <DateTimePicker
        mode="time"
        display="spinner"
        locale={language}
        themeVariant={scheme}
        value={moment}
        onValueChange={(_, picked) => setMoment(picked)}
        style={styles.wheel}
      />
    </TimeSheet>
  );
};

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
