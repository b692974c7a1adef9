import { getChipChoices } from './chipChoices';

const getAnswers = topic =>
  getChipChoices([
    { role: 'ai', text: 'How was your day?' },
    { role: 'user', text: 'Long.' },
    { role: 'ai', text: 'A question?', topic },
  ]).answers;

test.each([
  ['quran', ['yes', 'notToday', 'ratherNotSay']],
  ['salah', ['allFive', 'notToday', 'ratherNotSay']],
  ['listen', ['ratherNotSay']],
  ['referral', ['ratherNotSay']],
  [undefined, ['ratherNotSay']],
])('the topic %s offers %j', (topic, expected) => {
  expect(getAnswers(topic)).toEqual(expected);
});
