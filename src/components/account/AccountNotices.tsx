import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useStore';
import { selectAccountNotice } from '../../store/account/selectors';
import { Button } from '../common';
import { NoticeCard, OneTimeNotice } from './NoticeCard';
import { SignInEndedCard } from './SignInEndedCard';

/** Shows the most urgent notice, if there is one. */
export const AccountNotices = () => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const notice = useAppSelector(selectAccountNotice);

  switch (notice) {
    case 'ended':
      return <SignInEndedCard />;
    case 'locked':
      return (
        <NoticeCard
          icon="lock-outline"
          title={t('encryption.lockedTitle')}
          text={t('encryption.lockedText')}
        >
          <Button
            size="small"
            label={t('encryption.enterCode')}
            onPress={() => navigate('Encryption')}
          />
        </NoticeCard>
      );
    case 'trashedEdits':
      return (
        <OneTimeNotice
          name={notice}
          icon="delete-restore"
          title={t('trash.noticeTitle')}
          text={t('trash.noticeText')}
          action={{
            label: t('trash.title'),
            onPress: () => navigate('RecentlyDeleted'),
          }}
        />
      );
    case 'damagedState':
      return (
        <OneTimeNotice
          name={notice}
          icon="wrench-outline"
          title={t('account.damagedState.title')}
          text={t('account.damagedState.text')}
        />
      );
    case 'guestDiary':
      return (
        <OneTimeNotice
          name={notice}
          icon="cellphone"
          title={t('account.guestDiary.title')}
          text={t('account.guestDiary.text')}
          action={{
            label: t('account.signIn'),
            onPress: () => navigate('SignIn'),
          }}
        />
      );
    case 'encryptionOffer':
      return (
        <OneTimeNotice
          name={notice}
          icon="shield-lock-outline"
          title={t('encryption.offerTitle')}
          text={t('encryption.offerText')}
          action={{
            label: t('encryption.setUp'),
            onPress: () => navigate('Encryption'),
          }}
        />
      );
    default:
      return null;
  }
};
