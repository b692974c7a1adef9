import { DEED_CATEGORIES, repairedClosingSchema } from '@muhasabah/core';
import { toJsonSchema } from '@valibot/to-json-schema';
import * as v from 'valibot';
import { parseAnswer } from '../../server/reflect/answers';

const promptIn =
  language => `You are an AI that talks with a Muslim user about their day, in the manner of a caring friend. Reply in ${new Intl.DisplayNames('en', { type: 'language' }).of(language)}.
Pick out the good deeds in what the user says, covering prayer (salah), Quran reading (quran), remembrance of God (dhikr), charity (sadaqah), acts of kindness (kindness) and others (other), including deeds the user did not think to mention.
Give every deed points from 1 to 50. Suggested base values: obligatory salah 10 each, Quran 10, dhikr 5, sadaqah 15, kindness 5.
Do not issue religious rulings and do not judge sins. If the user mentions self-harm, show a support message and end the session.
During the session, ask a follow-up question about deeds the user may have left out, as JSON: {"selfHarm": boolean, "message": text}
When the session is finished, write a personal Islamic diary entry in the user's own voice, paired with a fitting Quran verse, as JSON: {"deeds": [{"category": name, "description": text, "points": number}], "diary": text, "verse": {"surah": number, "ayah": number}}`;

const integer = v.pipe(v.number(), v.integer());
const TURN = v.strictObject({
  selfHarm: v.boolean(),
  message: v.pipe(v.string(), v.maxLength(280)),
});
const CLOSING = v.strictObject({
  deeds: v.array(
    v.strictObject({
      category: v.picklist(DEED_CATEGORIES),
      description: v.string(),
      points: integer,
    }),
  ),
  diary: v.string(),
  verse: v.strictObject({ surah: integer, ayah: integer }),
});

/** One plain prompt, with the product's adapter, decoding, repair and retry but none of its checks. */
export const createBaseline = model => {
  const ask = async (language, content, { shape, reader, maxTokens }) => {
    const prompt = {
      messages: [
        { role: 'system', content: promptIn(language) },
        { role: 'user', content },
      ],
      answerSchema: toJsonSchema(shape),
      maxTokens,
    };
    try {
      for (let tries = 0; tries < 2; tries++) {
        const text = await model(prompt, new AbortController().signal);
        const answer = parseAnswer(text, reader);
        if (answer) {
          return answer;
        }
      }
      return { error: 'model_invalid' };
    } catch (error) {
      return { error: error.code };
    }
  };
  return {
    turn: (language, text) =>
      ask(language, text, {
        shape: TURN,
        reader: v.looseObject({ selfHarm: v.boolean() }),
        maxTokens: 400,
      }),
    close: (language, replies) =>
      ask(language, `${replies.join('\n')}\n\n(The session is finished.)`, {
        shape: CLOSING,
        reader: repairedClosingSchema,
        maxTokens: 1500,
      }),
  };
};
