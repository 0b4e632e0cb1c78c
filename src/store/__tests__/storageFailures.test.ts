import { MemoryStorage } from "@test/MemoryStorage";
import { openStore } from "@test/storeFixture";

const SETTINGS_KEY = "fretwren/settings";
const SESSIONS_KEY = "fretwren/sessions";

async function createStorageWithHistory(sessionCount) {
  const store = await openStore();
  store.preferences.updateSettings({ a4Hz: 432 });
  await store.playSessions(sessionCount, {}, 2);
  return store.storage;
}

function listBackups(storage) {
  return [...storage.values].filter(([key]) => key.includes("/backup-")).map(([, value]) => value);
}

describe.each([
  ["malformed JSON", "{"],
  ["a value that fails the schema", '{"version":1,"data":{"a4Hz":9000}}'],
  ["a value without a version", "[]"],
])("settings with %s", (_name, text) => {
  let store;

  beforeEach(async () => {
    const storage = await createStorageWithHistory(2);
    storage.values.set(SETTINGS_KEY, text);
    store = await openStore(storage);
  });

  test("fall back to the defaults and are reported", () => {
    expect(store.preferences.state.getState().settings.a4Hz).toBe(440);
    expect(store.getStatus().hasInvalidValue).toBe(true);
  });

  test("leave the sessions intact", () => {
    expect(store.getSummary().sessionCount).toBe(2);
  });

  test("are copied before they are replaced", async () => {
    await store.repository.flush();
    expect(listBackups(store.storage)).toEqual([text]);
  });
});

test("an invalid value is not replaced while its copy cannot be written", async () => {
  const storage = new MemoryStorage([[SETTINGS_KEY, "{"]]);
  const setValue = storage.set.bind(storage);
  storage.set = (key, value) =>
    key.includes("/backup-") ? Promise.reject(new Error("full")) : setValue(key, value);
  const store = await openStore(storage);
  store.preferences.updateSettings({ haptics: false });
  await store.repository.flush();
  expect(storage.values.get(SETTINGS_KEY)).toBe("{");
});

test("a malformed session log is rebuilt from its archives", async () => {
  const storage = await createStorageWithHistory(103);
  storage.values.set(SESSIONS_KEY, "{");
  expect((await openStore(storage)).getSummary().sessionCount).toBe(100);
});

test("a value from a newer format is never overwritten", async () => {
  const text = '{"version":2,"data":{}}';
  const store = await openStore(new MemoryStorage([[SETTINGS_KEY, text]]));
  store.preferences.updateSettings({ haptics: false });
  await store.repository.flush();
  expect(store.storage.values.get(SETTINGS_KEY)).toBe(text);
});

describe("a collection whose read fails", () => {
  let store;

  beforeEach(async () => {
    const storage = await createStorageWithHistory(2);
    storage.failingReadKeys.add(SESSIONS_KEY);
    store = await openStore(storage);
    await store.playSessions(1);
  });

  test("is reported as locked", () => {
    expect(store.getStatus().lockedCollections).toEqual(["sessions"]);
  });

  test("opens whole at the next launch", async () => {
    expect((await store.reopen()).getSummary()).toMatchObject({
      sessionCount: 2,
      answeredCount: 4,
    });
  });

  test("is replaced once the player consents", async () => {
    store.repository.unlockAll();
    expect((await store.reopen()).getSummary()).toMatchObject({
      sessionCount: 1,
      answeredCount: 10,
    });
  });
});

test("the app starts from defaults when every read fails", async () => {
  const storage = new MemoryStorage();
  storage.get = () => Promise.reject(new Error("unreadable"));
  expect((await openStore(storage)).preferences.state.getState().settings.activeTuningId).toBe(
    "standard-6",
  );
});

describe("failed writes", () => {
  let store;

  beforeEach(async () => {
    store = await openStore();
    store.storage.remainingWriteCount = 0;
    await store.playSessions(2);
  });

  test("are reported", () => {
    expect(store.getStatus().hasWriteFailure).toBe(true);
  });

  test("leave archived questions readable from memory", async () => {
    const [first] = store.history.state.getState().sessionLog.sessions;
    expect(await store.history.readQuestions(first.id)).toHaveLength(10);
  });

  test("are retried on the next change", async () => {
    store.storage.remainingWriteCount = Infinity;
    store.preferences.updateSettings({ haptics: false });
    await new Promise(setImmediate);
    expect((await openStore(store.storage)).getSummary().sessionCount).toBe(2);
  });
});

test("consent replaces a value from a newer format even if nothing changed", async () => {
  const store = await openStore(new MemoryStorage([[SETTINGS_KEY, '{"version":2,"data":{}}']]));
  store.repository.unlockAll();
  expect((await store.reopen()).getStatus().lockedCollections).toEqual([]);
});

test("an unreadable stats page does not take the later pages with it", async () => {
  const first = await openStore();
  first.preferences.activateStringCount(8);
  await first.playSessions(1, { mode: "noteToFrets", questionCount: 20, fretTo: 24 });
  await first.playSessions(1);
  first.storage.failingReadKeys.add("fretwren/positionStats");
  expect((await openStore(first.storage)).getAttemptCount()).toBe(10);
});

test("an interrupted session keeps its answers when its questions are unreadable for one launch", async () => {
  const first = await openStore();
  // The session, then a question, a stats page and a mastery page for each of five answers.
  first.storage.remainingWriteCount = 16;
  await first.playSessions(1);
  const storage = new MemoryStorage(first.storage.values);
  storage.failingReadKeys.add("fretwren/questions");
  expect((await (await openStore(storage)).reopen()).getSummary().answeredCount).toBe(5);
});
