import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DoubleTapGuard } from './src/components/common/DoubleTapGuard';
import { ErrorBoundary } from './src/components/common/ErrorBoundary';
import { Toasts } from './src/components/common/Toasts';
import { LockGate } from './src/components/launch/LockGate';
import { StoreGate } from './src/components/launch/StoreGate';
import { ProfileAppearance } from './src/context/AppearanceProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services';

interface AppProps {
  services: Services;
}

export const App = ({ services }: AppProps) => (
  <GestureHandlerRootView style={styles.root}>
    <SafeAreaProvider>
      <KeyboardProvider>
        <ServicesContext value={services}>
          <DoubleTapGuard>
            <StoreGate>
              <ProfileAppearance>
                <LockGate>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                  <Toasts />
                </LockGate>
              </ProfileAppearance>
            </StoreGate>
          </DoubleTapGuard>
        </ServicesContext>
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

const styles = StyleSheet.create({ root: { flex: 1 } });
