import { fireEvent, screen } from "@testing-library/react-native";
import { FlatList } from "react-native";

import { answerNotes, quitQuiz, selectSegment, startQuiz, tap } from "@test/playerActions";
import { advanceTime, renderApp } from "@test/renderApp";

async function reachListEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), "endReached");
  await advanceTime(0);
}

test("the mode filter limits the totals", async () => {
  await renderApp({ sessionCount: 6 });
  await tap(/^Progress/);
  await selectSegment("Note to Frets");
  expect(screen.getByLabelText("Sessions: 1")).toBeOnTheScreen();
});

test("another string count has its own progress", async () => {
  await renderApp({ sessionCount: 2 });
  await selectSegment("7 strings");
  await tap(/^Progress/);
  expect(screen.getByText("Finish a quiz to see your progress.")).toBeOnTheScreen();
});

test("the trend has a text summary of the last 30 sessions", async () => {
  await renderApp({ sessionCount: 40 });
  await tap(/^Progress/);
  expect(
    screen.getByRole("img", { name: /^Accuracy over the last 30 sessions: from \d+% to \d+%/ }),
  ).toBeOnTheScreen();
});

test("a heatmap cell on fret 24 shows its figures", async () => {
  await renderApp({ setup: { strings: [2], fretFrom: 24, fretTo: 24 } });
  await startQuiz();
  await answerNotes(1);
  await answerNotes(1, { isCorrect: false });
  await quitQuiz();
  await tap(/^Progress/);
  await tap("String 2, fret 24");
  expect(screen.getByText("1 of 2 correct (50%) · 0.5 s average")).toBeOnTheScreen();
});

test("reaching the end of the list loads archived sessions", async () => {
  await renderApp({ sessionCount: 52 });
  await tap(/^Progress/);
  await reachListEnd();
  expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(52);
});

test("an unreadable archive is reported", async () => {
  const { storage } = await renderApp({ sessionCount: 52 });
  storage.failingReadKeys.add("fretwren/sessions/0");
  await tap(/^Progress/);
  await reachListEnd();
  expect(screen.getByText("Some older sessions couldn’t be opened.")).toBeOnTheScreen();
});
