import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useHijri } from '../../hooks/useHijri';
import { useProfile } from '../../hooks/useProfile';
import { useAppSelector } from '../../hooks/useStore';
import { useTonight } from '../../hooks/useTonight';
import { Button, ConfirmDialog, SkyCard, Star, Text } from '../common';
import { PointsRing } from './PointsRing';
import { PointsSheet } from './PointsSheet';

const START = { icon: 'chat-processing', label: 'home.start' } as const;

const BUTTONS = {
  start: START,
  offline: START,
  limitReached: START,
  resume: { icon: 'chat-processing', label: 'home.resume' },
  view: { icon: 'book-open-page-variant', label: 'home.view' },
  completed: null,
} as const;

export const TonightCard = () => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const hijri = useHijri();
  const today = useAppSelector(state => state.device.today);
  const { profile, changeProfile } = useProfile();
  const { step, takeStep, points, sessionsLeft } = useTonight();
  const [panel, setPanel] = useState<'points' | 'notice' | null>(null);

  const button = BUTTONS[step];
  const needsNotice = step === 'start' && !profile.hasSeenChatNotice;
  const notes = [
    (step === 'offline' || step === 'completed') && t(`home.${step}`),
    sessionsLeft !== null && t('home.sessionsLeft', { count: sessionsLeft }),
  ].filter(note => typeof note === 'string');

  const handleNoticeRead = () => {
    changeProfile({ hasSeenChatNotice: true });
    takeStep();
  };

  return (
    <SkyCard>
      <View>
        <Text size="large" weight="bold" tone="skyGold" centered>
          {hijri.full(today)}
        </Text>
        <Text size="detail" tone="onSky" centered>
          {format.fullDate(today)}
        </Text>
      </View>
      <View style={styles.centrepiece}>
        {profile.quietMode ? (
          <Star size={120} tone="skyGold" />
        ) : (
          <PointsRing
            points={points}
            goal={profile.dailyGoal}
            onPress={() => setPanel('points')}
          />
        )}
      </View>
      {button && (
        <Button
          variant="onSky"
          icon={button.icon}
          label={t(button.label)}
          disabled={step === 'offline'}
          onPress={needsNotice ? () => setPanel('notice') : takeStep}
          style={styles.button}
        />
      )}
      {notes.map(note => (
        <Text key={note} size="detail" tone="onSkySoft" centered>
          {note}
        </Text>
      ))}
      {panel === 'points' && <PointsSheet onClose={() => setPanel(null)} />}
      {panel === 'notice' && (
        <ConfirmDialog
          variant="primary"
          title={t('chat.noticeTitle')}
          consequence={t('chat.notice')}
          confirmLabel={t('profile.begin')}
          onConfirm={handleNoticeRead}
          onClose={() => setPanel(null)}
        />
      )}
    </SkyCard>
  );
};

const styles = StyleSheet.create({
  centrepiece: { marginVertical: SPACE.sm },
  button: { alignSelf: 'stretch' },
});
