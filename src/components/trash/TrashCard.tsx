import { localDateOf } from '@muhasabah/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { useAppearance } from '../../context/AppearanceContext';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import {
  eraseTrashItem,
  getExpiryTime,
  restoreTrashItem,
} from '../../store/trash/thunks';
import type { TrashItem } from '../../store/trash/trashRows';
import {
  Button,
  Card,
  ConfirmDialog,
  Notice,
  Paragraph,
  showToast,
  Text,
} from '../common';

interface TrashCardProps {
  item: TrashItem;
  onRemoved: () => void;
}

export const TrashCard = ({ item, onRemoved }: TrashCardProps) => {
  const { t } = useTranslation();
  const { format } = useAppearance();
  const dispatch = useAppDispatch();
  const { run, isBusy, hasFailed } = useTask();
  const [isErasing, setErasing] = useState(false);
  const { body, deeds } = item.draft ?? item.entry;

  const handleRestore = () =>
    run(async () => {
      await dispatch(restoreTrashItem(item.id));
      showToast(t('trash.restored'));
      onRemoved();
    });

  const handleErase = async () => {
    await dispatch(eraseTrashItem(item.id));
    onRemoved();
  };

  return (
    <Card>
      <View>
        <Text weight="medium">{format.date(item.entry.localDate)}</Text>
        <Text size="caption" tone="secondary">
          {t('trash.keptUntil', {
            date: format.date(localDateOf(getExpiryTime(item))),
          })}
        </Text>
      </View>
      <Paragraph
        numberOfLines={4}
        text={body || deeds.map(deed => deed.description).join('\n')}
      />
      {hasFailed && <Notice variant="error" text={t('common.failed')} />}
      <View style={styles.actions}>
        <Button
          variant="quiet"
          size="small"
          label={t('trash.erase')}
          onPress={() => setErasing(true)}
        />
        <Button
          variant="text"
          size="small"
          label={t('trash.restore')}
          busy={isBusy}
          onPress={handleRestore}
        />
      </View>
      {isErasing && (
        <ConfirmDialog
          title={t('trash.eraseTitle')}
          consequence={t('trash.eraseText')}
          confirmLabel={t('common.delete')}
          onConfirm={handleErase}
          onClose={() => setErasing(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginBottom: -SPACE.sm,
  },
});
