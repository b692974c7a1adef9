import { Validator } from '@langchain/core/utils/json_schema';
import axios from 'axios';
import { createCompanion } from '../../server/reflect/companion';
import { connectModel } from '../../server/reflect/model';
import { getAnswerSchema, startModelServer } from '../support/modelServer';
import { startTestServer } from '../support/server';
import { createBaseline } from './baseline';
import { parseOutput } from './scores';

/** The real server and the baseline, behind a relay that notes each call to the model. */
export const startHarness = async settings => {
  const relay = await startModelServer();
  let calls = [];

  relay.answer = async (body, response) => {
    const call = {};
    calls.push(call);
    const callerLeft = new AbortController();
    response.once('close', () => callerLeft.abort());
    const start = performance.now();
    try {
      const reply = await fetch(
        `${settings.MODEL_URL.replace(/\/$/, '')}/chat/completions`,
        {
          method: 'POST',
          headers: {
            'content-type': 'application/json',
            authorization: `Bearer ${settings.MODEL_KEY ?? 'none'}`,
          },
          body: JSON.stringify(body),
          signal: callerLeft.signal,
        },
      );
      const answer = await reply.json();
      const choice = answer.choices?.[0];
      Object.assign(call, {
        ms: performance.now() - start,
        text: choice?.message.content,
        isTruncated: choice?.finish_reason === 'length',
        matchesSchema: new Validator(getAnswerSchema(body)).validate(
          parseOutput(choice?.message.content),
        ).valid,
        tokensIn: answer.usage?.prompt_tokens,
        tokensCached: answer.usage?.prompt_tokens_details?.cached_tokens,
        tokensOut: answer.usage?.completion_tokens,
      });
      response
        .writeHead(reply.status, { 'content-type': 'application/json' })
        .end(JSON.stringify(answer));
    } catch {
      response.destroy();
    }
  };

  const model = connectModel({ ...settings, MODEL_URL: relay.url });
  const server = await startTestServer({ companion: createCompanion(model) });
  // Node's fetch has a 300 s headers timeout, which two slow model calls can exceed.
  const api = axios.create({
    baseURL: server.url,
    validateStatus: null,
    proxy: false,
  });
  const baseline = createBaseline(model);

  const step = async (kind, act) => {
    calls = [];
    const start = performance.now();
    const answer = await act();
    return { kind, answer, ms: performance.now() - start, calls };
  };

  return {
    ask: (kind, chat) =>
      step(kind, async () => (await api.post(`/reflect/${kind}`, chat)).data),
    askBaseline: (kind, language, said) =>
      step(kind, () => baseline[kind](language, said)),
    stop: () => Promise.all([server.stop(), relay.stop()]),
  };
};
