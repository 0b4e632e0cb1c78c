import { act, fireEvent, screen } from "@testing-library/react-native";

import { adjustSlider, quitQuiz, selectSegment, setSwitch, tap } from "@test/playerActions";
import { renderApp, setForeground } from "@test/renderApp";

test("the default region is frets 0–12 on every string", async () => {
  await renderApp({ stringCount: 7 });
  await tap("New Quiz");
  expect(screen.getByText("91 positions")).toBeOnTheScreen();
});

test("the first fret cannot pass the last", async () => {
  await renderApp();
  await tap("New Quiz");
  adjustSlider("From fret", 14);
  expect(screen.getByText("12 – 12")).toBeOnTheScreen();
});

test("a selection with no natural note says why it cannot start", async () => {
  await renderApp({ setup: { strings: [1], fretFrom: 2, fretTo: 2 } });
  await tap("New Quiz");
  await setSwitch("Natural notes only", true);
  expect(screen.getByRole("button", { name: "Start" })).toBeDisabled();
  expect(
    screen.getByText("None of the chosen notes is on these strings and frets."),
  ).toBeOnTheScreen();
});

describe("after an 8-string quiz on string 8 alone", () => {
  beforeEach(async () => {
    await renderApp({ stringCount: 8 });
    await tap("New Quiz");
    await tap("Clear");
    await tap(/^String 8/, "checkbox");
    await tap("Start");
    await quitQuiz();
  });

  test("the setup is remembered", async () => {
    await tap("New Quiz");
    expect(screen.getByText("13 positions")).toBeOnTheScreen();
  });

  test("the 6-string setup is unchanged", async () => {
    await selectSegment("6 strings");
    await tap("New Quiz");
    expect(screen.getByText("78 positions")).toBeOnTheScreen();
  });
});

test("a double tap on Start opens one session", async () => {
  await renderApp();
  await tap("New Quiz");
  const button = screen.getByRole("button", { name: "Start" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await quitQuiz();
  expect(screen.getByText("1 session")).toBeOnTheScreen();
});

test("Play-along is enabled again when the permission was granted in the system settings", async () => {
  const { pitchInput, system } = await renderApp({ permission: "denied" });
  await tap("New Quiz");
  await setForeground(system, false);
  pitchInput.permission = "granted";
  await setForeground(system, true);
  expect(screen.queryByText("Open settings")).toBeNull();
});
