export interface HelpLine {
  name: string;
  /** Spaced as it is printed locally. */
  number: string;
  /** Chosen after the call connects. */
  extension?: string;
  /** Local times as HH:mm, where 24:00 is midnight; null when unknown. */
  hours: 'always' | { from: string; to: string } | null;
  /** Set when the line serves only part of the country. */
  region?: string;
}

export interface CountryHelp {
  emergency: string;
  lines: HelpLine[];
}

// Taken from public pages and never dialled: call each number before a release.
const HELP: Record<string, CountryHelp> = {
  AE: {
    emergency: '999',
    lines: [
      {
        name: 'SAKINA',
        number: '800 725462',
        hours: 'always',
        region: 'Abu Dhabi',
      },
    ],
  },
  AU: {
    emergency: '000',
    lines: [{ name: 'Lifeline', number: '13 11 14', hours: 'always' }],
  },
  CA: {
    emergency: '911',
    lines: [{ name: '9-8-8', number: '988', hours: 'always' }],
  },
  GB: {
    emergency: '999',
    lines: [{ name: 'Samaritans', number: '116 123', hours: 'always' }],
  },
  ID: {
    emergency: '112',
    lines: [{ name: 'Kemenkes', number: '119', extension: '8', hours: null }],
  },
  IN: {
    emergency: '112',
    lines: [{ name: 'Tele-MANAS', number: '14416', hours: 'always' }],
  },
  MY: {
    emergency: '999',
    lines: [
      {
        name: 'Talian HEAL',
        number: '15555',
        hours: { from: '08:00', to: '24:00' },
      },
    ],
  },
  SA: {
    emergency: '911',
    lines: [{ name: 'MOH 937', number: '937', hours: 'always' }],
  },
  SG: {
    emergency: '995',
    lines: [
      { name: 'mindline', number: '1771', hours: 'always' },
      { name: 'SOS', number: '1767', hours: 'always' },
    ],
  },
  TR: { emergency: '112', lines: [] },
  US: {
    emergency: '911',
    lines: [{ name: '988 Lifeline', number: '988', hours: 'always' }],
  },
};

/** Whom to call in a country (ISO 3166, upper case), or null when we have no numbers for it. */
export const helpFor = (countryCode: string): CountryHelp | null =>
  HELP[countryCode] ?? null;
