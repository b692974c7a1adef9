import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeSheet } from '../../src/components/settings/TimeSheet';
import { FONTS, TYPE } from '../../src/constants/theme';
import { useAppearance } from '../../src/context/AppearanceContext';
import type { TimePickerProps } from '../../src/services';

export const TimePicker = ({ time, onPick, onClose }: TimePickerProps) => {
  const { t } = useTranslation();
  const { colors, scheme } = useAppearance();
  const [typed, setTyped] = useState(time);
  const look = {
    alignSelf: 'center',
    border: 0,
    background: 'none',
    color: colors.text,
    colorScheme: scheme,
    fontFamily: FONTS.medium,
    fontSize: TYPE.figure.fontSize,
  };
  return (
    <TimeSheet onDone={() => onPick(typed || time)} onClose={onClose}>
      <input
        type="time"
        aria-label={t('profile.reminderTime')}
        value={typed}
        onChange={event => setTyped(event.target.value)}
        style={look}
      />
    </TimeSheet>
  );
};
