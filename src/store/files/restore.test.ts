import { FileError, getPreferences } from '@muhasabah/core';
import fc from 'fast-check';
import { toPickedFile } from '../../../test/support/fileActions';
import {
  editEntry,
  launchSamplePhone,
  readBodies,
} from '../../../test/support/samplePhone';
import { getEntryKey } from '../diary/keys';
import { omitPhoneFields } from '../diary/storedEntry';
import { setFavourite } from '../diary/thunks';
import { excuseToggled } from '../observance';
import { profileChanged } from '../profile';
import { deleteEntry } from '../trash/thunks';

const readContents = async phone => ({
  entries: (await phone.diary())
    .filter(({ deleted }) => !deleted)
    .map(omitPhoneFields),
  streak: phone.state().streak,
});

const readVersions = async phone => {
  const [entry] = await phone.diary();
  return [entry, ...entry.otherVersions].map(({ body }) => body);
};

/** Two phones that hold the same entry. */
const launchPair = async () => {
  const [source, target] = [
    await launchSamplePhone(1),
    await launchSamplePhone(1),
  ];
  const [entry] = await source.diary();
  const restoreFile = async choices =>
    target.restore(await source.export('backup'), choices);
  return { source, target, entry, key: getEntryKey(entry), restoreFile };
};

const REFORMATTERS = [
  text => text,
  text => `\uFEFF${text.replaceAll('\n', '\r\n')}`,
  text => JSON.stringify(JSON.parse(text), null, '\t'),
];

