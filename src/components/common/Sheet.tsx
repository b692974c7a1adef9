import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** `list` keeps its full height and leaves the scrolling to the children. */
  variant?: 'scroll' | 'list';
}

export const Sheet = ({
  title,
  onClose,
  variant = 'scroll',
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} style={styles.overlay}>
      <View
        style={[
          styles.sheet,
          variant === 'list' && styles.tall,
          { paddingBottom: bottom },
        ]}
      >
        <View style={styles.handle} />
        <View style={styles.head}>
          <Text
            role="heading"
            size="heading"
            weight="bold"
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton
            icon="close"
            variant="round"
            label={t('common.close')}
            onPress={onClose}
          />
        </View>
        {variant === 'list' ? (
          children
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        )}
      </View>
    </Overlay>
  );
};

const useStyles = themedStyles(colors => ({
  overlay: { justifyContent: 'flex-end' },
  sheet: {
    ...COLUMN,
    maxHeight: '80%',
    backgroundColor: colors.card,
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
  },
  tall: { height: '80%' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: SPACE.sm,
    borderRadius: RADIUS.round,
    backgroundColor: colors.line,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.md, paddingTop: SPACE.xs },
}));
