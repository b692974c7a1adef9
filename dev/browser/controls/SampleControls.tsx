import { addDays, getNight, type Language, LANGUAGES } from '@muhasabah/core';
import { useState } from 'react';
import { LANGUAGE_NAMES } from '../../../src/i18n/languages';
import { sampleEntries } from '../../samples/diary';
import { storedRows } from '../../samples/storedRows';
import { devNow } from '../clock';
import { appStorage } from '../storage';
import { relaunch } from './phone';

const SIZES = { '10 nights': 10, 'A year': 365, 'Ten years': 3650 };

const loadSample = (count: number, language: Language) =>
  relaunch(async () => {
    const entries = sampleEntries({
      count,
      lastNight: addDays(getNight(devNow()), -1),
      languages: [language],
      seed: Date.now() % 1e9,
    });
    await appStorage.clear();
    await appStorage.setMany(storedRows({ entries, profile: { language } }));
  });

export const SampleControls = () => {
  const [language, setLanguage] = useState<Language>('en');
  return (
    <section>
      <h2>Sample diaries</h2>
      <p>Each replaces what this browser has stored.</p>
      <select
        aria-label="Sample language"
        value={language}
        onChange={event => setLanguage(event.target.value as Language)}
      >
        {LANGUAGES.map(code => (
          <option key={code} value={code}>
            {LANGUAGE_NAMES[code]}
          </option>
        ))}
      </select>
      <div>
        {Object.entries(SIZES).map(([label, count]) => (
          <button key={label} onClick={() => loadSample(count, language)}>
            {label}
          </button>
        ))}
      </div>
      <button onClick={() => relaunch(() => appStorage.clear())}>
        Fresh install
      </button>
      <button onClick={() => relaunch()}>Kill and reopen</button>
    </section>
  );
};
