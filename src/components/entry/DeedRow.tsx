import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDeedIcon } from '../../constants/icons';
import { SPACE } from '../../constants/theme';
import type { DraftDeed } from '../../store/drafts/slice';
import { IconTile, Tappable, UserText } from '../common';
import { AddedPoints } from './Points';

interface DeedRowProps extends PropsWithChildren {
  deed: DraftDeed;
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
  const { icon, tone } = getDeedIcon(deed);
  const content = (
    <>
      <View
        accessible
        role="img"
        aria-label={t(`entry.categories.${deed.category}`)}
      >
        <IconTile icon={icon} tone={isRemoved ? 'secondary' : tone} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <View style={styles.texts}>
            <UserText
              text={deed.description}
              tone={isRemoved ? 'secondary' : 'text'}
              style={isRemoved && styles.removed}
            />
          </View>
          {!isRemoved && <AddedPoints points={deed.points} />}
        </View>
        {!!deed.quote && (
          <UserText
            text={t('entry.quote', { text: deed.quote })}
            size="caption"
            tone="secondary"
          />
        )}
      </View>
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
    paddingVertical: SPACE.xs,
  },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
  },
  texts: { flex: 1 },
  removed: { textDecorationLine: 'line-through' },
  action: { marginEnd: -12 },
});
