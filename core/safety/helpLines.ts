export type HelpLineId =
  | 'befriendersKl'
  | 'egyptMentalHealth'
  | 'heal'
  | 'healthMinistry'
  | 'lifeline'
  | 'mindline'
  | 'muslimSeelsorge'
  | 'qatarMentalHealth'
  | 'sadag'
  | 'sakina'
  | 'samaritans'
  | 'suicidePrevention'
  | 'talianHarapan'
  | 'telefonSeelsorge'
  | 'teleManas'
  | 'umang';

export type HelpNote =
  'abuDhabi' | 'exceptEid' | 'exceptFriday' | 'languageFirst';

export interface HelpLine {
  /** The key of the line's name in the app's catalogues. */
  id: HelpLineId;
  /** Spaced as it is printed locally. */
  number: string;
  /** The key to press after the call connects. */
  extension?: string;
  /** Local times as HH:mm, where 24:00 is midnight; null when unknown. */
  hours: 'always' | { from: string; to: string } | null;
  notes?: HelpNote[];
}

export interface CountryHelp {
  emergency: string;
  lines: HelpLine[];
}

// Taken from public pages (docs/support.md) and never dialled: call each number before a release.
const EMERGENCY_NUMBERS: Record<string, string> = {
  AE: '999',
  AU: '000',
  BD: '999',
  BH: '999',
  BN: '991',
  CA: '911',
  DE: '112',
  EG: '123',
  FR: '112',
  GB: '999',
  ID: '112',
  IN: '112',
  JO: '911',
  KW: '112',
  MA: '15',
  MY: '999',
  NG: '112',
  NL: '112',
  OM: '9999',
  PK: '911',
  QA: '999',
  SA: '911',
  SG: '995',
  TR: '112',
  US: '911',
  ZA: '112',
};

const HELP_LINES: Record<string, HelpLine[]> = {
  AE: [
    {
      id: 'sakina',
      number: '800 725462',
      hours: 'always',
      notes: ['abuDhabi'],
    },
  ],
  AU: [{ id: 'lifeline', number: '13 11 14', hours: 'always' }],
  BN: [
    {
      id: 'talianHarapan',
      number: '145',
      hours: { from: '08:00', to: '23:00' },
    },
  ],
  CA: [{ id: 'suicidePrevention', number: '988', hours: 'always' }],
  DE: [
    { id: 'telefonSeelsorge', number: '0800 111 0 111', hours: 'always' },
    { id: 'muslimSeelsorge', number: '030 443 50 98 21', hours: 'always' },
  ],
  EG: [{ id: 'egyptMentalHealth', number: '16328', hours: 'always' }],
  FR: [{ id: 'suicidePrevention', number: '3114', hours: 'always' }],
  GB: [{ id: 'samaritans', number: '116 123', hours: 'always' }],
  ID: [{ id: 'healthMinistry', number: '119', extension: '8', hours: null }],
  IN: [{ id: 'teleManas', number: '14416', hours: 'always' }],
  MY: [
    { id: 'heal', number: '15555', hours: { from: '08:00', to: '24:00' } },
    { id: 'befriendersKl', number: '03 7627 2929', hours: 'always' },
  ],
  NL: [
    { id: 'suicidePrevention', number: '113', hours: 'always' },
    { id: 'suicidePrevention', number: '0800 0113', hours: 'always' },
  ],
  PK: [
    {
      id: 'umang',
      number: '0311 7786264',
      hours: 'always',
      notes: ['exceptEid'],
    },
  ],
  QA: [
    {
      id: 'qatarMentalHealth',
      number: '16000',
      extension: '4',
      hours: { from: '08:00', to: '18:00' },
      notes: ['exceptFriday', 'languageFirst'],
    },
  ],
  SA: [{ id: 'healthMinistry', number: '937', hours: 'always' }],
  SG: [
    { id: 'mindline', number: '1771', hours: 'always' },
    { id: 'samaritans', number: '1767', hours: 'always' },
  ],
  US: [{ id: 'suicidePrevention', number: '988', hours: 'always' }],
  ZA: [{ id: 'sadag', number: '0800 456 789', hours: 'always' }],
};

/** Whom to call in a country (ISO 3166, upper case), or null when we have no numbers for it. */
export const findCountryHelp = (countryCode: string): CountryHelp | null => {
  const emergency = EMERGENCY_NUMBERS[countryCode];
  return emergency ? { emergency, lines: HELP_LINES[countryCode] ?? [] } : null;
};
