import { scanForSelfHarm } from '@muhasabah/core';
import { yieldToEventLoop } from './steps';

const MAX_TASK_MS = 8;

/** `mentionsSelfHarm`, spread over tasks: the first call compiles the patterns, which is slow on Hermes. */
export const detectSelfHarm = async (text: string): Promise<boolean> => {
  const scan = scanForSelfHarm(text);
  let taskStart = Date.now();
  let step = scan.next();
  while (!step.done) {
    if (Date.now() - taskStart > MAX_TASK_MS) {
      await yieldToEventLoop();
      taskStart = Date.now();
    }
    step = scan.next();
  }
  return step.value;
};
