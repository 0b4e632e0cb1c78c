import { act, screen } from "@testing-library/react-native";

import { answerNotes, startQuiz, tap } from "@test/playerActions";
import { advanceTime, renderApp, setForeground } from "@test/renderApp";

async function startOnFret(fret, settings = {}) {
  const services = await renderApp({
    setup: { strings: [1], fretFrom: fret, fretTo: fret },
    settings,
  });
  await startQuiz();
  return services;
}

test("the next question follows after 1 s", async () => {
  await startOnFret(5);
  await tap("A");
  await advanceTime(900);
  expect(screen.getByText("Q 1/10")).toBeOnTheScreen();
  await advanceTime(100);
  expect(screen.getByText("Q 2/10")).toBeOnTheScreen();
});

test("a tap skips the rest of the feedback", async () => {
  await startOnFret(5);
  await tap("A");
  await advanceTime(400);
  await tap("Next");
  expect(screen.getByText("Q 2/10")).toBeOnTheScreen();
});

test("a double tap on an answer does not skip its feedback", async () => {
  await startOnFret(5);
  await tap("A");
  await advanceTime(150);
  await tap("A");
  expect(screen.getByText("Yes, that’s A")).toBeOnTheScreen();
});

test("a double tap on the feedback does not answer the next question", async () => {
  await startOnFret(5);
  await tap("A");
  await advanceTime(400);
  await tap("Next");
  await advanceTime(150);
  await tap("C");
  expect(screen.queryByText("That’s A, not C")).toBeNull();
});

test("both naming accepts the button with both spellings", async () => {
  await startOnFret(4, { noteNaming: "both" });
  await tap("G sharp or A flat");
  expect(screen.getByText("Yes, that’s G♯/A♭")).toBeOnTheScreen();
});

test("correct and wrong answers have different haptics", async () => {
  const { system } = await startOnFret(5);
  await answerNotes(1);
  await answerNotes(1, { isCorrect: false });
  expect(system.haptics.slice(-2)).toEqual(["success", "error"]);
});

describe("with a screen reader", () => {
  let system;

  beforeEach(async () => {
    ({ system } = await startOnFret(4));
    act(() => system.status.setState({ isScreenReaderEnabled: true }));
    await tap("C");
  });

  test("the question and the feedback are announced", () => {
    expect(system.announcements).toEqual([
      "String 1, fret 4, which note?",
      "That’s G sharp, not C",
    ]);
  });

  test("the feedback waits for the player", async () => {
    await advanceTime(3000);
    expect(screen.getByText("Q 1/10")).toBeOnTheScreen();
  });
});

test("the question is hidden after the app was in the background", async () => {
  const { system } = await startOnFret(5);
  await setForeground(system, false);
  await setForeground(system, true);
  expect(screen.queryByText("String 1, fret 5")).toBeNull();
});

test("the question is hidden behind the quit confirmation", async () => {
  await startOnFret(5);
  await tap("Quit quiz");
  expect(screen.queryByText("String 1, fret 5")).toBeNull();
});

test("time in the background and in the quit confirmation is not counted", async () => {
  const { system } = await startOnFret(5);
  await setForeground(system, false);
  await advanceTime(3000);
  await setForeground(system, true);
  await tap("Resume");
  await tap("Quit quiz");
  await advanceTime(3000);
  await tap("Keep going");
  await answerNotes(10);
  expect(screen.getByLabelText("Average time: 0.5 s")).toBeOnTheScreen();
});
