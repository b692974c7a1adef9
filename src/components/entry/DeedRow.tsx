import type { Deed } from '@muhasabah/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DEED_ICONS } from '../../constants/icons';
import { useAppearance } from '../../context/AppearanceContext';
import { IconTile, Tappable, UserText } from '../common';
import { Points } from './Points';

interface DeedRowProps extends PropsWithChildren {
  deed: Deed;
  isRemoved?: boolean;
  onPress?: () => void;
}

export const DeedRow = ({
  deed,
  isRemoved,
  onPress,
  children,
}: DeedRowProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const { icon, tone } = DEED_ICONS[deed.category];
  const content = (
    <>
      <View
        accessible
        role="img"
        aria-label={t(`entry.categories.${deed.category}`)}
      >
        <IconTile icon={icon} tone={isRemoved ? 'secondary' : tone} />
      </View>
      <View style={styles.text}>
        <UserText
          text={deed.description}
          tone={isRemoved ? 'secondary' : 'text'}
          style={isRemoved && styles.removed}
        />
      </View>
      {!isRemoved && <Points>{`+${format.number(deed.points)}`}</Points>}
    </>
  );
  return (
    <View role="listitem" style={styles.row}>
      {onPress ? (
        <Tappable
          accessibilityHint={t('entry.editDeed')}
          onPress={onPress}
          style={styles.deed}
        >
          {content}
        </Tappable>
      ) : (
        <View style={styles.deed}>{content}</View>
      )}
      {children && <View style={styles.action}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  deed: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 4,
  },
  text: { flex: 1 },
  removed: { textDecorationLine: 'line-through' },
  action: { marginEnd: -12 },
});
