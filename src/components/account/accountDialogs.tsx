import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { deleteAccount, signOut } from '../../store/account/leave';
import { syncDiary } from '../../store/sync/thunks';
import { ConfirmDialog } from '../common';
import type { PanelProps } from '../settings/SettingsGroup';

export const SignOutDialog = ({ onClose }: PanelProps) => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const count = useAppSelector(state => state.diary.pendingKeys.length);

  // The warning goes away by itself if this gets the edits through.
  useEffect(() => {
    dispatch(syncDiary());
  }, [dispatch]);

  const warning = count
    ? `${t('account.signOutUnsent', { unsent: t('account.unsent', { count }) })}\n\n`
    : '';
  return (
    <ConfirmDialog
      title={t('account.signOutTitle')}
      consequence={warning + t('account.signOutText')}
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
