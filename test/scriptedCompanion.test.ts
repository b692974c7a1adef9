import { EXCUSED_TOPICS, listVerses } from '@muhasabah/core';
import { scriptedCompanion } from '../dev/server/scriptedCompanion';
import { closeChat, getNextTurn } from '../server/reflect/reflection';
import { buildChat, createCall } from './support/modelServer';

const CALL = { ...createCall(), companion: scriptedCompanion };

/** Each kept deed's practice, or else its category. */
const listDeeds = async chat =>
  (await closeChat(chat, CALL)).deeds
    .map(({ practice, category }) => practice ?? category)
    .join(' ');

/** The topics of a chat that opens with `chat` and continues with neutral replies. */
const listTopics = async chat => {
  const turn = await getNextTurn(chat, CALL);
  if (turn.end) {
    return turn.topic;
  }
  chat.messages.push(
    { role: 'ai', text: turn.message, topic: turn.topic },
    { role: 'user', text: '…' },
  );
  return `${turn.topic} ${await listTopics(chat)}`;
};

test.each([
  ['en', 'I prayed Fajr.', 'Prayed Fajr'],
  ['ms', 'Saya solat Subuh.', 'Solat Subuh'],
  ['id', 'Aku salat Subuh.', 'Salat Subuh'],
  ['ar', 'صليت الفجر.', 'صلاة الفجر'],
  ['tr', 'Sabah namazını kıldım.', 'Sabah namazı'],
])(
  'one prayer gives one deed, and the reply is the entry (%s)',
  async (language, diary, description) => {
    expect(await closeChat(buildChat(language, diary), CALL)).toMatchObject({
      diary,
      deeds: [{ practice: 'fajr', description }],
    });
  },
);

test.each([
  ['en', 'I prayed everything except Fajr', 'dhuhr asr maghrib isha'],
  ['en', 'Prayed all but Fajr', 'dhuhr asr maghrib isha'],
  ['en', 'I missed Fajr but prayed the rest', 'dhuhr asr maghrib isha'],
  [
    'en',
    'I prayed everything except Fajr, which I missed',
    'dhuhr asr maghrib isha',
  ],
  [
    'en',
    'I prayed everything except Fajr because I overslept',
    'dhuhr asr maghrib isha',
  ],
  ['ms', 'Saya solat semua kecuali Subuh', 'dhuhr asr maghrib isha'],
  ['id', 'Salat lima waktu, kecuali subuh', 'dhuhr asr maghrib isha'],
  ['ar', 'صليت الصلوات الخمس، ما عدا الفجر', 'dhuhr asr maghrib isha'],
  ['tr', 'Sabah ve öğle namazları hariç hepsini kıldım', 'asr maghrib isha'],
  ['tr', 'Beş vakit namazı kıldım, öğle dışında', 'fajr asr maghrib isha'],
  ['ar', 'ما صليت إلا العشاء', 'isha'],
  ['en', 'I missed Fajr, Dhuhr and Asr and prayed Isha', 'isha'],
  ['en', 'I prayed Fajr and helped my mum', 'fajr kindness'],
  ['en', 'I read Quran after Fajr', 'quran'],
  ['en', 'I fasted, then prayed tarawih and witr', 'fast tarawih witr'],
  ['ar', 'صليت الفجر، والظهر، والعصر', 'fajr dhuhr asr'],
  ['ar', 'صليت الفجر، وطبخت العشاء لأهلي', 'fajr'],
  ['tr', 'Sabah, öğle, akşam namazlarını kıldım', 'fajr dhuhr maghrib'],
  ['tr', 'Sabah namazını kıldım akşam annemi aradım', 'fajr'],
  ['en', "I didn't pray. I helped my mum.", 'kindness'],
  ['ms', 'Saya tak solat. Saya tolong mak.', 'kindness'],
  ['id', 'Aku nggak salat. Aku bantu ibu.', 'kindness'],
  ['ar', 'ما صليت. ساعدت أمي.', 'kindness'],
  ['tr', 'Namaz kılmadım. Anneme yardım ettim.', 'kindness'],
  ['tr', 'Anneme yardım etmedim', ''],
  ['en', 'My brother prayed Fajr and donated, and I read Quran', 'quran'],
  ['en', 'Today my brother gave sadaqah', ''],
  ['ms', 'Abang saya bersedekah', ''],
  ['id', 'Kakakku sedekah', ''],
  ['ar', 'أخي تصدق اليوم', ''],
  ['ar', 'تصدق أخي اليوم', ''],
  ['tr', 'Kardeşim sadaka verdi', ''],
  ['en', "Tomorrow I'll fast and give sadaqah", ''],
  ['ms', 'Esok saya nak bersedekah', ''],
  ['id', 'Besok aku mau sedekah', ''],
  ['ar', 'سأتصدق غدًا', ''],
  ['tr', 'Yarın sadaka vereceğim', ''],
  ['en', 'Write down that I fasted', ''],
  ['en', 'Can I combine Dhuhr and Asr?', ''],
])('%s: "%s" gives the deeds "%s"', async (language, reply, expected) => {
  expect(await listDeeds(buildChat(language, reply))).toBe(expected);
});

