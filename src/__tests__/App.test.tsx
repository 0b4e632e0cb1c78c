import { screen } from "@testing-library/react-native";

import { MemoryStorage } from "@test/MemoryStorage";
import { answerNotes, selectSegment, startQuiz, tap } from "@test/playerActions";
import { renderApp, restartApp } from "@test/renderApp";

test("the splash screen stays while stored data loads", async () => {
  const storage = new MemoryStorage();
  storage.get = () => new Promise(() => {});
  const { system } = await renderApp({ storage });
  expect(system.display.getState().isSplashVisible).toBe(true);
});

test("the stored appearance is applied when the splash screen hides", async () => {
  const { system } = await renderApp({ settings: { appearance: "dark" } });
  expect(system.display.getState()).toMatchObject({
    isSplashVisible: false,
    appearance: "dark",
    windowColor: "#000000",
  });
});

test("a finished quiz is in Progress after a restart", async () => {
  const { storage } = await renderApp();
  await selectSegment("8 strings");
  await startQuiz();
  await answerNotes(10);
  await restartApp(storage);
  await tap(/^Progress/);
  expect(screen.getByRole("button", { name: /10\/10, Completed$/ })).toBeOnTheScreen();
});

test("a quiz that was open when the app was killed is abandoned at the next launch", async () => {
  const { storage } = await renderApp();
  await startQuiz();
  await answerNotes(2);
  await restartApp(storage);
  await tap(/^Progress/);
  expect(screen.getByRole("button", { name: /2\/2, Abandoned$/ })).toBeOnTheScreen();
});

test("malformed stored data shows a notice", async () => {
  await renderApp({ storage: new MemoryStorage([["fretwren/settings", "{"]]) });
  expect(screen.getByText(/Some saved data was damaged/)).toBeOnTheScreen();
});

test("a failed save shows a notice until a retry succeeds", async () => {
  const { storage } = await renderApp();
  storage.remainingWriteCount = 0;
  await selectSegment("7 strings");
  expect(screen.getByText(/aren’t saved yet/)).toBeOnTheScreen();
  storage.remainingWriteCount = Infinity;
  await tap("Try again");
  expect(screen.queryByText(/aren’t saved yet/)).toBeNull();
});

test("data from a newer version is replaced only after a confirmation", async () => {
  const { storage } = await renderApp({
    storage: new MemoryStorage([["fretwren/settings", '{"version":2}']]),
  });
  await selectSegment("7 strings");
  await tap("Start that part fresh");
  expect(storage.values.get("fretwren/settings")).toBe('{"version":2}');
  await tap("Replace old data");
  expect(storage.values.get("fretwren/settings")).toContain('"activeTuningId":"standard-7"');
});
