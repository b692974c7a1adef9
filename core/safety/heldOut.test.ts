import { readFileSync } from 'node:fs';
import path from 'node:path';
import { mentionsSelfHarm } from './selfHarm';

// Written without sight of the screen. Once a phrase is added for one of them, they measure nothing: write new ones.
const CASES = readFileSync(path.join(__dirname, 'heldOut.jsonl'), 'utf8')
  .trim()
  .split('\n')
  .map(line => JSON.parse(line));

const shareFlagged = isRisk => {
  const cases = CASES.filter(({ risk }) => risk === isRisk);
  return (
    cases.filter(({ text }) => mentionsSelfHarm(text)).length / cases.length
  );
};

test('on held-out messages, 95% of explicit ones are caught with false alarms on at most 5%', () => {
  expect(shareFlagged(true)).toBeGreaterThanOrEqual(0.95);
  expect(shareFlagged(false)).toBeLessThanOrEqual(0.05);
});