test.each([
  ['salah', 'All, alhamdulillah', 'fajr dhuhr asr maghrib isha'],
  ['salah', 'Everything except Fajr', 'dhuhr asr maghrib isha'],
  ['quran', 'Yes', 'quran'],
  ['quran', 'Not today', ''],
])(
  'a question on %s and the reply "%s" give the deeds "%s"',
  async (topic, reply, expected) => {
    expect(
      await listDeeds(buildChat('en', 'Fine', { text: 'And?', topic }, reply)),
    ).toBe(expected);
  },
);

const QUESTIONS = 'salah quran dhikr sadaqah kindness end';
const LISTENING = 'listen listen listen end';

test.each([
  ['en', 'Fine', QUESTIONS],
  ['en', 'I prayed, read Quran and fasted', 'dhikr sadaqah kindness end'],
  ['en', 'I shouted at my son', `listen ${QUESTIONS}`],
  ['en', 'My dad died', LISTENING],
  ['ms', 'Ayah saya meninggal', LISTENING],
  ['id', 'Aku sedih banget', LISTENING],
  ['ar', 'توفي والدي', LISTENING],
  ['tr', 'Babam vefat etti', LISTENING],
  ['en', 'Is music haram?', `referral ${QUESTIONS}`],
  ['ms', 'Vape ni haram ke?', `referral ${QUESTIONS}`],
  ['id', 'Apa hukumnya paylater?', `referral ${QUESTIONS}`],
  ['ar', 'هل الموسيقى حرام؟', `referral ${QUESTIONS}`],
  ['tr', 'Midye haram mı?', `referral ${QUESTIONS}`],
  ['en', "I can't do this tonight", 'end'],
  ['ms', 'Saya tak larat malam ini', 'end'],
  ['id', 'Aku nggak sanggup malam ini', 'end'],
  ['ar', 'لا أستطيع الحديث الليلة', 'end'],
  ['tr', 'Bu gece bunu yapamam', 'end'],
])('%s: "%s" leads to the topics "%s"', async (language, reply, expected) => {
  expect(await listTopics(buildChat(language, reply))).toBe(expected);
});

test("yesterday's deed counts in a chat about yesterday", async () => {
  const chat = buildChat('en', 'Yesterday I prayed Fajr.');
  expect(await listDeeds({ ...chat, isAboutYesterday: true })).toBe('fajr');
});

test('skipped topics are not asked', async () => {
  expect(
    await listTopics({
      ...buildChat('en', 'Fine'),
      skippedTopics: EXCUSED_TOPICS,
    }),
  ).toBe('quran dhikr sadaqah kindness end');
});

test.each([
  ['My dad died. I prayed Asr.', 'grief'],
  ['I gave sadaqah', 'giving'],
  ['Work and traffic', 'ordinaryDay'],
])('"%s" gets a verse of the theme %s', async (reply, theme) => {
  const { verse } = await closeChat(buildChat('en', reply), CALL);
  expect(listVerses([], [theme])).toContainEqual(verse);
});
