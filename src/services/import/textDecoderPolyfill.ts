import { TextDecoder } from '@exodus/bytes/encoding-lite.js';

// Expo's TextDecoder knows only UTF-8.
Object.assign(globalThis, { TextDecoder });
