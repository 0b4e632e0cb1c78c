import { listPositions } from "@/lib/music/positions";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";
import { createDefaultSetup } from "@/lib/quiz/setup";
import { openStore } from "@test/storeFixture";

import { listArchiveIndexes } from "../history/sessionLog";
import { QuizRun } from "../quizRun";

const MAX_VALUE_BYTES = 256 * 1024;

function getMaxValueBytes(storage) {
  return Math.max(...[...storage.values.values()].map((value) => Buffer.byteLength(value)));
}

test("the history is the same after a restart", async () => {
  const store = await openStore();
  await store.playSessions(3);
  expect((await store.reopen()).history.state.getState()).toEqual(store.history.state.getState());
});

test("totals include archived sessions", async () => {
  const store = await openStore();
  await store.playSessions(120);
  expect((await store.reopen()).getSummary()).toMatchObject({
    sessionCount: 120,
    answeredCount: 1200,
  });
});

test("the questions of the first archived session stay readable", async () => {
  const store = await openStore();
  await store.playSessions(60);
  const { history } = await store.reopen();
  const [first] = await history.readSessionArchive(0);
  expect(await history.readQuestions(first.id)).toHaveLength(10);
});

test("the trend holds the last 30 completed sessions and no abandoned one", async () => {
  const store = await openStore();
  await store.playSessions(45);
  await store.playSessions(10, { questionCount: 20 }, 3);
  expect(store.getSummary().recentScores.map((score) => score.questionCount)).toEqual(
    Array(30).fill(10),
  );
});

test("only archives with a matching session are listed for a filter", async () => {
  const store = await openStore();
  await store.playSessions(1, { mode: "noteToFrets" });
  await store.playSessions(110, {}, 1);
  const { sessionLog } = store.history.state.getState();
  expect(listArchiveIndexes(sessionLog, { stringCount: 6, mode: "noteToFrets" })).toEqual([0]);
});

test("a session keeps its tuning after the tuning is deleted", async () => {
  const store = await openStore();
  const tuning = store.preferences.createTuning({
    name: "DADGAD",
    openNotes: [62, 57, 55, 50, 45, 38],
  });
  store.preferences.activateTuning(tuning);
  await store.playSessions(1);
  store.preferences.deleteTuning(tuning.id);
  expect((await store.reopen()).history.state.getState().sessionLog.sessions).toMatchObject([
    { tuningName: "DADGAD", openNotes: [62, 57, 55, 50, 45, 38] },
  ]);
});

test("sessions keep distinct questions when the clock moves back", async () => {
  const store = await openStore();
  await store.playSessions(1, {}, 0);
  await store.playSessions(1, {}, 2);
  store.clock.advance(-60_000);
  await store.playSessions(2, {}, 3);
  const { sessions } = store.history.state.getState().sessionLog;
  const questions = await Promise.all(sessions.map(({ id }) => store.history.readQuestions(id)));
  expect(questions.map((list) => list.length)).toEqual([0, 2, 3, 3]);
});

test("the largest possible session stays under 256 KB per value", async () => {
  const { history, repository, storage, clock } = await openStore();
  const setup = { ...createDefaultSetup(8), mode: "noteToFrets", questionCount: 30, fretTo: 24 };
  const run = new QuizRun(
    history.startSession({ tuning: STANDARD_TUNINGS[8], setup, lessonId: null }),
    { history, clock, random: () => 0 },
  );
  for (let index = 0; index < 30; index++) {
    run.submitAnswer(listPositions(setup));
    clock.advance(1000);
    run.advance(() => {});
  }
  await repository.flush();
  expect(getMaxValueBytes(storage)).toBeLessThan(MAX_VALUE_BYTES);
});

test("stats for many tunings stay under 256 KB per value", async () => {
  const store = await openStore();
  for (let midi = 30; midi < 50; midi++) {
    store.preferences.activateTuning(
      store.preferences.createTuning({ name: `Unison ${midi}`, openNotes: Array(8).fill(midi) }),
    );
    await store.playSessions(1, { mode: "noteToFrets", fretTo: 24 });
  }
  expect(getMaxValueBytes(store.storage)).toBeLessThan(MAX_VALUE_BYTES);
});

test("resetting progress leaves only tunings and settings", async () => {
  const store = await openStore();
  store.preferences.activateTuning(
    store.preferences.createTuning({ name: "Open G", openNotes: [62, 59, 55, 50, 43, 38] }),
  );
  await store.playSessions(55, {}, 2);
  store.history.resetProgress();
  await store.repository.flush();
  expect([...store.storage.values.keys()].sort()).toEqual([
    "fretwren/settings",
    "fretwren/tunings",
  ]);
});
