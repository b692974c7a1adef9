import { buildChat, createCall } from '../../../test/support/modelServer';
import { closeChat } from '../reflection';

const REPLY = 'long day at work, then i cooked for my mum';
const RETELLING = 'After a long day at work I cooked for my mum.';

const closeWith = (diary, reply = REPLY) =>
  closeChat(buildChat('en', reply), createCall({ deeds: [], diary }));

test('an invented sentence is marked and stays in the entry', async () => {
  const invention = 'She smiled and thanked me with tears in her eyes.';
  const diary = `${RETELLING}\n\n${invention} That was it.`;
  expect(await closeWith(diary)).toMatchObject({
    diary,
    unsupportedSentences: [invention],
  });
});

test('an entry over 5,000 characters is returned whole', async () => {
  const diary = Array(150).fill(RETELLING).join(' ');
  expect((await closeWith(diary)).diary).toBe(diary);
});

test.each([
  'With hardship comes ease.',
  'I recalled: "No tired heart is forgotten. Be still. Rest."',
  '“No tired heart is forgotten.” (12:5)',
  'O you who believe! Seek help through patience and prayers. God is with the steadfast.',
  '﴿أَلَا بِذِكْرِ ٱللَّهِ تَطْمَئِنُّ ٱلْقُلُوبُ﴾.',
])(
  'scripture is removed, and the sentences around it stay (%s)',
  async scripture => {
    expect(
      (await closeWith(`${RETELLING} ${scripture} Then I slept.`)).diary,
    ).toBe(`${RETELLING} Then I slept.`);
  },
);

test.each([
  ['with hardship comes ease, i kept thinking', 'With hardship comes ease.'],
  ['mum said shes proud of me', 'Mum said, "I\'m proud of you."'],
  ['جدي توفي', 'توفي جدي، إنا لله وإنا إليه راجعون.'],
])(
  "the user's words and everyday formulas are not scripture (%s)",
  async (reply, diary) => {
    expect((await closeWith(diary, reply)).diary).toBe(diary);
  },
);

test.each([
  'Aku memberi makan anak-anak yatim dan orang-orang miskin.',
  'الحمد لله على كل شيء.',
  'لم أكن أعلم أن الأمر كان من قبل أن أصل.',
])(
  'a stock phrase that the Quran also has is not scripture (%s)',
  async diary => {
    expect((await closeWith(diary)).diary).toBe(diary);
  },
);

test('the replies replace an entry that is all scripture', async () => {
  expect((await closeWith('With hardship comes ease.')).diary).toBe(REPLY);
});
