import { DAILY_PRAYERS } from '@muhasabah/core';
import { createStandardDeed, getOfferedNames } from '../../utils/standardDeeds';
import { getRecentDeeds } from '../diary/recent';
import { hasDeed, toggleDeeds } from './deeds';
import { getKeptDeeds } from './rules';
import { BLANK_DRAFT } from './slice';

const applyToggles = (draft, ...names) => ({
  ...draft,
  ...toggleDeeds(
    draft,
    names.map(name => createStandardDeed(name, 'en')),
  ),
});
const getPractices = draft => getKeptDeeds(draft).map(deed => deed.practice);

test.each(['fajr', 'fast', 'quran'])(
  'the %s chip stays ticked in another language',
  name => {
    const draft = applyToggles(BLANK_DRAFT, name);
    expect(hasDeed(draft, createStandardDeed(name, 'ar'))).toBe(true);
  },
);

test('a format 1 deed without a practice ticks its chip', () => {
  const deed = { category: 'salah', practice: null, description: 'Subuh' };
  const draft = { ...BLANK_DRAFT, deeds: [deed] };
  expect(hasDeed(draft, createStandardDeed('fajr', 'tr'))).toBe(true);
});

test('"All five" adds only the missing prayers', () => {
  const draft = applyToggles(
    applyToggles(BLANK_DRAFT, 'fajr'),
    ...DAILY_PRAYERS,
  );
  expect(getPractices(draft)).toEqual(DAILY_PRAYERS);
});

test('"All five" clears a full row', () => {
  const draft = applyToggles(BLANK_DRAFT, ...DAILY_PRAYERS, 'witr');
  expect(getPractices(applyToggles(draft, ...DAILY_PRAYERS))).toEqual(['witr']);
});

test('ticking a deed again restores its description and points', () => {
  const deed = {
    id: 'deed',
    category: 'salah',
    practice: 'tarawih',
    description: 'Tarawih with my son',
    points: 20,
  };
  const unticked = applyToggles({ ...BLANK_DRAFT, deeds: [deed] }, 'tarawih');
  expect(getKeptDeeds(applyToggles(unticked, 'tarawih'))).toEqual([deed]);
});

test('a make-up fast replaces an ordinary fast', () => {
  const draft = applyToggles(applyToggles(BLANK_DRAFT, 'fast'), 'makeUpFast');
  expect(getPractices(draft)).toEqual(['makeUpFast']);
});

test('recent deeds are distinct, have no standard chip, and come most frequent first', () => {
  const entries = [
    ['Fed the cat', 'Kindness'],
    ['Called Mum'],
    ['called mum'],
  ].map(descriptions => ({
    deeds: descriptions.map(description => ({
      category: 'kindness',
      practice: null,
      description,
    })),
  }));
  expect(getRecentDeeds(entries).map(deed => deed.description)).toEqual([
    'Called Mum',
    'Fed the cat',
  ]);
});

test.each([
  ['an ordinary night', '2027-01-07', false, ['fast']],
  [
    'an ordinary night with fasts owed',
    '2027-01-07',
    true,
    ['fast', 'makeUpFast'],
  ],
  ['the eve of Ramadan', '2027-02-07', false, ['fast', 'tarawih']],
  ['Ramadan with fasts owed', '2027-02-20', true, ['fast', 'tarawih']],
  ['the eve of Eid', '2027-03-09', true, ['fast']],
  ['Eid', '2027-03-10', true, []],
])('the fast and tarawih chips of %s', (_, night, owesFasts, expected) => {
  const settings = { countryCode: 'MY', hijriCorrection: 0 };
  const names = getOfferedNames(settings, night, owesFasts);
  expect(names.filter(name => /fast|tarawih/i.test(name))).toEqual(expected);
});
