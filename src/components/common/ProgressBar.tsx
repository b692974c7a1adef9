import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, type Tone } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';

interface BarProps {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export const Bar = ({ progress, tone = 'brand' }: BarProps) => {
  const { colors } = useAppearance();
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View
        style={[
          styles.bar,
          { width: `${progress * 100}%`, backgroundColor: colors[tone] },
        ]}
      />
    </View>
  );
};

export const ProgressBar = ({ progress }: BarProps) => {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <Bar progress={progress} />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  bar: { height: 6, borderRadius: RADIUS.round, backgroundColor: colors.inset },
}));
