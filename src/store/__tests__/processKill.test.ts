import { sumBy } from "@/lib/arrays";
import { getMasteryKey, updateMastery } from "@/lib/learning/mastery";
import { listPositionAttempts } from "@/lib/quiz/grading";
import { FakeClock } from "@test/FakeClock";
import { MemoryStorage } from "@test/MemoryStorage";
import { openStore } from "@test/storeFixture";

import { createMasteryMap } from "../history/history";

const WRITE_LIMIT = 10_000;
const LATER_EPOCH_MS = Date.UTC(2028, 0, 1);

/** Runs `action` once per write that it makes, failing from that write on, and relaunches. */
async function listRelaunches(initialValues, action) {
  async function runUntilWrite(writeCount) {
    const store = await openStore(new MemoryStorage(initialValues), new FakeClock(LATER_EPOCH_MS));
    store.storage.remainingWriteCount = writeCount;
    await action(store);
    await store.repository.flush();
    return store;
  }
  const totalCount = WRITE_LIMIT - (await runUntilWrite(WRITE_LIMIT)).storage.remainingWriteCount;
  const relaunches = [];
  for (let writeCount = 0; writeCount <= totalCount; writeCount++) {
    relaunches.push(await (await runUntilWrite(writeCount)).reopen());
  }
  return relaunches;
}

async function readAllSessions({ history }) {
  const { archiveCount, sessions } = history.state.getState().sessionLog;
  const archived = archiveCount > 0 ? await history.readSessionArchive(0) : [];
  return Promise.all(
    [...archived, ...sessions].map(async (session) => ({
      session,
      questions: await history.readQuestions(session.id),
    })),
  );
}

async function listAttempts(store) {
  return (await readAllSessions(store)).flatMap(({ session, questions }) =>
    questions.flatMap((question) =>
      listPositionAttempts(question, session).map((attempt) => ({ attempt, question })),
    ),
  );
}

describe("a kill between any two writes, across an archive and a page rollover", () => {
  let relaunches;

  beforeAll(async () => {
    const store = await openStore();
    store.preferences.activateStringCount(8);
    await store.playSessions(49, { fretTo: 24 }, 3);
    relaunches = await listRelaunches(store.storage.values, async (next) => {
      await next.playSessions(1, { mode: "noteToFrets", fretTo: 24 });
      await next.playSessions(1, { fretTo: 24 }, 4);
    });
  });

  test("keeps the answers in order, one write at a time", () => {
    const counts = [...new Set(relaunches.map((store) => store.getSummary().answeredCount))];
    expect(counts).toEqual(Array.from({ length: 15 }, (_, index) => 147 + index));
  });

  test("counts each stored answer exactly once in the position stats", async () => {
    for (const store of relaunches)
      expect(store.getAttemptCount()).toBe((await listAttempts(store)).length);
  });

  test("applies each stored answer exactly once to mastery", async () => {
    for (const store of relaunches) {
      const expected = new Map();
      for (const { attempt, question } of await listAttempts(store)) {
        const key = getMasteryKey(attempt);
        expected.set(
          key,
          updateMastery(expected.get(key), attempt, Date.parse(question.answeredAt)),
        );
      }
      expect(createMasteryMap(store.history.state.getState().mastery)).toEqual(expected);
    }
  });

  test("leaves session totals that match the stored questions", async () => {
    for (const store of relaunches) {
      const questionCount = sumBy(
        await readAllSessions(store),
        ({ questions }) => questions.length,
      );
      expect(store.getSummary().answeredCount).toBe(questionCount);
    }
  });

  test("leaves no session in progress", () => {
    const sessions = relaunches.flatMap(
      (store) => store.history.state.getState().sessionLog.sessions,
    );
    expect(new Set(sessions.map(({ status }) => status))).toEqual(
      new Set(["completed", "abandoned"]),
    );
  });
});

test("a kill during a progress reset leaves all of the history or none", async () => {
  const store = await openStore();
  await store.playSessions(3);
  const relaunches = await listRelaunches(store.storage.values, ({ history }) =>
    history.resetProgress(),
  );
  const outcomes = relaunches.map(
    (next) => `${next.getSummary().sessionCount} sessions, ${next.getAttemptCount()} attempts`,
  );
  expect([...new Set(outcomes)]).toEqual(["3 sessions, 30 attempts", "0 sessions, 0 attempts"]);
});
