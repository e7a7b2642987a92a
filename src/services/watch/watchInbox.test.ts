import { createWatchFixture, flushPromises, WATCH_ENTRY } from '../../../test/native/watchFixture';
import { buildReading } from '../../../test/support/buildReading';
import { breakMonth } from '../../../test/sync/testDevice';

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

  test('leaves arrivals in the link while it is suspended', async () => {
    phone.inbox.suspendDraining();
    await logAndDrain();
    expect(await phone.watch.listMessages()).toHaveLength(1);
  });

  test('writes nothing without a watch link', async () => {
    phone = createWatchFixture({ watch: null });
    await phone.launchApp();
    await phone.inbox.drainMessages();
    await phone.inbox.discardMessages([]);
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

  test('stores a reading although an old month is unreadable', async () => {
    await phone.commands.addReading(buildReading({ takenAt: '2020-03-01T08:00:00.000Z' }));
    breakMonth(phone.storage, '2020-03');
    phone = createWatchFixture({ storage: phone.storage });
    await logAndDrain();
    expect(phone.getTimeline()).toMatchObject([WATCH_ENTRY]);
  });

  test('does not acknowledge a reading that could not be stored', async () => {
    jest.spyOn(phone.storage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
    await logAndDrain();
    expect(phone.getOutbox()).toEqual([WATCH_ENTRY]);
  });

  test('refuses no message when the link cannot be listed', async () => {
    jest.spyOn(phone.watch, 'listMessages').mockRejectedValueOnce(new Error('Link failure'));
    expect(await phone.inbox.importMessages()).toEqual([]);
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
    await phone.commands.purgeRecords([WATCH_ENTRY.id]);
    await redeliverAndDrain();
    expect(phone.getTimeline()).toEqual([]);
  });
});

describe('discardMessages', () => {
  beforeEach(async () => {
    await phone.logbook.loadRecords();
    phone.watch.deliverMessage('{"id":');
    phone.watch.deliverMessage(NEWER_VERSION_JSON);
    const refusedKeys = await phone.inbox.importMessages();
    phone.watch.deliverMessage('later');
    await phone.inbox.discardMessages(refusedKeys);
  });

  test('removes only the given messages', async () => {
    expect(await phone.watch.listMessages()).toMatchObject([{ json: 'later' }]);
  });

  test('acknowledges a discarded message, so that the watch drops its copy', async () => {
    await phone.inbox.drainMessages();
    expect(phone.getContext().acknowledgedIds).toEqual(['newer']);
  });
});
