import { LANGUAGES } from '@muhasabah/core';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { version } from '../../package.json';
import { Header, Notice, Screen, SkyBanner } from '../components/common';
import { SettingsGroup } from '../components/settings/SettingsGroup';
import { usePrivacyPage } from '../hooks/usePrivacyPage';
import { useAppDispatch } from '../hooks/useStore';
import { LANGUAGE_NAMES } from '../i18n/languages';
import { fetchOperator } from '../store/operator';
import { TRANSLATORS } from '../utils/quran';

const WHAT_LEAVES = [
  ['chat', 'chat-processing-outline'],
  ['sync', 'cloud-sync-outline'],
  ['report', 'flag-outline'],
  ['never', 'shield-check-outline'],
] as const;

const TRANSLATION_CREDITS = LANGUAGES.filter(language => TRANSLATORS[language])
  .map(language => `${LANGUAGE_NAMES[language]}: ${TRANSLATORS[language]}`)
  .join('\n');

export const AboutScreen = () => {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openPrivacyPage = usePrivacyPage();

  const handleContact = async () => {
    try {
      const { contact } = await dispatch(fetchOperator());
      await Linking.openURL(`mailto:${contact}`);
    } catch {
      // `openURL` rejects on a phone without a mail app.
      await openPrivacyPage('#contact');
    }
  };

  return (
    <Screen header={<Header title={t('about.title')} />}>
      <SkyBanner
        title={t('common.appName')}
        text={t('about.version', { version })}
      />
      <Notice text={t('about.notScholar')} />
      <SettingsGroup
        caption={t('about.leaves')}
        settings={WHAT_LEAVES.map(([topic, icon]) => ({
          icon,
          title: t(`about.${topic}.title`),
          detail: t(`about.${topic}.text`),
        }))}
      />
      <SettingsGroup
        settings={[
          {
            icon: 'file-document-outline',
            title: t('about.privacyPolicy'),
            onPress: openPrivacyPage,
          },
          {
            icon: 'email-outline',
            title: t('about.contact'),
            onPress: handleContact,
          },
        ]}
      />
      <SettingsGroup
        caption={t('about.credits')}
        settings={[
          {
            icon: 'book-open-variant',
            tone: 'teal',
            title: t('about.quranText'),
            detail:
              'Tanzil Project, tanzil.net, CC BY 3.0\nQuranic Universal Library, Tarteel',
            onPress: () => Linking.openURL('https://tanzil.net'),
          },
          {
            icon: 'translate',
            tone: 'teal',
            title: t('about.translations'),
            detail: TRANSLATION_CREDITS,
          },
          {
            icon: 'format-font',
            tone: 'teal',
            title: t('about.fonts'),
            detail:
              'Readex Pro, Amiri Quran: SIL OFL 1.1\nMaterial Design Icons: Apache 2.0',
          },
        ]}
      />
    </Screen>
  );
};
