import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// @streamparser/json needs the global, which Hermes lacks.
if (!('TextDecoder' in globalThis)) {
  Object.assign(globalThis, { TextDecoder });
}
