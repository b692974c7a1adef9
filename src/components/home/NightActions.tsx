import type { LocalDate } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useNightStep } from '../../hooks/useNightStep';
import { useOpenNight } from '../../hooks/useOpenNight';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { Button, ConfirmDialog, Text } from '../common';

export const NightActions = ({ night }: { night: LocalDate }) => {
  const { t } = useTranslation();
  const { profile, changeProfile } = useProfile();
  const isTonight = useAppSelector(state => state.device.tonight === night);
  const { step, sessionsLeft, allowsWriting, openReflection } =
    useNightStep(night);
  const { openNight, writeNight, entryChooser } = useOpenNight();
  const [showsNotice, setShowsNotice] = useState(false);

  const canReflect = step === 'start' || step === 'resume';
  const needsNotice = step === 'start' && !profile.hasSeenChatNotice;
  const notes = [
    step === 'offline' && t('home.offline'),
    step === 'completed' && isTonight && t('home.completed'),
    sessionsLeft !== null && t('home.sessionsLeft', { count: sessionsLeft }),
  ].filter(note => typeof note === 'string');

  const handleNoticeRead = () => {
    changeProfile({ hasSeenChatNotice: true });
    openReflection();
  };

  const reflectButton = (
    <Button
      variant={canReflect ? 'onSky' : 'onSkyOutline'}
      icon="chat-processing"
      label={t(step === 'resume' ? 'home.resume' : 'home.start')}
      disabled={step === 'offline'}
      onPress={needsNotice ? () => setShowsNotice(true) : openReflection}
      style={!canReflect && styles.secondary}
    />
  );

  return (
    <View style={styles.actions}>
      {canReflect && reflectButton}
      <Button
        variant={canReflect ? 'onSkyOutline' : 'onSky'}
        style={canReflect && styles.secondary}
        {...(allowsWriting
          ? {
              icon: 'feather',
              label: t('home.writeTonight'),
              onPress: () => writeNight(night),
            }
          : {
              icon: 'book-open-page-variant',
              label: t(isTonight ? 'home.view' : 'home.viewLastNight'),
              onPress: () => openNight(night),
            })}
      />
      {(step === 'offline' || step === 'limitReached') && reflectButton}
      {notes.map(note => (
        <Text key={note} size="detail" tone="onSkySoft" centered>
          {note}
        </Text>
      ))}
      {entryChooser}
      {showsNotice && (
        <ConfirmDialog
          variant="primary"
          title={t('chat.noticeTitle')}
          consequence={t('chat.notice')}
          confirmLabel={t('profile.begin')}
          onConfirm={handleNoticeRead}
          onClose={() => setShowsNotice(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  actions: { alignSelf: 'stretch', gap: SPACE.sm },
  secondary: { minHeight: 46 },
});
