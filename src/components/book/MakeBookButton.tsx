import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { type BookOptions, shareBook } from '../../store/book/thunks';
import { Button, Notice, ProgressBar } from '../common';

interface MakeBookButtonProps {
  options: BookOptions;
  isEmpty: boolean;
}

export const MakeBookButton = ({ options, isEmpty }: MakeBookButtonProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const task = useTask();
  const [unreadableCount, setUnreadableCount] = useState(0);
  const error = task.hasFailed
    ? t('book.failed')
    : unreadableCount > 0 && t('diary.unreadable', { count: unreadableCount });

  const handlePress = () =>
    task.run(async onProgress =>
      setUnreadableCount(await dispatch(shareBook(options, onProgress))),
    );

  return (
    <>
      {isEmpty && <Notice text={t('book.empty')} />}
      {error && <Notice variant="error" text={error} />}
      {task.isBusy && <ProgressBar progress={task.progress} />}
      <Button
        icon="tray-arrow-up"
        label={t(task.isBusy ? 'book.making' : 'book.make')}
        disabled={isEmpty}
        busy={task.isBusy}
        onPress={handlePress}
      />
    </>
  );
};
