import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/theme';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { Card, IconButton, Star, Text } from '../common';
import { NameSheet } from './profileSheets';

export const ProfileHead = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const { profile } = useProfile();
  const accountLabel = useAppSelector(state => state.account.label);
  const [isEditing, setEditing] = useState(false);
  return (
    <Card style={styles.head}>
      <View style={styles.mark}>
        <Star size={32} tone="skyGold" />
      </View>
      <View style={styles.texts}>
        <Text size="large" weight="bold" maxFontSizeMultiplier={1.5}>
          {profile.displayName || t('account.addName')}
        </Text>
        <Text
          size="detail"
          tone="secondary"
          numberOfLines={1}
          ellipsizeMode="middle"
        >
          {accountLabel ? format.isolateLtr(accountLabel) : t('account.guest')}
        </Text>
      </View>
      <IconButton
        icon="pencil-outline"
        variant="round"
        label={t('profile.name')}
        onPress={() => setEditing(true)}
      />
      {isEditing && <NameSheet onClose={() => setEditing(false)} />}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  mark: {
    padding: 12,
    borderRadius: RADIUS.round,
    backgroundColor: colors.skyBottom,
  },
  texts: { flex: 1 },
}));
