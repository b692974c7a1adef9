import {
  ChatOpenAICompletions,
  type ChatOpenAIFields,
  OpenAIClient,
} from '@langchain/openai';
import type { JsonSchema } from '@valibot/to-json-schema';
import PQueue from 'p-queue';
import { HttpError } from '../http/errors';
import type { ModelSettings } from '../settings';

export interface Prompt {
  messages: { role: 'system' | 'user'; content: string }[];
  answerSchema: JsonSchema;
  maxTokens: number;
}

/** Makes exactly one request, and returns the model's output unparsed. */
export type Model = (prompt: Prompt, signal: AbortSignal) => Promise<string>;

/** The base class parses output that has a JSON schema, and discards it if it is fenced or truncated. */
class RawOutputChatModel extends ChatOpenAICompletions {
  constructor(fields: ChatOpenAIFields) {
    super(fields);
    const { completions } = new OpenAIClient(fields.configuration).chat;
    this.completionWithRetry = completions.create.bind(completions);
  }
}

// With these set, LangChain prints chats or sends them to a hosted tracer, whatever its options say.
const deleteTracingVariables = () => {
  for (const name of Object.keys(process.env)) {
    if (/^LANG(SMITH|CHAIN)_|^OPENAI_/.test(name)) {
      delete process.env[name];
    }
  }
};

export const connectModel = (settings: ModelSettings): Model => {
  deleteTracingVariables();
  const queue = new PQueue({ concurrency: settings.MODEL_CONCURRENCY });

  const sendRequest: Model = async (
    { messages, answerSchema, maxTokens },
    signal,
  ) => {
    const chatModel = new RawOutputChatModel({
      model: settings.MODEL_NAME,
      configuration: {
        baseURL: settings.MODEL_URL,
        apiKey: settings.MODEL_KEY ?? 'none',
        maxRetries: 0,
      },
      maxTokens,
      temperature: 0.3,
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
    return (await chatModel.invoke(messages, { signal })).text;
  };

  return async (prompt, callerSignal) => {
    // The client's timeout and the queue's both exclude the wait in the queue.
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), settings.MODEL_TIMEOUT_MS);
    const signal = AbortSignal.any([callerSignal, deadline.signal]);
    try {
      return await queue.add(() => sendRequest(prompt, signal), { signal });
    } catch (cause) {
      throw new HttpError('model_unavailable', { cause });
    } finally {
      clearTimeout(timer);
    }
  };
};
