import { type PropsWithChildren, type Ref, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, RADIUS, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useSheetMotion } from './useSheetMotion';

export interface SheetHandle {
  /** Slides the sheet out and calls `onClose`, then `onClosed`, which may open another modal. */
  close(onClosed?: () => void): void;
}

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  /** `list` keeps its full height and leaves the scrolling to the children. */
  variant?: 'scroll' | 'list';
  ref?: Ref<SheetHandle>;
}

export const Sheet = ({
  title,
  onClose,
  variant = 'scroll',
  ref,
  children,
}: SheetProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { progress, slideStyle, dragGesture, close, isClosing, handleLayout } =
    useSheetMotion(onClose);
  useImperativeHandle(ref, () => ({ close }));

  return (
    <Overlay
      label={title}
      progress={progress}
      onClose={close}
      style={styles.overlay}
    >
      <Animated.View
        onLayout={handleLayout}
        style={[
          styles.sheet,
          variant === 'list' && styles.tall,
          isClosing && styles.closing,
          { paddingBottom: bottom },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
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
                onPress={close}
              />
            </View>
          </View>
        </GestureDetector>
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
      </Animated.View>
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
  closing: { pointerEvents: 'box-only' },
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
