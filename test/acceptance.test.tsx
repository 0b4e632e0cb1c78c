import { fireEvent, screen } from "@testing-library/react-native";

import {
  answerNotes,
  quitQuiz,
  selectSegment,
  startQuiz,
  tap,
  toggleCells,
  typeTempo,
} from "./playerActions";
import { advanceTime, renderApp } from "./renderApp";

const STRING_1_FRET_5 = { strings: [1], fretFrom: 5, fretTo: 5 };

describe("acceptance check 1: fresh install", () => {
  test("Home shows 6-string Standard", async () => {
    await renderApp();
    expect(screen.getByText("6-string Standard")).toBeOnTheScreen();
  });

  test("Progress shows the empty state", async () => {
    await renderApp();
    await tap(/^Progress/);
    expect(screen.getByText("Finish a quiz to see your progress.")).toBeOnTheScreen();
  });
});

describe("acceptance check 2: Fret to Note question", () => {
  beforeEach(async () => {
    await renderApp({ setup: STRING_1_FRET_5 });
    await startQuiz();
  });

  test("A is correct for string 1, fret 5", async () => {
    await tap("A");
    expect(screen.getByText("Yes, that’s A")).toBeOnTheScreen();
  });

  test("G♯ is wrong for string 1, fret 5, and A is shown", async () => {
    await tap("G sharp");
    expect(screen.getByText("That’s A, not G♯")).toBeOnTheScreen();
  });
});

test("acceptance check 3: a 20-question quiz ends with a score out of 20", async () => {
  await renderApp();
  await tap("New Quiz");
  await selectSegment("20");
  await tap("Start");
  await answerNotes(17);
  await answerNotes(3, { isCorrect: false });
  expect(screen.getByText("17/20")).toBeOnTheScreen();
});

describe("acceptance check 4: Note to Frets answer", () => {
  beforeEach(async () => {
    // E is the fifth of twelve pitch classes.
    await renderApp({ setup: { mode: "noteToFrets", fretTo: 5 }, random: () => 4.5 / 12 });
    await startQuiz();
  });

  test("the exact set for E on frets 0–5 is correct", async () => {
    await toggleCells([1, 0], [2, 5], [4, 2], [6, 0]);
    await tap("Submit");
    expect(screen.getByText("All 4 correct")).toBeOnTheScreen();
  });

  test("a position that is left out is shown as missed", async () => {
    await toggleCells([1, 0], [2, 5], [6, 0]);
    await tap("Submit");
    expect(screen.getByLabelText("String 4, fret 2, missed")).toBeOnTheScreen();
  });
});

test("acceptance check 5: deleting the active 7-string tuning activates 7-string Standard", async () => {
  await renderApp();
  await tap(/^Tunings/);
  await tap("New tuning");
  fireEvent.changeText(screen.getByLabelText("Name"), "Low seven");
  await selectSegment("7 strings");
  await tap("Save and use");
  expect(screen.getByRole("radio", { name: /^Low seven/ })).toBeChecked();

  await tap("Edit Low seven");
  await tap("Delete tuning");
  await tap("Delete");
  expect(screen.getByRole("radio", { name: /^7-string Standard/ })).toBeChecked();
});

describe("acceptance check 6: permission denied", () => {
  beforeEach(async () => {
    const { pitchInput } = await renderApp();
    pitchInput.promptAnswer = "denied";
    await tap("New Quiz");
    await selectSegment("Play-along");
  });

  test("Play-along is disabled with a message", () => {
    expect(screen.getByRole("radio", { name: "Play-along" })).toBeDisabled();
    expect(screen.getByText(/Allow the microphone in your phone’s settings/)).toBeOnTheScreen();
  });

  test("a Tap quiz still starts", async () => {
    await tap("Start");
    await answerNotes(1);
    expect(screen.getByText("Q 2/10")).toBeOnTheScreen();
  });
});

test("acceptance check 7: a 440 Hz tone for 0.5 s answers A4 correctly", async () => {
  const { pitchInput } = await renderApp({
    permission: "granted",
    setup: { ...STRING_1_FRET_5, answerMethod: "play" },
  });
  await startQuiz();
  pitchInput.playTone(440, 500);
  await advanceTime(600);
  expect(screen.getByText("Yes, that’s A")).toBeOnTheScreen();
});

test("acceptance check 8: 108 Hz on string 5 reads −32 cents and is not in tune", async () => {
  const { pitchInput } = await renderApp({ permission: "granted" });
  await tap(/^Tuner/);
  await tap("String 5, A2", "radio");
  pitchInput.playTone(108, 1000);
  await advanceTime(600);
  expect(screen.getByText("−32 cents · 108.0 Hz")).toBeOnTheScreen();
  expect(screen.getByText("Tune up")).toHaveStyle({ color: "#db2777" });
});

describe("acceptance check 9: metronome clamp", () => {
  test("300 BPM becomes 250", async () => {
    await renderApp();
    await tap(/^Metronome/);
    await typeTempo("300");
    expect(screen.getByLabelText("Beats per minute")).toHaveDisplayValue("250");
  });

  test("the clicks are 240 ms apart and beat 1 is accented", async () => {
    const { audioOutput } = await renderApp();
    await tap(/^Metronome/);
    await typeTempo("300");
    await tap("Start");
    await advanceTime(1100);
    expect(
      audioOutput.getClicks().map(({ timeMs, isAccent }) => [Math.round(timeMs), isAccent]),
    ).toEqual([
      [0, true],
      [240, false],
      [480, false],
      [720, false],
      [960, true],
    ]);
  });
});

describe("acceptance check 10: abandoned session", () => {
  beforeEach(async () => {
    await renderApp({ setup: STRING_1_FRET_5 });
    await startQuiz();
    await answerNotes(4);
    await answerNotes(1, { isCorrect: false });
    await quitQuiz();
    await tap(/^Progress/);
  });

  test("the session is listed as abandoned", () => {
    expect(
      screen.getByRole("button", { name: "Fret to Note, 10 Jan 2027, 12:00, 4/5, Abandoned" }),
    ).toBeOnTheScreen();
  });

  test("the stats include its 5 answers", () => {
    expect(screen.getByLabelText("String 1, 80%, 4 of 5 correct")).toBeOnTheScreen();
  });
});

test("acceptance check 11: Start is disabled when no string is selected", async () => {
  await renderApp();
  await tap("New Quiz");
  for (const string of [1, 2, 3, 4, 5, 6]) await tap(new RegExp(`^String ${string},`), "checkbox");
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
});
