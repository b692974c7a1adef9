import { LIMITS } from '@muhasabah/core';
import { type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { findSaveProblem } from '../../store/drafts/rules';
import { type Draft, draftChanged } from '../../store/drafts/slice';
import { saveDraft } from '../../store/drafts/thunks';
import {
  Button,
  Field,
  LengthNote,
  Notice,
  Screen,
  showToast,
  Text,
  TextBox,
} from '../common';
import { DeedsEditor } from './DeedsEditor';
import { IntentionRecall } from './IntentionRecall';
import { DraftJoinNotice } from './JoinNotice';
import { QuickDeeds } from './QuickDeeds';
import { SummaryBody } from './SummaryBody';
import { VerseEditor } from './VerseEditor';

interface EntryEditorProps extends PropsWithChildren {
  draft: Draft;
  header: ReactNode;
}

/** The one editor: for the Summary, an entry written by hand, and a saved entry. */
export const EntryEditor = ({ draft, header, children }: EntryEditorProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isBusy, hasFailed } = useTask();
  const isNew = draft.baseVersionId === null;
  const isByAi = draft.sessionId !== null;
  const problem = findSaveProblem(draft);

  // Text typed during a save would be in neither the entry nor a draft.
  const handleChange = (change: Partial<Draft>) =>
    isBusy || dispatch(draftChanged({ ...change, id: draft.id }));
  const partProps = { draft, onChange: handleChange };

  const handleSave = () =>
    run(async () => {
      await dispatch(saveDraft(draft.id));
      showToast(t('entry.saved'));
    });

  return (
    <Screen
      header={header}
      footer={
        <>
          {hasFailed && <Notice variant="error" text={t('entry.saveFailed')} />}
          {problem && (
            <Text
              aria-live="polite"
              size="caption"
              tone={problem === 'blank' ? 'secondary' : 'danger'}
              centered
              maxFontSizeMultiplier={1.5}
            >
              {t(`entry.problems.${problem}`, LIMITS)}
            </Text>
          )}
          <Button
            label={t('common.save')}
            disabled={!!problem}
            busy={isBusy}
            onPress={handleSave}
          />
        </>
      }
    >
      {isNew && <DraftJoinNotice draft={draft} />}
      {isNew && isByAi ? (
        <SummaryBody {...partProps} />
      ) : (
        <View style={styles.body}>
          <TextBox
            multiline
            scrollEnabled={false}
            label={t('entry.body')}
            placeholder={t('entry.bodyHint')}
            value={draft.body}
            invalid={problem === 'bodyTooLong'}
            onChangeText={body => handleChange({ body })}
            style={styles.input}
          />
          <LengthNote text={draft.body} limit={LIMITS.bodyLength} />
        </View>
      )}
      {isNew && <IntentionRecall night={draft.localDate} />}
      {draft.verse && <VerseEditor {...partProps} verse={draft.verse} />}
      {isByAi ? <DeedsEditor {...partProps} /> : <QuickDeeds {...partProps} />}
      <Field
        multiline
        scrollEnabled={false}
        submitBehavior="blurAndSubmit"
        enterKeyHint="done"
        label={t('entry.intention')}
        placeholder={t('entry.intentionHint')}
        value={draft.intention}
        limit={LIMITS.intentionLength}
        onChangeText={intention => handleChange({ intention })}
      />
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { gap: SPACE.xs },
  input: { minHeight: 96 },
});
