import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { IconName } from '../../constants/icons';
import { RADIUS, SPACE, tint } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { type Action, Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  text: string;
  action?: Action;
}

export const EmptyState = ({ icon, title, text, action }: EmptyStateProps) => {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.halo}>
        <Icon name={icon} tone="brand" size={40} />
      </View>
      {title && (
        <Text role="heading" size="large" weight="bold" centered>
          {title}
        </Text>
      )}
      <Text tone="secondary" centered>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
};

export const Loading = () => {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <View style={useStyles().state}>
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.brand}
      />
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  halo: {
    padding: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: tint(colors.brand),
  },
}));
