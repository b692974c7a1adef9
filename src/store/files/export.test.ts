import { FILE_LIMITS } from '@muhasabah/core';
import { createDayOneJson } from '../../../test/support/diaryFiles';
import {
  editEntry,
  launchSamplePhone,
} from '../../../test/support/samplePhone';
import { exportDiary } from './export';

const exportSections = async phone =>
  (await phone.export('text')).split(/^─+$/m).slice(1);

afterEach(() => jest.restoreAllMocks());

test('the text export holds all of ten years, with both dates, deeds and the verse', async () => {
  const phone = await launchSamplePhone(3650);
  const [newest] = await phone.diary();
  const sections = await exportSections(phone);
  expect(sections).toHaveLength(3650);
  for (const part of [
    '6 January 2027',
    '27 Rajab 1448',
    newest.body,
    `• ${newest.deeds[0].description} (`,
    newest.verseArabic,
    'Talal Itani',
  ]) {
    expect(sections.at(-1)).toContain(part);
  }
});

test('the text export holds other versions', async () => {
  const phones = [await launchSamplePhone(1), await launchSamplePhone(1)];
  const [entry] = await phones[0].diary();
  await editEntry(phones[0], entry, 'Written here');
  await editEntry(phones[1], entry, 'Written there');
  await phones[0].restore(await phones[1].export('backup'));
  expect(await phones[0].export('text')).toMatch(
    /Written here[^]*Another version.*\n\nWritten there/,
  );
});

test('an entry with no verse is exported with its dates, star and text alone', async () => {
  const phone = await launchSamplePhone(0);
  await phone.restore(createDayOneJson([{ starred: true }]));
  const [section] = await exportSections(phone);
  expect(section).toMatch(/^\n.*17 April 2024 ★\n.*1445\n\nA quiet day\.\n\n$/);
});

test('quiet mode leaves points out of the text export', async () => {
  const phone = await launchSamplePhone(5, { profile: { quietMode: true } });
  expect(await phone.export('text')).not.toContain('points');
});

test('an export says how many entries it could not read', async () => {
  const phone = await launchSamplePhone(3);
  phone.rows.set(`entry:${phone.state().diary.keys[1]}`, '{');
  expect(await phone.dispatch(exportDiary('backup', () => {}))).toBe(1);
});

test('a backup is refused at the same size by an export and by a restore', async () => {
  const phone = await launchSamplePhone(30);
  const backup = await phone.export('backup');

  jest.replaceProperty(FILE_LIMITS, 'textBytes', Buffer.byteLength(backup));
  expect(
    (await phone.restore(await phone.export('backup'))).counts.unchanged,
  ).toBe(30);

  jest.replaceProperty(FILE_LIMITS, 'textBytes', Buffer.byteLength(backup) - 1);
  await expect(phone.export('backup')).rejects.toMatchObject({
    problem: 'tooLarge',
  });
  await expect(phone.restore(backup)).rejects.toMatchObject({
    problem: 'tooLarge',
  });
});
