// Where Node's Buffer exists, @exodus/bytes takes Expo's TextDecoder for a complete one. Phones
// have no Buffer, so the real library is loaded without it.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  try {
    return jest.requireActual('@exodus/bytes/encoding-lite.js');
  } finally {
    globalThis.Buffer = nodeBuffer;
  }
});
