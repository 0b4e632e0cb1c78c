import { createQuizState, reduceQuiz } from "../quizMachine";

const prompt = {
  kind: "fretToNote",
  string: 1,
  fret: 5,
  targetPitchClass: 9,
  expectedPositions: [{ string: 1, fret: 5 }],
};
const answer = { type: "answer", givenAnswer: "A", answeredAt: "2027-01-01T00:00:00.000Z" };
const advance = { type: "advance", prompt };

function applyEvents(...timedEvents) {
  return timedEvents.reduce(
    (state, [nowMs, event]) => reduceQuiz(state, event, nowMs),
    createQuizState("1", prompt, 0),
  );
}

test("paused time is not part of the response time", () => {
  const state = applyEvents(
    [1000, { type: "pause" }],
    [60_000, { type: "resume" }],
    [60_500, answer],
  );
  expect(state.questions[0].responseMs).toBe(1500);
});

test("feedback time is not part of the next response time", () => {
  expect(applyEvents([1000, answer], [5000, advance], [5700, answer]).questions[1].responseMs).toBe(
    700,
  );
});

test("a question is answered only once", () => {
  expect(applyEvents([1000, answer], [1100, answer]).questions).toHaveLength(1);
});

test("an unanswered question cannot be skipped", () => {
  expect(applyEvents([1000, advance]).index).toBe(0);
});

test("an answer is ignored while paused", () => {
  expect(applyEvents([1000, { type: "pause" }], [1100, answer]).questions).toEqual([]);
});