test('a backup restores the whole diary and its streak, and adds nothing the second time', async () => {
  const edits = fc.array(
    fc.option(fc.string({ unit: 'binary', maxLength: 60 })),
    { maxLength: 6 },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.nat(120),
      fc.nat(1000),
      edits,
      fc.constantFrom(...REFORMATTERS),
      async (count, seed, bodies, reformat) => {
        const source = await launchSamplePhone(count, { seed });
        const entries = (await source.diary()).slice(0, bodies.length);
        for (const [index, entry] of entries.entries()) {
          await (bodies[index] === null
            ? source.dispatch(deleteEntry(getEntryKey(entry)))
            : editEntry(source, entry, bodies[index]));
        }
        const backup = reformat(await source.export('backup'));

        const target = await launchSamplePhone(0);
        await target.restore(backup);
        expect(await readContents(await target.launch())).toEqual(
          await readContents(source),
        );
        expect((await target.restore(backup)).steps.getItemCount()).toBe(0);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

describe('an entry on both sides', () => {
  test("takes the backup's edit of the phone's text", async () => {
    const { source, target, entry, restoreFile } = await launchPair();
    await editEntry(source, entry, 'Newer');
    expect((await restoreFile()).counts.updated).toBe(1);
    expect(await readVersions(target)).toEqual(['Newer']);
  });

  test("keeps the phone's edit of the backup's text", async () => {
    const { target, entry, restoreFile } = await launchPair();
    await editEntry(target, entry, 'Newer');
    expect((await restoreFile()).counts.unchanged).toBe(1);
    expect(await readVersions(target)).toEqual(['Newer']);
  });

  test('keeps both of two separate edits', async () => {
    const { source, target, entry, restoreFile } = await launchPair();
    await editEntry(target, entry, 'On the phone');
    source.now = new Date(2027, 0, 7, 23);
    await editEntry(source, entry, 'In the backup');
    await restoreFile();
    expect(await readVersions(target)).toEqual([
      'In the backup',
      'On the phone',
    ]);
  });

  test.each([-1000, 0, 1000])(
    'keeps both texts when a version 1 backup is %i ms newer',
    async offsetMs => {
      const { target, entry } = await launchPair();
      const updatedAt = new Date(Date.parse(entry.updatedAt) + offsetMs);
      const backup = JSON.stringify({
        format: 'muhasabah-diary-backup',
        version: 1,
        entries: [
          { ...entry, versionId: undefined, updatedAt, body: 'Version 1' },
        ],
      });
      await target.restore(backup);
      expect((await readVersions(target)).sort()).toEqual(
        [entry.body, 'Version 1'].sort(),
      );
      expect((await target.restore(backup)).counts.unchanged).toBe(1);
    },
  );

  test("stays when the backup's copy is deleted", async () => {
    const { source, target, entry, key, restoreFile } = await launchPair();
    await source.dispatch(deleteEntry(key));
    await restoreFile();
    expect(await readBodies(target)).toEqual([entry.body]);
  });

  test.each(['source', 'target'])(
    'keeps a star given on the %s phone',
    async side => {
      const pair = await launchPair();
      await pair[side].dispatch(setFavourite(pair.key, true));
      await pair.restoreFile();
      expect(await pair.target.diary()).toMatchObject([{ favourite: true }]);
    },
  );
});

describe('an entry deleted on the phone', () => {
  test('is offered, and stays deleted unless chosen', async () => {
    const { target, key, restoreFile } = await launchPair();
    await target.dispatch(deleteEntry(key));
    expect((await restoreFile({ deleted: false })).counts.deleted).toBe(1);
    expect(await readBodies(target)).toEqual([]);
  });

  test('comes back with its star when chosen', async () => {
    const { source, target, entry, key, restoreFile } = await launchPair();
    await source.dispatch(setFavourite(key, true));
    await target.dispatch(deleteEntry(key));
    await restoreFile({ deleted: true });
    expect(await target.diary()).toMatchObject([
      { body: entry.body, deeds: entry.deeds, deleted: false, favourite: true },
    ]);
  });
});

test('a damaged entry is repaired, and its row is kept aside', async () => {
  const { target, entry, key, restoreFile } = await launchPair();
  target.rows.set(`entry:${key}`, '{"version":2,"ent');
  expect((await restoreFile({ damaged: true })).counts.damaged).toBe(1);
  expect(await readBodies(target)).toEqual([entry.body]);
  expect(target.rows.get(`damaged:${key}`)).toBe('{"version":2,"ent');
});

test('an entry restored to a night that has another is labelled as the device copy', async () => {
  const source = await launchSamplePhone(1, { seed: 2 });
  const target = await launchSamplePhone(1);
  await target.restore(await source.export('backup'));
  const [restored] = await source.diary();
  const copies = (await target.diary()).filter(({ deviceCopy }) => deviceCopy);
  expect(copies).toMatchObject([{ id: restored.id }]);
});

describe('preferences', () => {
  const CHANGES = {
    displayName: 'Maryam',
    countryCode: 'TR',
    dailyGoal: 250,
    quietMode: true,
  };

  test("are restored when chosen, without the other phone's own settings", async () => {
    const { source, target, restoreFile } = await launchPair();
    source.dispatch(profileChanged({ ...CHANGES, appLock: true }));
    await restoreFile({ preferences: true });
    expect((await target.launch()).state().profile).toMatchObject({
      ...CHANGES,
      appLock: false,
    });
  });

  test('are offered, and stay as they are unless chosen', async () => {
    const { source, target, restoreFile } = await launchPair();
    target.dispatch(profileChanged(CHANGES));
    const plan = await restoreFile({ preferences: false });
    expect(plan.preferences).toEqual(getPreferences(source.state().profile));
    expect(target.state().profile).toMatchObject(CHANGES);
  });

  test('never erase the name', async () => {
    const { source, restoreFile } = await launchPair();
    source.dispatch(profileChanged({ displayName: '' }));
    expect((await restoreFile()).preferences).toBeNull();
  });
});

test('excused days are restored', async () => {
  const { source, target, restoreFile } = await launchPair();
  source.dispatch(excuseToggled('2027-01-01'));
  source.dispatch(excuseToggled('2027-01-05'));
  await restoreFile();
  expect((await target.launch()).state().observance.excusedPeriods).toEqual([
    { from: '2027-01-01', to: '2027-01-04' },
  ]);
});

test('a backup whose last entry is invalid changes nothing', async () => {
  const backup = await (await launchSamplePhone(60)).export('backup');
  const phone = await launchSamplePhone(0);
  await expect(
    phone.restore(
      backup.replace('"localDate":"2027-01-06"', '"localDate":"2027-02-31"'),
    ),
  ).rejects.toMatchObject({ problem: 'damaged' });
  expect(phone.entriesOnDisk()).toEqual([]);
});

test('a backup with any value replaced is read, or refused with a named cause', async () => {
  const { source, target } = await launchPair();
  const backup = JSON.parse(await source.export('backup'));
  const changes = fc.sample(fc.tuple(fc.nat(60), fc.jsonValue()), {
    seed: 1,
    numRuns: 1000,
  });
  const outcomes = new Set();
  for (const [valueIndex, replacement] of changes) {
    let index = 0;
    const text = JSON.stringify(backup, (_, value) =>
      index++ === valueIndex ? replacement : value,
    );
    outcomes.add(
      await target.previewFile(toPickedFile(text)).then(
        () => 'read',
        error => (error instanceof FileError ? 'refused' : error),
      ),
    );
  }
  expect(outcomes).toEqual(new Set(['read', 'refused']));
});
