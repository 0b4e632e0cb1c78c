import { screen } from "@testing-library/react-native";

import { answerNotes, quitQuiz, selectSegment, startQuiz, tap } from "@test/playerActions";
import { renderApp } from "@test/renderApp";

test("the string count picker changes the active tuning", async () => {
  await renderApp();
  await selectSegment("8 strings");
  expect(
    screen.getByRole("button", { name: "8-string Standard, F sharp1 B1 E2 A2 D3 G3 B3 E4" }),
  ).toBeOnTheScreen();
});

test("with large text the picker becomes radio buttons", async () => {
  await renderApp({ fontScale: 2 });
  await tap("7 strings", "radio");
  expect(screen.getByText("7-string Standard")).toBeOnTheScreen();
});

test("the last score appears on returning from a quiz", async () => {
  await renderApp();
  await startQuiz();
  await answerNotes(9);
  await answerNotes(1, { isCorrect: false });
  await tap("Home");
  expect(screen.getByText("9/10")).toBeOnTheScreen();
});

test("an abandoned quiz is not the last score", async () => {
  await renderApp();
  await startQuiz();
  await answerNotes(1);
  await quitQuiz();
  expect(screen.getByText("No quiz finished yet")).toBeOnTheScreen();
});

test("Drop D hides the mastery of string 6, and Standard restores it", async () => {
  await renderApp({ setup: { strings: [5, 6], fretFrom: 3, fretTo: 3 } });
  await startQuiz();
  await answerNotes(4);
  await quitQuiz();
  for (const [name, masteredCount] of [
    ["Drop D", 1],
    ["Standard", 2],
  ]) {
    await tap(/^Tunings/);
    await tap(new RegExp(`^6-string ${name}`), "radio");
    await tap("Back");
    expect(
      screen.getByLabelText(`Fretboard map: ${masteredCount} of 78 positions known by heart`),
    ).toBeOnTheScreen();
  }
});
