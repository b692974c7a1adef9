import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../context/ServicesContext';
import { useAppSelector } from './useStore';
import { useTask } from './useTask';

/** Locks at launch and whenever the app goes to the background. */
export const useAppLock = () => {
  const { t } = useTranslation();
  const { lock, watchAppState } = useServices();
  const isOn = useAppSelector(state => state.profile.appLock);
  const [isLocked, setLocked] = useState(isOn);
  const { run, isBusy } = useTask();
  const owesPrompt = useRef(isOn);

  const unlock = () =>
    run(async () => {
      // Removing the phone's passcode takes that passcode, and must not shut the owner out.
      const isOwner =
        !(await lock.isAvailable()) ||
        (await lock.verifyOwner({
          title: t('lock.locked'),
          cancel: t('common.cancel'),
        }));
      setLocked(!isOwner);
    });

  const handleAppState = useEffectEvent((appState: string) => {
    // Android's passcode screen itself sends the app to the background.
    if (appState === 'background' && isOn && !isBusy) {
      Keyboard.dismiss();
      setLocked(true);
      owesPrompt.current = true;
    } else if (appState === 'active' && owesPrompt.current) {
      owesPrompt.current = false;
      unlock();
    }
  });

  useEffect(() => {
    handleAppState('active');
    return watchAppState(appState => handleAppState(appState));
  }, [watchAppState]);

  useEffect(() => {
    lock.setPrivate(isOn);
  }, [isOn, lock]);

  return { isLocked: isOn && isLocked, unlock };
};
