import { createHash } from 'node:crypto';

export function createSeededRandom(seed) {
  let callCount = 0;
  const getFraction = () =>
    createHash('sha256').update(`${seed}:${callCount++}`).digest().readUInt32BE() / 2 ** 32;
  const getInteger = (exclusiveMax) => Math.floor(getFraction() * exclusiveMax);
  return { getFraction, getInteger, pickItem: (items) => items[getInteger(items.length)] };
}
