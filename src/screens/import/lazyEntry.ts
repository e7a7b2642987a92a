// Load this module only with `import()`. There is one such entry, because Metro moves whatever
// two lazy chunks share into a chunk that loads at start-up.
export { saveCopy } from './saveCopy';
export { ImportFlow } from './ImportFlow';
