import { createStorageAdapters } from '../support/memoryStorage';

export const FAULTS = [
  { name: 'an error before the call takes effect', takesEffect: false, killsApp: false },
  { name: 'an error after the call takes effect', takesEffect: true, killsApp: false },
  { name: 'a kill before the call takes effect', takesEffect: false, killsApp: true },
  { name: 'a kill after the call takes effect', takesEffect: true, killsApp: true },
];

/** Injects `fault` into call number `faultIndex`, counted across both copies. */
export class FaultyStorage {
  disk = createStorageAdapters();
  callCount = 0;
  process = { isKilled: true };

  constructor(fault, faultIndex) {
    this.fault = fault;
    this.faultIndex = faultIndex;
  }

  /** Every later call of the running process fails, including its background writes. */
  killProcess() {
    this.process.isKilled = true;
  }

  /** Returns the storage adapters of a new process. */
  startProcess() {
    this.killProcess();
    this.process = { isKilled: false };
    return {
      storage: this.wrapStorage(this.disk.storage, this.process),
      replicaStorage: this.wrapStorage(this.disk.replicaStorage, this.process),
    };
  }

  wrapStorage(storage, process) {
    const wrapMethod =
      (method) =>
      async (...args) => {
        if (process.isKilled) throw new Error('Process is killed');
        if (this.callCount++ !== this.faultIndex) return method(...args);
        process.isKilled = this.fault.killsApp;
        if (this.fault.takesEffect) await method(...args);
        throw new Error('Injected fault');
      };
    const names = ['getAllKeys', 'getItem', 'setItem', 'removeItem'];
    return Object.fromEntries(names.map((name) => [name, wrapMethod(storage[name])]));
  }
}
