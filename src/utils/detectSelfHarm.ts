import { scanForSelfHarm } from '@muhasabah/core';
import { createYielder } from './steps';

/** `mentionsSelfHarm`, spread over tasks: the first call compiles the patterns, which is slow on Hermes. */
export const detectSelfHarm = async (text: string): Promise<boolean> => {
  const scan = scanForSelfHarm(text);
  const yieldIfDue = createYielder();
  let step = scan.next();
  while (!step.done) {
    await yieldIfDue();
    step = scan.next();
  }
  return step.value;
};
