import { screen } from "@testing-library/react-native";

import { answerNotes, selectSegment, setSwitch, startQuiz, tap } from "@test/playerActions";
import { renderApp, restartApp } from "@test/renderApp";

test("flat naming applies to the tuning's notes", async () => {
  await renderApp({ stringCount: 8 });
  await tap("Settings");
  await selectSegment("Flats");
  await tap("Close");
  expect(screen.getByText("G♭1 B1 E2 A2 D3 G3 B3 E4")).toBeOnTheScreen();
});

test("the A4 reference survives a restart", async () => {
  const { storage } = await renderApp();
  await tap("Settings");
  await tap("Increase A4 reference");
  await restartApp(storage);
  expect(screen.getByText("A4 441 Hz")).toBeOnTheScreen();
});

test("the A4 reference stops at 430 Hz", async () => {
  await renderApp({ settings: { a4Hz: 430 } });
  await tap("Settings");
  expect(screen.getByRole("button", { name: "Decrease A4 reference" })).toBeDisabled();
});

test("nothing vibrates with haptics off", async () => {
  const { system } = await renderApp();
  await tap("Settings");
  await setSwitch("Haptics", false);
  system.haptics.length = 0;
  await tap("Close");
  await startQuiz();
  await answerNotes(1);
  expect(system.haptics).toEqual([]);
});

test.each([
  ["Cancel", "2 sessions"],
  ["Delete my progress", "No sessions"],
])("answering Reset progress with %s leaves %s", async (answer, expected) => {
  await renderApp({ sessionCount: 2 });
  await tap("Settings");
  await tap("Reset progress");
  await tap(answer);
  await tap("Close");
  expect(screen.getByText(expected)).toBeOnTheScreen();
});
