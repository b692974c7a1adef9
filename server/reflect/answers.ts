import * as v from 'valibot';

// Some chat templates put the opening tag in the prompt, and a truncated block has no closing tag.
const THINK_BLOCK = /^(?![{`])[^]*?<\/think>|^<think>[^]*/;

/** `output` from the opening brace of its answer, past any think block or code fence. */
const skipPreamble = (output: string) =>
  output
    .trim()
    .replace(THINK_BLOCK, '')
    .replace(/^[^{]*/, '');

/** The answer in a model's `output`, or undefined when it is not JSON that matches `schema`. */
export const parseAnswer = <Answer>(
  output: string,
  schema: v.GenericSchema<unknown, Answer>,
): Answer | undefined => {
  const text = skipPreamble(output);
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), schema),
    text.slice(0, text.lastIndexOf('}') + 1),
  );
  return result.success ? result.output : undefined;
};

const flaggedAnswerSchema = v.object({ selfHarm: v.literal(true) });

/** Also true for an `output` that opens with the flag and is then truncated. */
export const hasSelfHarmFlag = (output: string): boolean =>
  /^{\s*"selfHarm"\s*:\s*true/.test(skipPreamble(output)) ||
  parseAnswer(output, flaggedAnswerSchema) !== undefined;

/** Accepts the plain `{message, done}` too. `topic` is not yet checked against those offered. */
export const turnAnswerSchema = v.pipe(
  v.object({
    topic: v.nullish(v.pipe(v.string(), v.trim(), v.toLowerCase())),
    message: v.nullish(v.string(), ''),
    done: v.optional(v.boolean()),
  }),
  v.transform(({ topic, message, done }) => ({
    topic: topic ?? (done ? 'end' : undefined),
    message,
  })),
  v.check(({ topic, message }) => Boolean(topic || message.trim())),
);
export type TurnAnswer = v.InferOutput<typeof turnAnswerSchema>;
