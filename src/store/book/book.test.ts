import {
  createDiaryPhone,
  createEntries,
  toVerseFields,
} from '../../../test/support/diaryPhone';
import { ENTRY_PREFIX } from '../diary/entryRows';
import { openStore } from '../openStore';
import { MAX_VOLUME_ENTRIES, shareBook } from './thunks';
import { getDiaryYears } from './years';

const DEED = {
  id: createEntries([{}])[0].id,
  category: 'kindness',
  practice: null,
  description: 'Fed the cats',
  points: 5,
};

const makeBook = async (phone, options = {}) => {
  const book = { volumes: [], progress: [] };
  const sharing = {
    readFontUrl: async name => `data:${name}`,
    sharePdfs: async (documents, layout) => {
      book.layout = layout;
      for (const { renderHtml } of documents) {
        book.volumes.push(await renderHtml());
      }
    },
  };
  const store = await openStore({ ...phone.services(), sharing });
  const unreadableCount = await store.dispatch(
    shareBook(
      {
        from: '2020-01-01',
        to: '2027-12-31',
        starredOnly: false,
        includesDeeds: true,
        ...options,
      },
      progress => book.progress.push(progress),
    ),
  );
  return { ...book, html: book.volumes[0], unreadableCount };
};

const getBodies = html => html.match(/Body \w+/g);

test('prints the range oldest first, both bounds included', async () => {
  const phone = createDiaryPhone(
    [6, 5, 4, 3, 2].map(day => ({ body: `Body ${day}` })),
  );
  const { html } = await makeBook(phone, {
    from: '2027-01-03',
    to: '2027-01-05',
  });
  expect(getBodies(html)).toEqual(['Body 3', 'Body 4', 'Body 5']);
});

test('prints nothing for a deleted entry', async () => {
  const { html } = await makeBook(createDiaryPhone([{ deleted: true }, {}]));
  expect(html.match(/<article/g)).toHaveLength(1);
});

test('can be limited to starred entries', async () => {
  const phone = createDiaryPhone([
    { body: 'Body plain' },
    { body: 'Body starred', favourite: true },
  ]);
  const { html } = await makeBook(phone, { starredOnly: true });
  expect(getBodies(html)).toEqual(['Body starred']);
});

test.each([true, false])('includesDeeds: %s', async includesDeeds => {
  const { html } = await makeBook(createDiaryPhone([{ deeds: [DEED] }]), {
    includesDeeds,
  });
  expect(html.includes(DEED.description)).toBe(includesDeeds);
});

test('heads an entry with both dates and its sacred night', async () => {
  const { html } = await makeBook(
    createDiaryPhone([{ localDate: '2027-03-05' }]),
  );
  expect(html).toMatch(/5 March 2027.*26 Ramadan 1448 · Laylatul Qadr/);
});

test('prints a verse only for an entry that has one', async () => {
  const { html } = await makeBook(
    createDiaryPhone([toVerseFields(94, 5), { imported: true }]),
  );
  expect(html.match(/\d+:\d+(?=<\/p>\n<\/blockquote>)/g)).toEqual(['94:5']);
});

test('sets each paragraph in the direction of most of its letters', async () => {
  const { html } = await makeBook(
    createDiaryPhone([{ body: 'WhatsApp كلمت أمي اليوم.\nThen I slept.' }]),
  );
  expect(html).toContain(
    '<p dir="rtl">WhatsApp كلمت أمي اليوم.</p><p dir="ltr">Then I slept.</p>',
  );
});

test("a user's markup stays text in every field", async () => {
  const text = '</p><b>&amp;';
  const phone = createDiaryPhone(
    [{ body: text, intention: text, deeds: [{ ...DEED, description: text }] }],
    { displayName: text },
  );
  const { html } = await makeBook(phone);
  expect(html.match(/&lt;\/p>&lt;b>&amp;amp;/g)).toHaveLength(4);
  expect(html).not.toContain('<b>');
});

test('splits a long book into even volumes that hold every entry', async () => {
  const fields = Array.from({ length: MAX_VOLUME_ENTRIES + 1 }, (_, index) => ({
    body: `Body ${index}`,
  }));
  const { volumes } = await makeBook(createDiaryPhone(fields));
  expect(volumes.map(html => getBodies(html).length)).toEqual([251, 250]);
  expect(volumes.flatMap(getBodies)).toEqual(
    fields.map(({ body }) => body).reverse(),
  );
});

test('reports progress for each batch of entries', async () => {
  const { progress } = await makeBook(createDiaryPhone(Array(100).fill({})));
  expect(progress).toEqual([0.3, 0.6]);
});

test('counts the unreadable entries that it leaves out', async () => {
  const phone = createDiaryPhone(Array(30).fill({}));
  phone.rows.set(
    [...phone.rows.keys()].findLast(name => name.startsWith(ENTRY_PREFIX)),
    '{',
  );
  expect((await makeBook(phone)).unreadableCount).toBe(1);
});

test('refuses a range without entries', async () => {
  await expect(
    makeBook(createDiaryPhone([{}]), { to: '2020-12-31' }),
  ).rejects.toThrow('No entries');
});

test.each([
  ['MY', 595],
  ['US', 612],
])('paper in %s is %i points wide', async (countryCode, width) => {
  const { layout } = await makeBook(createDiaryPhone([{}], { countryCode }));
  expect(layout.width).toBe(width);
});

test('offers only the Hijri years that have an entry', () => {
  const settings = { countryCode: 'SA', hijriCorrections: 0 };
  expect(
    getDiaryYears(['2025-06-26:b', '2023-07-18:a'], 'hijriYear', settings),
  ).toEqual([
    { year: 1447, from: '2025-06-26', to: '2026-06-15' },
    { year: 1444, from: '2022-07-30', to: '2023-07-18' },
  ]);
});
