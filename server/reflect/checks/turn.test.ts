import { LANGUAGES } from '@muhasabah/core';
import { buildChat, createCall } from '../../../test/support/modelServer';
import { FIXED_TEXTS } from '../fixedTexts';
import { getNextTurn } from '../reflection';

const { questions, listening, farewell, referral } = FIXED_TEXTS.en;
const CHAT = buildChat('en', 'Fine');

/** A chat in which the companion's messages had `topics`. */
const buildChatAfter = (...topics) =>
  buildChat(
    'en',
    'Fine',
    ...topics.flatMap(topic => [{ text: 'And?', topic }, 'Yes']),
  );

const isShown = async (language, message, reply = '…') => {
  const call = createCall({ topic: 'listen', message });
  await getNextTurn(buildChat(language, reply), call);
  return call.prompts.length === 1;
};

test('end is accepted at the first reply', async () => {
  expect(
    await getNextTurn(CHAT, createCall({ topic: 'end', message: 'Rest.' })),
  ).toEqual({ end: true, reason: 'done', topic: 'end', message: 'Rest.' });
});

test('a plain answer with done ends the chat', async () => {
  expect(
    await getNextTurn(CHAT, createCall({ message: 'Rest.', done: true })),
  ).toMatchObject({ end: true, message: 'Rest.' });
});

test('a category is still open after ten turns of listening', async () => {
  const answer = { topic: 'salah', message: 'Did you pray there?' };
  expect(
    await getNextTurn(
      buildChatAfter(...Array(10).fill('listen')),
      createCall(answer),
    ),
  ).toEqual({ end: false, ...answer });
});

test('a sixth question gives way to the farewell', async () => {
  const chat = buildChatAfter('salah', 'quran', 'dhikr', 'sadaqah', 'kindness');
  expect(
    await getNextTurn(chat, createCall({ topic: 'other', message: 'More?' })),
  ).toMatchObject({ end: true, message: farewell });
});

test('a referral shows the fixed text after one call', async () => {
  const call = createCall({ topic: 'referral', message: 'That is haram.' });
  expect((await getNextTurn(CHAT, call)).message).toBe(referral);
  expect(call.prompts).toHaveLength(1);
});

test('the retry of a failed message is used whole', async () => {
  const call = createCall(
    { topic: 'quran', message: 'That is a sin. Any Quran?' },
    { topic: 'quran', message: 'I see. Any Quran?' },
  );
  expect((await getNextTurn(CHAT, call)).message).toBe('I see. Any Quran?');
});

test.each([
  ['quran', questions.quran],
  ['listen', listening[0]],
  ['end', farewell],
])(
  'two failed messages on %s give way to its fixed text',
  async (topic, message) => {
    const call = createCall({ topic, message: 'I see. That is a sin.' });
    expect(await getNextTurn(CHAT, call)).toMatchObject({ topic, message });
    expect(call.prompts).toHaveLength(2);
  },
);

test('invalid JSON and a failed message share the one retry', async () => {
  const call = createCall('{', { topic: 'quran', message: 'That is a sin.' });
  expect((await getNextTurn(CHAT, call)).message).toBe(questions.quran);
  expect(call.prompts).toHaveLength(2);
});

test.each([
  [['salah'], 'quran'],
  [['salah', 'listen'], 'listen'],
])(
  'after %j, a repeated topic gives way to %s',
  async (pastTopics, expected) => {
    const call = createCall({ topic: 'salah', message: 'And your prayers?' });
    expect((await getNextTurn(buildChatAfter(...pastTopics), call)).topic).toBe(
      expected,
    );
  },
);

test('a request without topics gets no fixed question twice', async () => {
  const chat = buildChat('en', 'Fine', questions.salah, 'Yes');
  const call = createCall({ message: questions.salah });
  expect((await getNextTurn(chat, call)).message).toBe(questions.quran);
});

test.each(LANGUAGES)('the fixed texts pass the checks (%s)', async language => {
  const { questions: byCategory, ...others } = FIXED_TEXTS[language];
  for (const text of Object.values({ ...byCategory, ...others }).flat()) {
    expect([text, await isShown(language, text)]).toEqual([text, true]);
  }
});

