import closeWithGrace from 'close-with-grace';
import type { FastifyInstance } from 'fastify';
import { getErrorTrace } from './http/errors';
import {
  loadEnvFile,
  processSettingsSchema,
  readSettings,
  type ServerSettings,
  StartError,
} from './settings';

export const listen = (
  app: FastifyInstance,
  { HOST, PORT }: ServerSettings,
): Promise<string> =>
  app
    .listen({ host: HOST, port: PORT })
    .catch((error: NodeJS.ErrnoException) => {
      throw new StartError(
        `HOST, PORT: cannot listen on ${HOST}:${PORT} (${error.code}).`,
      );
    });

export const exitWithError = (error: unknown): never => {
  console.error(error instanceof StartError ? error.message : error);
  process.exit(1);
};

/** Omits `error.message`, which can quote a user's text. */
const logUncaughtError = (error: unknown) => {
  const frames = String(Object(error).stack).match(/^ +at .+/gm);
  console.error('Uncaught error:', getErrorTrace(error), frames);
};

/** `start` resolves to a stop function, which runs on a signal or an uncaught error. */
export const runUntilSignal = async (
  start: () => Promise<() => PromiseLike<unknown>>,
): Promise<void> => {
  try {
    loadEnvFile();
    const settings = readSettings(processSettingsSchema, process.env);
    const stop = await start();
    closeWithGrace(
      { delay: settings.SHUTDOWN_TIMEOUT_MS, onSecondError: logUncaughtError },
      async ({ err }) => {
        if (err) {
          logUncaughtError(err);
        }
        await stop();
      },
    );
  } catch (error) {
    exitWithError(error);
  }
};
