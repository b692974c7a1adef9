import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppSelector } from '../../hooks/useStore';
import { useTonight } from '../../hooks/useTonight';
import { Button, SkyCard, Text } from '../common';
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
  const today = useAppSelector(state => state.device.today);
  const goal = useAppSelector(state => state.profile.dailyGoal);
  const { step, takeStep, points, sessionsLeft } = useTonight();
  const [isExplaining, setExplaining] = useState(false);

  const button = BUTTONS[step];
  const notes = [
    (step === 'offline' || step === 'completed') && t(`home.${step}`),
    sessionsLeft !== null && t('home.sessionsLeft', { count: sessionsLeft }),
  ].filter(note => typeof note === 'string');

  return (
    <SkyCard>
      <Text size="detail" tone="onSky" centered>
        {format.fullDate(today)}
      </Text>
      <PointsRing
        points={points}
        goal={goal}
        onPress={() => setExplaining(true)}
      />
      {button && (
        <Button
          variant="onSky"
          icon={button.icon}
          label={t(button.label)}
          disabled={step === 'offline'}
          onPress={takeStep}
          style={styles.button}
        />
      )}
      {notes.map(note => (
        <Text key={note} size="detail" tone="onSkySoft" centered>
          {note}
        </Text>
      ))}
      {isExplaining && <PointsSheet onClose={() => setExplaining(false)} />}
    </SkyCard>
  );
};

const styles = StyleSheet.create({ button: { alignSelf: 'stretch' } });
