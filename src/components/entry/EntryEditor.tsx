import { LIMITS } from '@muhasabah/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { freshVerse } from '../../store/drafts/byHand';
import { canSave, isBlank } from '../../store/drafts/rules';
import { type Draft, draftChanged } from '../../store/drafts/slice';
import { saveDraft } from '../../store/drafts/thunks';
import { Button, Field, Notice, Screen, showToast, Text } from '../common';
import { ReportButton } from '../reflection/ReportButton';
import { DeedsEditor } from './DeedsEditor';
import { QuickDeeds } from './QuickDeeds';
import { VerseCard } from './VerseCard';

interface EntryEditorProps extends PropsWithChildren {
  draft: Draft;
  header: ReactNode;
}

/** The one editor: for the Summary, an entry written by hand, and a saved entry. */
export const EntryEditor = ({ draft, header, children }: EntryEditorProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isBusy, hasFailed } = useTask();

  const handleChange = (change: Partial<Draft>) =>
    dispatch(draftChanged({ ...change, id: draft.id }));

  const handleAnotherVerse = async () =>
    handleChange({ verse: await dispatch(freshVerse(draft.verse!)) });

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
          {isBlank(draft) && (
            <Text size="caption" tone="secondary" centered>
              {t('entry.blank')}
            </Text>
          )}
          <Button
            label={t('common.save')}
            disabled={!canSave(draft)}
            busy={isBusy}
            onPress={handleSave}
          />
        </>
      }
    >
      {draft.sessionId === null && (
        <QuickDeeds draft={draft} onChange={handleChange} />
      )}
      <DeedsEditor draft={draft} onChange={handleChange} />
      <Field
        multiline
        scrollEnabled={false}
        label={t('entry.body')}
        placeholder={t('entry.bodyHint')}
        value={draft.body}
        limit={LIMITS.bodyLength}
        readOnly={isBusy}
        onChangeText={body => handleChange({ body })}
        style={styles.body}
      />
      {draft.verse && (
        <VerseCard verse={draft.verse}>
          <Button
            variant="text"
            size="small"
            icon="autorenew"
            label={t('entry.anotherVerse')}
            onPress={handleAnotherVerse}
          />
        </VerseCard>
      )}
      <Field
        label={t('entry.intention')}
        placeholder={t('entry.intentionHint')}
        value={draft.intention}
        limit={LIMITS.intentionLength}
        readOnly={isBusy}
        onChangeText={intention => handleChange({ intention })}
      />
      {draft.sessionId !== null && !!draft.body && (
        <ReportButton variant="entry" text={draft.body} />
      )}
      {children}
    </Screen>
  );
};

const styles = StyleSheet.create({ body: { minHeight: 120 } });
