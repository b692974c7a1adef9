import { addDays, type LocalDate } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Icon, Tappable, Text } from '../common';

interface NightSwitchProps {
  chosenNight: LocalDate;
  onChoose: (night: LocalDate) => void;
}

export const NightSwitch = ({ chosenNight, onChoose }: NightSwitchProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const tonight = useAppSelector(state => state.device.tonight);
  const choices = [
    { night: addDays(tonight, -1), title: t('home.lastNight') },
    { night: tonight, title: t('home.today') },
  ];
  return (
    <View
      role="radiogroup"
      aria-label={t('entry.changeNight')}
      style={styles.group}
    >
      {choices.map(({ night, title }) => {
        const isChecked = night === chosenNight;
        const tone = isChecked ? 'skyTop' : 'onSky';
        return (
          <Tappable
            key={night}
            role="radio"
            aria-checked={isChecked}
            onPress={() => onChoose(night)}
            style={[styles.choice, isChecked && styles.checked]}
          >
            <Icon
              name={isChecked ? 'check-circle' : 'circle-outline'}
              tone={tone}
              size={20}
            />
            <View style={styles.texts}>
              <Text size="detail" weight="bold" tone={tone}>
                {title}
              </Text>
              <Text size="caption" tone={tone}>
                {format.longWeekday(night)}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  group: {
    flexGrow: 1,
    maxWidth: 240,
    padding: SPACE.xs,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.scrim,
  },
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.md,
  },
  checked: { backgroundColor: colors.onSkySoft },
  texts: { flexShrink: 1 },
}));
