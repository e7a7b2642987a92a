import { createWatchFixture, flushPromises, WATCH_ENTRY } from '../../../test/native/watchFixture';

const NEWER_VERSION_JSON = JSON.stringify({ version: 2, id: 'newer', ketones: 0.4 });

let phone;

beforeEach(() => {
  phone = createWatchFixture();
});

async function logAndDrain(entry = WATCH_ENTRY) {
  phone.watch.log(entry);
  await phone.inbox.drainMessages();
}

async function redeliverAndDrain() {
  phone.watch.redeliverMessages();
  await phone.inbox.drainMessages();
}

describe('delivery', () => {
  test('stores a reading logged out of range once the watch reconnects', async () => {
    await phone.launchApp();
    phone.watch.setReachable(false);
    await logAndDrain();
    expect(phone.getTimeline()).toEqual([]);

    phone.watch.setReachable(true);
    await flushPromises();
    expect(phone.getTimeline()).toMatchObject([{ ...WATCH_ENTRY, source: 'watch' }]);
  });

  test('stores at launch a reading that arrived while the app was closed', async () => {
    phone.watch.log(WATCH_ENTRY);
    await phone.launchApp();
    expect(phone.getTimeline()).toMatchObject([WATCH_ENTRY]);
  });

  test('empties the inbox and the outbox once the reading is stored', async () => {
    await logAndDrain();
    expect(await phone.watch.listMessages()).toEqual([]);
    expect(phone.getOutbox()).toEqual([]);
  });

  test('acknowledges a backlog larger than one context over repeated transfers', async () => {
    phone.watch.setReachable(false);
    for (let index = 0; index < 700; index++) phone.watch.log({ ...WATCH_ENTRY, id: `${index}` });
    for (const expectedOutboxSize of [200, 0]) {
      phone.watch.setReachable(true);
      await phone.inbox.drainMessages();
      expect(phone.getOutbox()).toHaveLength(expectedOutboxSize);
    }
    expect(phone.getTimeline()).toHaveLength(700);
  });

  test('ignores arrivals after it is stopped', async () => {
    const stopInbox = await phone.launchApp();
    stopInbox();
    phone.watch.log(WATCH_ENTRY);
    await phone.enterForeground();
    expect(phone.getTimeline()).toEqual([]);
  });

  test('writes nothing without a watch link', async () => {
    phone = createWatchFixture({ watch: null });
    await phone.launchApp();
    await phone.inbox.drainMessages();
    await phone.inbox.clearWatchData();
    expect(phone.storage.values.size).toBe(0);
  });
});

describe('failures', () => {
  test.each(['{"id":', NEWER_VERSION_JSON])('holds %s and stores the next one', async (json) => {
    phone.watch.deliverMessage(json);
    await logAndDrain();
    expect(phone.getTimeline()).toMatchObject([WATCH_ENTRY]);
    expect(await phone.watch.listMessages()).toMatchObject([{ json }]);
    expect(phone.getContext().acknowledgedIds).toEqual([WATCH_ENTRY.id]);
  });

  test('does not acknowledge a reading that could not be stored', async () => {
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await logAndDrain();
    expect(phone.getOutbox()).toEqual([WATCH_ENTRY]);
  });

  test('retries a failed write on foreground', async () => {
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    phone.watch.log(WATCH_ENTRY);
    await phone.launchApp();
    expect(phone.getTimeline()).toEqual([]);

    await phone.enterForeground();
    expect(phone.getTimeline()).toMatchObject([WATCH_ENTRY]);
  });
});

describe('redelivery', () => {
  beforeEach(() => logAndDrain());

  test('does not duplicate the reading', async () => {
    await redeliverAndDrain();
    expect(phone.getTimeline()).toMatchObject([WATCH_ENTRY]);
  });

  test('does not undo an edit', async () => {
    await phone.commands.editReading(phone.getTimeline()[0], { valueMgdl: 103 });
    await redeliverAndDrain();
    expect(phone.getTimeline()).toMatchObject([{ valueMgdl: 103 }]);
  });

  test('does not undo a move to a month that is not loaded yet', async () => {
    const takenAt = '2020-03-01T08:00:00.000Z';
    await phone.commands.editReading(phone.getTimeline()[0], { takenAt });
    phone = createWatchFixture({ storage: phone.storage, watch: phone.watch });
    await redeliverAndDrain();
    expect(phone.getTimeline()).toMatchObject([{ takenAt }]);
  });

  test('does not restore a deleted reading', async () => {
    await phone.commands.deleteReading(WATCH_ENTRY.id);
    await redeliverAndDrain();
    expect(phone.getTimeline()).toEqual([]);
  });

  test('does not restore a purged reading', async () => {
    await phone.commands.purgeAllRecords();
    await redeliverAndDrain();
    expect(phone.getTimeline()).toEqual([]);
  });
});

describe('clearWatchData', () => {
  test('removes held messages', async () => {
    phone.watch.deliverMessage('{"id":');
    phone.watch.deliverMessage(NEWER_VERSION_JSON);
    await phone.inbox.clearWatchData();
    expect(await phone.watch.listMessages()).toEqual([]);
  });

  test('acknowledges a discarded message, so that the watch drops its copy', async () => {
    phone.watch.deliverMessage(NEWER_VERSION_JSON);
    await phone.inbox.clearWatchData();
    expect(phone.getContext().acknowledgedIds).toEqual(['newer']);
  });

  test('does not store a discarded message that is delivered again', async () => {
    phone.watch.log(WATCH_ENTRY);
    await phone.inbox.clearWatchData();
    await redeliverAndDrain();
    expect(phone.getTimeline()).toEqual([]);
  });

  test('removes the purged value from the context', async () => {
    await logAndDrain();
    await phone.commands.purgeAllRecords();
    await phone.inbox.clearWatchData();
    expect(phone.getContext()).toMatchObject({ lastReading: null, initialValue: 100 });
  });
});
