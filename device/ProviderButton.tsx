import { AppleButton } from '@invertase/react-native-apple-authentication';
import { GoogleSigninButton } from '@react-native-google-signin/google-signin';
import { StyleSheet, View } from 'react-native';
import { DISABLED_OPACITY, RADIUS } from '../src/constants/theme';
import { useAppearance } from '../src/context/AppearanceContext';
import type { ProviderButtonProps } from '../src/services/identity';

/** Apple's and Google's own buttons, which their brand rules require. */
export const ProviderButton = ({
  provider,
  label,
  disabled,
  onPress,
}: ProviderButtonProps) => {
  const { scheme } = useAppearance();
  const { BLACK, WHITE } = AppleButton.Style;
  return (
    <View style={disabled && styles.disabled}>
      {provider === 'apple' ? (
        <AppleButton
          buttonType={AppleButton.Type.SIGN_IN}
          buttonStyle={scheme === 'dark' ? WHITE : BLACK}
          cornerRadius={RADIUS.lg}
          onPress={() => onPress()}
          style={styles.button}
        />
      ) : (
        <GoogleSigninButton
          accessibilityLabel={label}
          size={GoogleSigninButton.Size.Wide}
          color={scheme}
          onPress={onPress}
          style={styles.button}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  button: { width: '100%', height: 48 },
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
