import { type PropsWithChildren, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { LockedContext } from '../../context/LockedContext';
import { useAppLock } from '../../hooks/useAppLock';
import { EmptyState } from '../common';

/** Hides the screens without unmounting them, so that the user returns to where they were. */
export const LockGate = ({ children }: PropsWithChildren) => {
  const { t } = useTranslation();
  const { isLocked, unlock } = useAppLock();

  // Otherwise the back button would close the hidden screens one by one.
  useEffect(() => {
    if (isLocked && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          BackHandler.exitApp();
          return true;
        },
      );
      return () => subscription.remove();
    }
  }, [isLocked]);
  return (
    <LockedContext value={isLocked}>
      <View collapsable={false} style={isLocked ? styles.hidden : styles.shown}>
        {children}
      </View>
      {isLocked && (
        <EmptyState
          icon="lock-outline"
          title={t('lock.locked')}
          text={t('lock.text')}
          action={{ label: t('lock.unlock'), onPress: unlock }}
        />
      )}
    </LockedContext>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
