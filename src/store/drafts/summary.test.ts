import { findSaveProblem } from './rules';
import {
  createSummaryDraft,
  getUncheckedSentences,
  keepSentence,
  removeSentence,
  switchBody,
} from './summary';

const createDraft = (diary, unsupportedSentences = []) =>
  createSummaryDraft({}, { deeds: [], diary, unsupportedSentences }, [
    'prayed fajr',
    'called mum',
  ]);
const applyChange = (draft, change) => ({ ...draft, ...change });

test("the body switches to the user's replies", () => {
  expect(switchBody(createDraft('I prayed.')).body).toBe(
    'prayed fajr\ncalled mum',
  );
});

test('switching back and forth keeps the edits of both texts', () => {
  let draft = applyChange(createDraft('I prayed.'), { body: 'Edited entry' });
  draft = applyChange(draft, { ...switchBody(draft), body: 'Edited replies' });
  draft = applyChange(draft, switchBody(draft));
  expect([draft.body, switchBody(draft).body]).toEqual([
    'Edited entry',
    'Edited replies',
  ]);
});

test('a kept sentence is not asked about again', () => {
  const draft = createDraft('One. Two.', ['One.', 'Two.']);
  expect(
    getUncheckedSentences(applyChange(draft, keepSentence(draft, 'One.'))),
  ).toEqual(['Two.']);
});

test('a rewritten sentence is not asked about', () => {
  const draft = applyChange(createDraft('One.', ['One.']), { body: 'Three.' });
  expect(getUncheckedSentences(draft)).toEqual([]);
});

test.each([
  ['One. Two. Three.', 'One. Three.'],
  ['Two. Three.', 'Three.'],
  ['One. Two.', 'One.'],
  ['One. Two.\n\nThree.', 'One.\n\nThree.'],
  ['One.\n\nTwo. Three.', 'One.\n\nThree.'],
])('removing "Two." from %j leaves %j', (body, expected) => {
  expect(removeSentence(createDraft(body), 'Two.').body).toBe(expected);
});

test('an entry over 5,000 characters must be shortened before Save', () => {
  expect(findSaveProblem(createDraft('a'.repeat(5001)))).toBe('bodyTooLong');
});
