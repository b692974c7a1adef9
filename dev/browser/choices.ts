/** How the stand-ins answer. The first of each list is the default. */
export const CHOICES = {
  'Notification permission': ['granted', 'denied'],
  'Store billing': ['local', 'absent, as in a release'],
  'A purchase': ['succeeds', 'is cancelled', 'fails'],
  'The screen lock': ['accepts', 'refuses', 'is not set'],
  'The Quran files': ['are fetched ahead', 'load when needed'],
} as const;

export type ChoiceName = keyof typeof CHOICES;

export const choiceOf = <Name extends ChoiceName>(name: Name) =>
  (localStorage.getItem(`dev:${name}`) ??
    CHOICES[name][0]) as (typeof CHOICES)[Name][number];

export const choose = (name: ChoiceName, value: string): void =>
  localStorage.setItem(`dev:${name}`, value);
