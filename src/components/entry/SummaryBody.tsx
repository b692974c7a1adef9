import { LIMITS } from '@muhasabah/core';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { getUncheckedSentences, switchBody } from '../../store/drafts/summary';
import { Button, Card, IconButton, LengthNote, TextBox } from '../common';
import type { DraftPartProps } from './DraftPart';
import { SentenceCheck } from './SentenceCheck';

/** The AI's text, which can be edited in place or swapped for the user's replies. */
export const SummaryBody = (props: DraftPartProps) => {
  const { draft, onChange } = props;
  const { t } = useTranslation();
  const input = useRef<TextInput>(null);
  return (
    <View style={styles.column}>
      <Card variant="rows">
        <TextBox
          ref={input}
          multiline
          scrollEnabled={false}
          label={t('entry.body')}
          placeholder={t('entry.bodyHint')}
          value={draft.body}
          onChangeText={body => onChange({ body })}
          style={styles.input}
        />
        <View style={styles.actions}>
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => input.current?.focus()}
          />
          {draft.hiddenBody !== null && (
            <Button
              variant="text"
              size="small"
              icon="swap-horizontal"
              label={t(
                draft.showsReplies ? 'entry.useAiText' : 'entry.useReplies',
              )}
              onPress={() => onChange(switchBody(draft))}
              style={styles.switch}
            />
          )}
        </View>
      </Card>
      <LengthNote text={draft.body} limit={LIMITS.bodyLength} />
      {getUncheckedSentences(draft).map(sentence => (
        <SentenceCheck key={sentence} {...props} sentence={sentence} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  column: { gap: SPACE.sm },
  input: {
    paddingHorizontal: SPACE.md,
    paddingTop: 14,
    paddingBottom: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
  },
  actions: {
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    paddingHorizontal: 6,
  },
  switch: { flexShrink: 1 },
});
