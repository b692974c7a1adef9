import { execFileSync } from 'node:child_process';
import { getAllowanceMonth, getNight } from './night';

test('the night ends at 04:00', () => {
  expect(getNight(new Date(2027, 0, 1, 3, 59))).toBe('2026-12-31');
  expect(getNight(new Date(2027, 0, 1, 4, 0))).toBe('2027-01-01');
});

test("01:00 on the 1st uses the new month's allowance", () => {
  expect(getAllowanceMonth(new Date(2027, 1, 1, 1, 0))).toBe('2027-02');
});

test('another program can import the rule, and it reads the wall clock when the clocks change', () => {
  const program = `import { getNight } from '@muhasabah/core';
    console.log(getNight(new Date(2027, 2, 28, 4, 30)), getNight(new Date(2027, 9, 31, 3, 30)));`;
  const output = execFileSync(
    process.execPath,
    ['--import', 'tsx', '--input-type=module', '-e', program],
    {
      env: { ...process.env, TZ: 'Europe/Berlin' },
    },
  );
  expect(String(output).trim()).toBe('2027-03-28 2027-10-30');
});
