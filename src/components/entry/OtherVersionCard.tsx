import { localDateOf, type OtherVersion } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { themedStyles, useAppearance } from '../../context/AppearanceContext';
import { useAppDispatch } from '../../hooks/useStore';
import { getEntryKey } from '../../store/diary/keys';
import type { StoredEntry } from '../../store/diary/storedEntry';
import { dismissVersion } from '../../store/diary/thunks';
import { toDraft } from '../../store/drafts/rules';
import { draftOpened } from '../../store/drafts/slice';
import { Button, Caption, Card, ConfirmDialog, UserText } from '../common';

interface OtherVersionCardProps {
  entry: StoredEntry;
  version: OtherVersion;
}

/** An edit that lost a conflict. Using it opens the editor, so nothing is replaced before Save. */
export const OtherVersionCard = ({ entry, version }: OtherVersionCardProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const [isDismissing, setDismissing] = useState(false);
  const details = format.joinParts([
    ...version.deeds.map(deed => deed.description),
    version.intention,
  ]);

  const handleUse = () => dispatch(draftOpened(toDraft(entry, version)));

  return (
    <Card style={styles.card}>
      <Caption>
        {t('entry.otherVersion', {
          date: format.date(localDateOf(new Date(version.updatedAt))),
        })}
      </Caption>
      {!!version.body && <UserText selectable text={version.body} />}
      {!!details && <UserText text={details} size="detail" tone="secondary" />}
      <View style={styles.actions}>
        <Button
          variant="quiet"
          size="small"
          label={t('entry.dismissVersion')}
          onPress={() => setDismissing(true)}
        />
        <Button
          variant="text"
          size="small"
          label={t('entry.useVersion')}
          onPress={handleUse}
        />
      </View>
      {isDismissing && (
        <ConfirmDialog
          title={t('entry.dismissTitle')}
          consequence={t('entry.dismissText')}
          confirmLabel={t('entry.dismissVersion')}
          onConfirm={() =>
            dispatch(dismissVersion(getEntryKey(entry), version.id))
          }
          onClose={() => setDismissing(false)}
        />
      )}
    </Card>
  );
};

const useStyles = themedStyles(colors => ({
  card: { borderStyle: 'dashed', borderColor: colors.brand },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
  },
}));
