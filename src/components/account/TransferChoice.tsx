import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { useTask } from '../../hooks/useTask';
import { enterAccount } from '../../store/account/signIn';
import type { NewSignIn } from '../../store/account/slice';
import { Button, Notice } from '../common';
import { NoticeCard } from './NoticeCard';

interface TransferChoiceProps {
  signIn: NewSignIn;
}

/** Asks whose entries the phone holds, when `signIn` is not the person who wrote them. */
export const TransferChoice = ({ signIn }: TransferChoiceProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { run, isBusy, hasFailed } = useTask();
  const handleChoice = (transfersDiary: boolean) =>
    run(() => dispatch(enterAccount(signIn, transfersDiary)));
  return (
    <NoticeCard
      icon="account-switch-outline"
      title={t('account.transfer.title')}
      text={t('account.transfer.text')}
    >
      {hasFailed && <Notice variant="error" text={t('common.failed')} />}
      <Button
        label={t('account.transfer.add')}
        disabled={isBusy}
        onPress={() => handleChoice(true)}
      />
      <Button
        variant="secondary"
        label={t('account.transfer.hide')}
        disabled={isBusy}
        onPress={() => handleChoice(false)}
      />
    </NoticeCard>
  );
};
