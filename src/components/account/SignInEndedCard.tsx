import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../hooks/useStore';
import { keepDiaryAsGuest, leaveAccount } from '../../store/account/leave';
import { Button, ConfirmDialog } from '../common';
import { NoticeCard } from './NoticeCard';

export const SignInEndedCard = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [dialog, setDialog] = useState<'keep' | 'erase' | null>(null);
  return (
    <NoticeCard
      icon="account-alert-outline"
      title={t('account.ended.title')}
      text={t('account.ended.text')}
    >
      <Button
        size="small"
        label={t('account.ended.signIn')}
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        variant="secondary"
        size="small"
        label={t('account.ended.keep')}
        onPress={() => setDialog('keep')}
      />
      <Button
        variant="quiet"
        size="small"
        label={t('account.ended.erase')}
        onPress={() => setDialog('erase')}
      />
      {dialog === 'keep' && (
        <ConfirmDialog
          variant="primary"
          title={t('account.ended.keep')}
          consequence={t('account.ended.keepText')}
          confirmLabel={t('common.done')}
          onConfirm={() => dispatch(keepDiaryAsGuest())}
          onClose={() => setDialog(null)}
        />
      )}
      {dialog === 'erase' && (
        <ConfirmDialog
          title={t('account.ended.erase')}
          consequence={t('account.ended.eraseText')}
          confirmLabel={t('common.delete')}
          onConfirm={() => dispatch(leaveAccount('erase'))}
          onClose={() => setDialog(null)}
        />
      )}
    </NoticeCard>
  );
};
