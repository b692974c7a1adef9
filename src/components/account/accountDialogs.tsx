import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAccount, signOut } from '../../store/account/leave';
import { ConfirmDialog } from '../common';
import type { PanelProps } from '../settings/SettingsGroup';

export const SignOutDialog = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => state.diary.pendingKeys.length);
  const isEncrypted = useAppSelector(state => state.account.keyId !== null);
  const paragraphs = [
    count > 0 && t('account.unsent', { count }),
    t('account.signOutText'),
    isEncrypted && t('account.signOutEncrypted'),
  ];
  return (
    <ConfirmDialog
      title={t('account.signOutTitle')}
      consequence={paragraphs.filter(Boolean).join('\n\n')}
      confirmLabel={t('account.signOut')}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    />
  );
};

export const DeleteAccountDialog = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasToken = useAppSelector(state => state.account.token !== null);
  return (
    <ConfirmDialog
      title={t('account.deleteTitle')}
      consequence={t('account.deleteText')}
      confirmLabel={t('common.delete')}
      failureText={t(hasToken ? 'account.deleteFailed' : 'account.signInAgain')}
      onConfirm={() => dispatch(deleteAccount())}
      onClose={onClose}
    />
  );
};
