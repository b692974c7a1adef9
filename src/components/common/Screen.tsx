import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, SPACE } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { Notice } from './Notice';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** `list` leaves the scrolling to the children, and shrinks for the keyboard. */
  variant?: 'scroll' | 'list';
}

export const Screen = ({
  header,
  footer,
  variant = 'scroll',
  children,
}: ScreenProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isStorageFailing = useAppSelector(
    state => state.device.isStorageFailing,
  );
  const [footerHeight, setFooterHeight] = useState(0);
  const isList = variant === 'list';

  return (
    <KeyboardAvoidingView
      enabled={isList}
      behavior="padding"
      keyboardVerticalOffset={-bottom}
      style={[styles.screen, { paddingHorizontal: Math.max(left, right) }]}
    >
      {header ?? <View style={{ height: top }} />}
      {isStorageFailing && (
        <View style={styles.pinned}>
          <Notice variant="error" text={t('common.storageFailing')} />
        </View>
      )}
      {isList ? (
        children
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + SPACE.md}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            !footer && { paddingBottom: SPACE.md + bottom },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer && (
        <KeyboardStickyView
          enabled={!isList}
          offset={{ opened: bottom }}
          style={[styles.footer, { paddingBottom: bottom }]}
        >
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={styles.pinned}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  );
};

const useStyles = themedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.page },
  content: {
    ...COLUMN,
    flexGrow: 1,
    gap: SPACE.md,
    padding: SPACE.md,
    paddingTop: 12,
  },
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  pinned: {
    ...COLUMN,
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
}));
