import { screen } from "@testing-library/react-native";

import { answerNotes, startQuiz, tap } from "@test/playerActions";
import { renderApp } from "@test/renderApp";

describe("after a quiz with one miss", () => {
  beforeEach(async () => {
    await renderApp({ setup: { strings: [1], fretFrom: 5, fretTo: 5 } });
    await startQuiz();
    await answerNotes(1, { isCorrect: false });
    await answerNotes(9);
  });

  test("the missed question is listed with the given answer", () => {
    expect(screen.getByText("You said A♯")).toBeOnTheScreen();
  });

  test("Retry starts the same setup", async () => {
    await tap("Retry");
    expect(screen.getByText("String 1, fret 5")).toBeOnTheScreen();
  });
});

test("unreadable questions can be read again", async () => {
  const { storage } = await renderApp({ sessionCount: 2 });
  const key = [...storage.values.keys()].find((name) => name.startsWith("fretwren/questions/"));
  storage.failingReadKeys.add(key);
  await tap(/^Progress/);
  await tap(/Completed$/);
  storage.failingReadKeys.clear();
  await tap("Try again");
  expect(screen.getByRole("heading", { name: "Missed" })).toBeOnTheScreen();
});
