import { type PropsWithChildren, useContext } from 'react';
import {
  Modal,
  Pressable,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { LockedContext } from '../../context/LockedContext';
import { directed } from '../../i18n/direction';

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
}

/** The dimmed layer under every sheet and dialog. Android's back button and a tap outside close it. */
export const Overlay = ({ label, onClose, style, children }: OverlayProps) => {
  const { direction } = useAppearance();
  const { top } = useSafeAreaInsets();
  const styles = useStyles();
  if (useContext(LockedContext)) {
    return null;
  }
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View
          {...directed(direction, [styles.area, { marginTop: top }, style])}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          {children}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const useStyles = themedStyles(colors => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  area: { flex: 1 },
}));
