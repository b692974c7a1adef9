import type { FastifyInstance } from 'fastify';
import { loadEnvFile, type ServerSettings, StartError } from './settings';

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

/** Runs `start`, which resolves to the way to stop, and stops on the first signal. */
export const runUntilSignal = async (
  start: () => Promise<() => PromiseLike<unknown>>,
): Promise<void> => {
  try {
    loadEnvFile();
    const stop = await start();
    await new Promise(resolve => {
      process.once('SIGINT', resolve).once('SIGTERM', resolve);
    });
    await stop();
    process.exit(0);
  } catch (error) {
    exitWithError(error);
  }
};
