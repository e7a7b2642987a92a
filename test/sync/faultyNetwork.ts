import { interceptRequests } from '../../src/services/sync/files/cloudDirectory';

/** Resolves once every promise chain that is not waiting for the network has run. */
function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Holds every request until the simulation delivers it, so that the seed fixes the order. */
export class FaultyNetwork {
  faultRate = 0.06;
  requests = [];

  constructor(directory, random) {
    this.directory = directory;
    this.random = random;
  }

  createConnection(isConnected) {
    return interceptRequests(this.directory, (send) => {
      if (!isConnected()) return Promise.reject(new Error('Device is not connected'));
      return new Promise((resolve, reject) => this.requests.push({ send, resolve, reject }));
    });
  }

  async deliverRequests(maxCount = Infinity) {
    await flushMicrotasks();
    for (let count = 0; count < maxCount && this.requests.length > 0; count += 1) {
      const [request] = this.requests.splice(this.random.getInteger(this.requests.length), 1);
      if (this.random.getFraction() < this.faultRate) this.failRequest(request);
      else request.send().then(request.resolve, request.reject);
      await flushMicrotasks();
    }
  }

  failRequest(request) {
    const fault = this.random.pickItem(['lostRequest', 'lostResponse', 'lateRequest']);
    request.reject(new Error(fault));
    if (fault === 'lostResponse') request.send().catch(() => undefined);
    if (fault === 'lateRequest') this.requests.push(request);
  }
}
