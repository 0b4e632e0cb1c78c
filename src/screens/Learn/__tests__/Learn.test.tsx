import { screen } from "@testing-library/react-native";

import { answerNotes, getAskedPosition, quitQuiz, selectSegment, tap } from "@test/playerActions";
import { renderApp, setForeground } from "@test/renderApp";

const DAY_MS = 24 * 60 * 60 * 1000;

async function startFirstLesson(sample = {}) {
  const services = await renderApp(sample);
  await tap("First lesson");
  await tap("Start lesson");
  return services;
}

test.each([
  [{ stringCount: 6 }, 6],
  [{ stringCount: 7 }, 7],
  [{ stringCount: 8 }, 8],
  [{ tunings: [{ name: "Nashville", openNotes: [64, 59, 67, 62, 57, 52] }] }, 6],
])("with %j two taps lead to a question on string %i", async (sample, expected) => {
  await startFirstLesson(sample);
  expect(getAskedPosition().string).toBe(expected);
});

test("the first lesson explains string 1 and fret 0", async () => {
  await renderApp();
  await tap("First lesson");
  expect(
    screen.getByText(/String 1 is the thinnest.*Fret 0 means the open string/),
  ).toBeOnTheScreen();
});

test("the last lesson is open from the start, in Note to Frets too", async () => {
  await renderApp();
  await tap(/^Learn/);
  await tap(/Lesson 27 /);
  await selectSegment("Note to Frets");
  await tap("Start lesson");
  expect(screen.getByRole("checkbox", { name: "String 1, fret 24" })).toBeOnTheScreen();
});

test("a lesson does not overwrite the remembered Quiz Setup", async () => {
  await startFirstLesson();
  await quitQuiz();
  await tap("New Quiz");
  expect(screen.getByText("78 positions")).toBeOnTheScreen();
});

describe("after a quick and correct first lesson", () => {
  let system;

  beforeEach(async () => {
    ({ system } = await startFirstLesson());
    await answerNotes(20);
  });

  test("the result leads to lesson 2", async () => {
    await tap("Next lesson");
    expect(screen.getByText("String 5 · A")).toBeOnTheScreen();
  });

  test("the path shows it as known and recommends lesson 2", async () => {
    await tap("Home");
    await tap(/^Learn/);
    expect(screen.getByText("Lesson 1 · 8 of 8 known")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: /^Up next, String 5 · A/ })).toBeOnTheScreen();
  });

  test("a review of its string is offered the next day", async () => {
    await tap("Home");
    await setForeground(system, false);
    jest.setSystemTime(Date.now() + DAY_MS);
    await setForeground(system, true);
    await tap("Learn, 8 to review");
    await tap(/^Review, 8 positions are due/);
    expect(getAskedPosition().string).toBe(6);
  });
});
