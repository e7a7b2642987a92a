/** Resolves once every promise chain that is not waiting for the network has run. */
function flushMicrotasks() {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Holds every request until the simulation delivers it, so that the seed fixes the order. */
export class FaultyNetwork {
  faultRate = 0.06;
  requests = [];
  /** Every download of this file is truncated. */
  brokenFileId = undefined;

  constructor(directory, otherAccountDirectory, random) {
    this.directory = directory;
    this.otherAccountDirectory = otherAccountDirectory;
    this.random = random;
  }

  createConnection(isConnected, usesOtherAccount) {
    const getDirectory = () => (usesOtherAccount() ? this.otherAccountDirectory : this.directory);
    // A request goes to the account that was signed in when it was sent.
    const enqueueRequest = (sendRequest) => {
      if (!isConnected()) return Promise.reject(new Error('Device is not connected'));
      const directory = getDirectory();
      const send = () => sendRequest(directory);
      return new Promise((resolve, reject) => this.requests.push({ send, resolve, reject }));
    };
    return {
      getAccountStatus: () => enqueueRequest(() => getDirectory().getAccountStatus()),
      listFiles: () => enqueueRequest((directory) => directory.listFiles()),
      readFile: (fileId) => enqueueRequest((directory) => this.readFile(directory, fileId)),
      createFile: (content) => enqueueRequest((directory) => directory.createFile(content)),
      removeFile: (fileId) => enqueueRequest((directory) => directory.removeFile(fileId)),
    };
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

  async deliverUntilSettled(promise) {
    let isSettled = false;
    const result = promise.finally(() => (isSettled = true));
    while (!isSettled) await this.deliverRequests(1);
    return result;
  }

  async readFile(directory, fileId) {
    const content = await directory.readFile(fileId);
    const isTruncated = fileId === this.brokenFileId || this.random.getFraction() < this.faultRate;
    return isTruncated ? content.slice(0, this.random.getInteger(content.length)) : content;
  }

  failRequest(request) {
    const fault = this.random.pickItem(['lostRequest', 'lostResponse', 'lateRequest']);
    request.reject(new Error(fault));
    if (fault === 'lostResponse') request.send().catch(() => undefined);
    if (fault === 'lateRequest') this.requests.push(request);
  }
}
