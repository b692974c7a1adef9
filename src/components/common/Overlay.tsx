import { type PropsWithChildren, useContext, useEffect, useState } from 'react';
import {
  Modal,
  Platform,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  type SharedValue,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { LockedContext } from '../../context/LockedContext';
import { getDirectionProps } from '../../i18n/direction';
import { TapBlocker, useRecordTap } from './DoubleTapGuard';

/** Reanimated skips a timing animation when the system asks for reduced motion. */
export const OPENING_ANIMATION = {
  duration: 250,
  easing: Easing.out(Easing.cubic),
};

/** iOS refuses to present a modal, or its share sheet, until the previous modal is dismissed. */
export const MODAL_DISMISSAL_MS = Platform.OS === 'ios' ? 50 : 0;

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** From 0 (closed) to 1 (open). The overlay animates it to 1 once it is shown. */
  progress: SharedValue<number>;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** The dimmed layer under every sheet and dialog. Android's back button and a tap outside close it. */
export const Overlay = ({
  label,
  progress,
  onClose,
  style,
  children,
}: OverlayProps) => {
  const { direction } = useAppearance();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  const recordTap = useRecordTap();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  // This overlay may replace another one in the same render.
  const [canPresent, setCanPresent] = useState(MODAL_DISMISSAL_MS === 0);
  useEffect(() => {
    const timer = setTimeout(() => setCanPresent(true), MODAL_DISMISSAL_MS);
    return () => clearTimeout(timer);
  }, []);

  if (useContext(LockedContext) || !canPresent) {
    return null;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onShow={() => progress.set(withTiming(1, OPENING_ANIMATION))}
      onRequestClose={() => onClose()}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.area}>
        <Animated.View
          style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.area}>
          <View
            onAccessibilityEscape={() => onClose()}
            {...getDirectionProps(direction, [
              styles.area,
              { marginTop: top },
              style,
            ])}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={event => {
                recordTap(event);
                onClose();
              }}
              style={StyleSheet.absoluteFill}
            />
            {children}
          </View>
        </KeyboardAvoidingView>
        <TapBlocker />
      </GestureHandlerRootView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: { backgroundColor: colors.scrim },
  area: { flex: 1 },
}));
