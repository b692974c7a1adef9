import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACE, tint } from '../../constants/theme';
import { themedStyles } from '../../context/AppearanceContext';
import { keepSentence, removeSentence } from '../../store/drafts/summary';
import { Button, Text, UserText } from '../common';
import type { DraftPartProps } from './DraftPart';

interface SentenceCheckProps extends DraftPartProps {
  sentence: string;
}

export const SentenceCheck = ({
  draft,
  sentence,
  onChange,
}: SentenceCheckProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="group" aria-label={sentence} style={styles.check}>
      <Text size="detail">{t('entry.unsupported')}</Text>
      <UserText
        text={t('entry.quote', { text: sentence })}
        size="detail"
        weight="bold"
      />
      <View style={styles.actions}>
        <Button
          variant="text"
          size="small"
          icon="close"
          label={t('entry.removeSentence')}
          onPress={() => onChange(removeSentence(draft, sentence))}
        />
        <Button
          variant="text"
          size="small"
          icon="check"
          label={t('entry.keepSentence')}
          onPress={() => onChange(keepSentence(draft, sentence))}
        />
      </View>
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  check: {
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingTop: 12,
    borderRadius: RADIUS.lg,
    backgroundColor: tint(colors.brand),
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACE.sm,
  },
}));
