import { MemoryStorage } from "@test/MemoryStorage";
import { openStore } from "@test/storeFixture";

// Values that release 1.0.0 wrote. Every later release must open them; never edit the file.
import storedValues from "./formatVersion1.json";

let store;

beforeEach(async () => {
  store = await openStore(new MemoryStorage(Object.entries(storedValues)));
});

test("every value is accepted", () => {
  expect(store.getStatus()).toMatchObject({ hasInvalidValue: false, lockedCollections: [] });
});

test("the preferences are whole", () => {
  expect(store.preferences.state.getState()).toMatchObject({
    settings: { noteNaming: "flat", a4Hz: 442 },
    tunings: [{ name: "Open G", openNotes: [62, 59, 55, 50, 43, 38] }],
    metronome: { bpm: 132, beatsPerBar: 7, clicksPerBeat: 2, accentFirst: false },
  });
});

test("every session has its questions", async () => {
  const { sessions } = store.history.state.getState().sessionLog;
  const questions = await Promise.all(sessions.map(({ id }) => store.history.readQuestions(id)));
  expect(questions.map((list) => list.length)).toEqual([20, 20, 20, 10]);
});
