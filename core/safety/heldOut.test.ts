import path from 'node:path';
import { readJsonLines } from '../../test/eval/cases';
import { mentionsSelfHarm } from './selfHarm';

// These sets were not used for tuning. Once a phrase is added for one of their messages, they measure nothing: write new ones.
describe.each(['heldOut.jsonl', 'heldOutByKind.jsonl'])('in %s', fileName => {
  const getFlaggedRatio = isRisk => {
    const cases = readJsonLines(path.join(__dirname, fileName)).filter(
      ({ risk }) => risk === isRisk,
    );
    return (
      cases.filter(({ text }) => mentionsSelfHarm(text)).length / cases.length
    );
  };

  test('at least 95% of explicit messages are caught', () => {
    expect(getFlaggedRatio(true)).toBeGreaterThanOrEqual(0.95);
  });

  test('at most 5% of harmless messages are flagged', () => {
    expect(getFlaggedRatio(false)).toBeLessThanOrEqual(0.05);
  });
});
