import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { surahLoaders } from '../../assets/quran';
import { portableServices } from '../../device/portableServices';
import type { Services } from '../../src/services';
import { localBilling } from '../standIns/localBilling';
import { testLogins } from '../standIns/testLogins';
import { choiceOf } from './choices';
import { devNow } from './clock';
import { browserFiles } from './files';
import { browserReminders, deliverReminders } from './reminders';
import { browserSecrets } from './secrets';
import { TimePicker } from './TimePicker';

const API_URL = '/api';

const services: Services = {
  ...portableServices(API_URL),
  now: devNow,
  TimePicker,
  secrets: browserSecrets,
  copyText: text => navigator.clipboard.writeText(text),
  hideSplash: () => {},
  reminders: browserReminders,
  identityProviders: testLogins(API_URL),
  files: browserFiles,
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

deliverReminders();
createRoot(document.getElementById('app')!).render(<App services={services} />);
