import type { Direction } from '@muhasabah/core';
import { createRoot } from 'react-dom/client';
import { StyleSheet, View } from 'react-native';
import { App } from '../../App';
import { surahLoaders } from '../../assets/quran';
import { createPortableServices } from '../../device/portableServices';
import type { Services } from '../../src/services';
import { localBilling } from '../standIns/localBilling';
import { TestLoginButton } from '../standIns/TestLoginButton';
import { testLogins } from '../standIns/testLogins';
import { choiceOf } from './choices';
import { devNow } from './clock';
import { browserFiles } from './files';
import { browserReminders, deliverReminders } from './reminders';
import { browserSecrets } from './secrets';
import { browserSharing } from './sharing';
import { TimePicker } from './TimePicker';

const API_URL = '/api';

const services: Services = {
  ...createPortableServices(API_URL),
  now: devNow,
  TimePicker,
  ProviderButton: TestLoginButton,
  secrets: browserSecrets,
  copyText: text => navigator.clipboard.writeText(text),
  applyAppearance: ({ direction }) => renderApp(direction),
  hideSplash: () => {},
  reminders: browserReminders,
  identityProviders: testLogins(API_URL),
  files: browserFiles,
  sharing: browserSharing,
  billing:
    choiceOf('Store billing') === 'local'
      ? localBilling(devNow, () => choiceOf('A purchase'))
      : undefined,
  lock: {
    isAvailable: async () => choiceOf('The screen lock') !== 'is not set',
    verifyOwner: async () => choiceOf('The screen lock') === 'accepts',
    setPrivate: () => {},
  },
};

// A phone has every surah installed. A browser must fetch them to work offline in the same way.
if (choiceOf('The Quran files') === 'are fetched ahead') {
  requestIdleCallback(async () => {
    await Promise.allSettled(surahLoaders.map(load => load()));
    document.body.dataset.installed = '';
  });
}

const root = createRoot(document.getElementById('app')!);
const app = <App services={services} />;

// react-native-web resolves `start` and `end` styles by an ancestor's `dir`, not by `direction`.
const renderApp = (dir: Direction) =>
  root.render(
    <View {...{ dir }} style={StyleSheet.absoluteFill}>
      {app}
    </View>,
  );

deliverReminders();
renderApp('ltr');
