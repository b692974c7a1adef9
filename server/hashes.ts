import { createHash, createHmac } from 'node:crypto';

export const sha256 = (text: string): string =>
  createHash('sha256').update(text).digest('hex');

/** For values few enough to be guessed from a plain hash: codes and addresses. */
export const keyedHash = (secret: string, text: string): string =>
  createHmac('sha256', secret).update(text).digest('base64url');
