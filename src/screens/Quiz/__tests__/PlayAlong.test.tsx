import { screen } from "@testing-library/react-native";

import { convertMidiToFrequency } from "@/lib/music/frequency";
import { getAskedPosition, quitQuiz, startQuiz, tap } from "@test/playerActions";
import { advanceTime, renderApp, setForeground } from "@test/renderApp";

const STRING_1_FRET_5 = { strings: [1], fretFrom: 5, fretTo: 5 };
const FIND_E = { mode: "noteToFrets", fretTo: 5 };

async function startPlayAlong(setup) {
  // In Note to Frets this selects E first.
  const services = await renderApp({
    permission: "granted",
    setup: { ...setup, answerMethod: "play" },
    random: () => 4.5 / 12,
  });
  await startQuiz();
  async function pluck(midi) {
    services.pitchInput.playPluck(convertMidiToFrequency(midi, 440));
    await advanceTime(600);
  }
  return { ...services, pluck };
}

describe("Fret to Note", () => {
  test("a note that is still ringing does not answer the next question", async () => {
    const { pluck } = await startPlayAlong(STRING_1_FRET_5);
    await pluck(69);
    await advanceTime(2000);
    expect(screen.getByLabelText("1 correct")).toBeOnTheScreen();
  });

  test("picking the same note again answers the next question", async () => {
    const { pluck } = await startPlayAlong(STRING_1_FRET_5);
    await pluck(69);
    await advanceTime(1100);
    await pluck(69);
    expect(screen.getByLabelText("2 correct")).toBeOnTheScreen();
  });

  test("a note just outside 40 cents shows a tuning hint", async () => {
    const { pluck } = await startPlayAlong(STRING_1_FRET_5);
    await pluck(69.46);
    expect(screen.getByText("A little sharp. Check your tuning.")).toBeOnTheScreen();
  });

  test("a wrong note is marked wrong after 10 s", async () => {
    const { pluck } = await startPlayAlong(STRING_1_FRET_5);
    await pluck(67);
    await advanceTime(9500);
    expect(screen.getByText("That’s A, not G")).toBeOnTheScreen();
  });

  test("a silent timeout is wrong in the score and absent from the position stats", async () => {
    await startPlayAlong(STRING_1_FRET_5);
    await advanceTime(10_100);
    await quitQuiz();
    await tap(/^Progress/);
    expect(screen.getByRole("button", { name: /0\/1, Abandoned$/ })).toBeOnTheScreen();
    expect(screen.getByLabelText("String 1, Not tried")).toBeOnTheScreen();
  });

  test("a whole quiz is finished without touching the screen", async () => {
    const { pluck } = await startPlayAlong({ strings: [6] });
    for (let index = 0; index < 10; index++) {
      await pluck(40 + getAskedPosition().fret);
      await advanceTime(1100);
    }
    expect(screen.getByText("10/10")).toBeOnTheScreen();
  });
});

describe("Note to Frets", () => {
  test("the screen says when one pitch fills several positions", async () => {
    const { pluck } = await startPlayAlong(FIND_E);
    await pluck(64);
    expect(screen.getByText("E4 fills 2 positions with that pitch.")).toBeOnTheScreen();
  });

  test("finding every position moves on by itself", async () => {
    const { pluck } = await startPlayAlong(FIND_E);
    for (const midi of [64, 52, 40]) await pluck(midi);
    await advanceTime(1500);
    expect(screen.getByText("Q 2/10")).toBeOnTheScreen();
  });

  test("Give up shows what was missed", async () => {
    const { pluck } = await startPlayAlong(FIND_E);
    await pluck(40);
    await tap("Give up");
    expect(screen.getByText("3 missed")).toBeOnTheScreen();
  });

  test("there is no time limit while frames arrive", async () => {
    await startPlayAlong(FIND_E);
    await advanceTime(11_000);
    expect(screen.getByRole("button", { name: "Give up" })).toBeOnTheScreen();
  });

  test("the question ends after 10 s without frames", async () => {
    const { pitchInput } = await startPlayAlong(FIND_E);
    pitchInput.isStalled = true;
    await advanceTime(10_200);
    expect(screen.getByText("4 missed")).toBeOnTheScreen();
  });
});

test("the microphone closes in the background", async () => {
  const { pitchInput, system } = await startPlayAlong(STRING_1_FRET_5);
  await setForeground(system, false);
  expect(pitchInput.isOpen).toBe(false);
});

test("the display stays awake only during the quiz", async () => {
  const { system } = await startPlayAlong(STRING_1_FRET_5);
  expect(system.keepAwakeTags.size).toBe(1);
  await quitQuiz();
  expect(system.keepAwakeTags.size).toBe(0);
});

test("a tap quiz leaves the microphone closed", async () => {
  const { pitchInput } = await renderApp({ permission: "granted" });
  await startQuiz();
  expect(pitchInput.isOpen).toBe(false);
});
