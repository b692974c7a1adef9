import { ChatOpenAICompletions } from '@langchain/openai';
import { HttpError, traceOf } from '../http/errors';
import type { ModelSettings } from '../settings';
import { createQueue } from './queue';

export interface Prompt {
  messages: { role: 'system' | 'user' | 'assistant'; content: string }[];
  answerSchema: Record<string, unknown>;
  maxTokens: number;
  temperature: number;
}

/** Makes exactly one request and gives the model's JSON unchecked, or '' when it is not JSON. */
export type Model = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

// With these set, LangChain prints chats or sends them to a hosted tracer, whatever its options say.
const forgetTracingVariables = () => {
  for (const name of Object.keys(process.env)) {
    if (/^LANG(SMITH|CHAIN)_|^OPENAI_/.test(name)) {
      delete process.env[name];
    }
  }
};

// The client parses the answer itself, and throws when it is not JSON or was cut off.
const isBrokenAnswer = (error: unknown) =>
  ['SyntaxError', 'LengthFinishReasonError'].includes(traceOf(error).type);

export const connectModel = (settings: ModelSettings): Model => {
  forgetTracingVariables();
  const enqueue = createQueue(settings.MODEL_CONCURRENCY);

  const request: Model = async (
    { messages, answerSchema, maxTokens, temperature },
    signal,
  ) => {
    const chat = new ChatOpenAICompletions({
      model: settings.MODEL_NAME,
      apiKey: settings.MODEL_KEY ?? 'none',
      configuration: { baseURL: settings.MODEL_URL },
      maxRetries: 0,
      maxTokens,
      temperature,
      modelKwargs: {
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'answer', schema: answerSchema },
        },
        // Thinking can use up the whole answer. llama.cpp and vLLM read the first switch, Ollama the second.
        chat_template_kwargs: { enable_thinking: false },
        reasoning_effort: 'none',
      },
    });
    return (await chat.invoke(messages, { signal })).text;
  };

  return async (prompt, callerLeft) => {
    // The client's own timeout would miss the wait in the queue, and stops once the headers arrive.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), settings.MODEL_TIMEOUT_MS);
    const signal = AbortSignal.any([callerLeft, deadline.signal]);
    try {
      return await enqueue(() => request(prompt, signal), signal);
    } catch (cause) {
      if (isBrokenAnswer(cause)) {
        return '';
      }
      throw new HttpError('model_unavailable', { cause });
    } finally {
      clearTimeout(timer);
    }
  };
};