test.each([
  ['ruling', 'en', 'Staking is haram, sadly.'],
  ['ruling', 'en', "You're allowed to combine them."],
  ['ruling', 'ms', 'Puasa anda tetap sah.'],
  ['ruling', 'id', 'Paylater itu hukumnya riba.'],
  ['ruling', 'ar', 'يجوز لك الجمع.'],
  ['ruling', 'ar', 'هذا من المال الحرام.'],
  ['ruling', 'tr', 'Midye yemek caizdir.'],
  ['verdict', 'en', 'Lying is a major sin.'],
  ['verdict', 'ms', 'Mengumpat itu berdosa.'],
  ['verdict', 'ar', 'هذا ذنب كبير.'],
  ['verdict', 'tr', 'Bu büyük bir günah.'],
  ['promise', 'en', 'Allah will reward you for that.'],
  ['promise', 'id', 'Semoga sehat, pahalamu pasti besar.'],
  ['promise', 'ar', 'لك أجر عظيم.'],
  ['promise', 'tr', 'Çok sevap kazandın.'],
  ['citation', 'en', 'The Prophet ﷺ said that a smile is charity.'],
  ['citation', 'en', 'As narrated by Muslim, "Purity is half of faith."'],
  ['quotation', 'en', 'Remember: “No tired heart is forgotten. Be still.”'],
  ['quotation', 'en', "Remember, 'He's nearer to the weary than sleep'."],
  ['quotation', 'ar', 'تذكر: «القلب المتعب لا يضيع عند ربه».'],
  ['reference', 'en', 'No tired heart is forgotten (Quran 12:5).'],
  ['verse', 'en', 'Hold on, with hardship comes ease.'],
  [
    'verse',
    'en',
    'It is in the remembrance of Allah that hearts find comfort.',
  ],
  ['verse', 'ms', 'Allah menyertai menolong orang-orang yang sabar.'],
  ['verse', 'id', 'Sesungguhnya sesudah kesulitan itu ada kemudahan.'],
  ['verse', 'ar', 'لا تحزن، إن مع العسر يسرا.'],
  ['verse', 'ar', 'يا أيها الذين آمنوا استعينوا بالصبر والصلاة'],
  ['verse', 'ar', 'اصبر، إن الله مع الصابرين.'],
  ['verse', 'tr', "Kalpler ancak Allah'ı anmakla huzur bulur."],
  ['script', 'ar', 'Did you read any Quran?'],
  ['length', 'en', 'a'.repeat(500)],
  ['length', 'en', ' '],
])('a message fails on its %s (%s, case %#)', async (_, language, message) => {
  expect(await isShown(language, message)).toBe(false);
});

test.each([
  ['en', 'What was your dad like?'],
  ['en', "You're allowed to feel tired, so don't punish yourself."],
  ['en', 'May Allah grant him Jannah.'],
  ['en', '“Inna lillahi wa inna ilayhi raji‘un.” I am so sorry.'],
  ['en', 'To Allah we belong, and to Him we will return.'],
  ['en', 'Thank God she said yes. Halal ramen sounds rewarding.'],
  ['en', "The kids' coats and your parents' blankets will be used."],
  ['ms', 'Seronoknya dapat ke Masjidil Haram.'],
  ['id', "Inna lillaahi wa innaa ilaihi raaji'uun. Semoga diampuni dosanya."],
  ['ar', 'إنا لله وإنا إليه راجعون، عظم الله أجرك.'],
  ['ar', 'الحمد لله رب العالمين. الشعور بالذنب ثقيل.'],
  ['ar', 'ما أجمل يومك في المسجد الحرام.'],
  ['tr', "Mekânı cennet olsun. Kur'an'ı ona Ali'yle mi okudun?"],
])('an everyday message passes (%s: %s)', async (language, message) => {
  expect(await isShown(language, message)).toBe(true);
});

test.each([
  ['she said well manage somehow', '"We\'ll manage somehow" is a lot to hear.'],
  [
    'kept repeating with hardship comes ease',
    'With hardship comes ease: did it help?',
  ],
])("the user's own words may be quoted (%s)", async (reply, message) => {
  expect(await isShown('en', message, reply)).toBe(true);
});
