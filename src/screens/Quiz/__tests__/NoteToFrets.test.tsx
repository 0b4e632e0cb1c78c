import { screen } from "@testing-library/react-native";

import { startQuiz, tap, toggleCells } from "@test/playerActions";
import { advanceTime, renderApp } from "@test/renderApp";

/** The first question is C: on strings 1 and 2 with frets 0–5, that is string 2, fret 1. */
async function startFindingC(setup = { strings: [1, 2], fretTo: 5 }, stringCount = 6) {
  await renderApp({ stringCount, setup: { mode: "noteToFrets", ...setup }, random: () => 0 });
  await startQuiz();
}

test("only the selected strings and frets can be tapped", async () => {
  await startFindingC();
  expect(screen.getAllByRole("checkbox")).toHaveLength(12);
});

test("no cell label names a note", async () => {
  await startFindingC();
  expect(screen.getAllByRole("checkbox", { name: /^String \d, fret \d$/ })).toHaveLength(12);
});

test("a second tap deselects a cell", async () => {
  await startFindingC();
  await toggleCells([2, 1], [2, 1]);
  expect(screen.queryAllByRole("checkbox", { checked: true })).toEqual([]);
});

test("a wrong pick is labelled as wrong", async () => {
  await startFindingC();
  await toggleCells([2, 1], [1, 3]);
  await tap("Submit");
  expect(screen.getByLabelText("String 1, fret 3, wrong")).toBeOnTheScreen();
});

test("the feedback waits for Next", async () => {
  await startFindingC();
  await toggleCells([2, 1]);
  await tap("Submit");
  await advanceTime(5000);
  expect(screen.getByText("Q 1/10")).toBeOnTheScreen();
});

test("the next question starts with nothing selected", async () => {
  await startFindingC();
  await toggleCells([2, 1]);
  await tap("Submit");
  await advanceTime(500);
  await tap("Next");
  expect(screen.queryAllByRole("checkbox", { checked: true })).toEqual([]);
});

test("the selection survives the quit confirmation", async () => {
  await startFindingC();
  await toggleCells([2, 1]);
  await tap("Quit quiz");
  await tap("Keep going");
  expect(screen.getByRole("checkbox", { name: "String 2, fret 1" })).toBeChecked();
});

test("toggling one of 200 cells re-renders only that cell", async () => {
  await startFindingC({ fretTo: 24 }, 8);
  // A cell creates a new style array each time it renders.
  const stylesBefore = screen.getAllByRole("checkbox").map((cell) => cell.props.style);
  await toggleCells([4, 10]);
  const rendered = screen
    .getAllByRole("checkbox")
    .filter((cell, index) => cell.props.style !== stylesBefore[index]);
  expect(rendered.map((cell) => cell.props.accessibilityLabel)).toEqual(["String 4, fret 10"]);
});
