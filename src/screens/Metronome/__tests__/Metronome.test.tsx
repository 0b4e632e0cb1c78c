import { act, fireEvent, screen } from "@testing-library/react-native";

import { palettes } from "@/themes/theme";
import { adjustSlider, selectSegment, tap, typeTempo } from "@test/playerActions";
import { advanceTime, renderApp, restartApp, setForeground } from "@test/renderApp";

let services;

beforeEach(async () => {
  services = await renderApp();
  await tap(/^Metronome/);
});

function getTempoText() {
  return screen.getByLabelText("Beats per minute").props.value;
}

function findActiveDotIndex() {
  const dots = screen
    .getByRole("img")
    .findAll((node) => node.type === "View" && node.props.jestAnimatedStyle);
  return dots.findIndex(
    (dot) => dot.props.jestAnimatedStyle.value.backgroundColor !== palettes.light.fret,
  );
}

test.each([
  ["120,5", "121"],
  ["fast", "96"],
])("typing %j sets the tempo to %s", async (text, expected) => {
  await typeTempo(text);
  expect(getTempoText()).toBe(expected);
});

test("the tempo survives a restart", async () => {
  adjustSlider("Tempo", 2);
  await advanceTime(0);
  await restartApp(services.storage);
  expect(screen.getByText("98 BPM")).toBeOnTheScreen();
});

test("taps 500 ms apart set 120 BPM", async () => {
  for (let index = 0; index < 4; index++) {
    await tap("Tap tempo");
    await advanceTime(500);
  }
  expect(getTempoText()).toBe("120");
});

test("holding the plus button repeats until it is released", async () => {
  const button = screen.getByRole("button", { name: "Increase Tempo" });
  fireEvent(button, "longPress");
  for (let index = 0; index < 5; index++) await advanceTime(80);
  fireEvent(button, "pressOut");
  await advanceTime(500);
  expect(getTempoText()).toBe("101");
});

test("two clicks per beat halve the interval", async () => {
  await typeTempo("120");
  await selectSegment("2");
  await tap("Start");
  await advanceTime(600);
  expect(services.audioOutput.getClicks().map(({ timeMs }) => Math.round(timeMs))).toEqual([
    0, 250, 500,
  ]);
});

test("the third dot is lit during the third beat", async () => {
  await typeTempo("120");
  await tap("Start");
  await advanceTime(1250);
  expect(findActiveDotIndex()).toBe(2);
});

test("without sound, a message appears and the dots keep pulsing", async () => {
  services.audioOutput.isFailing = true;
  await typeTempo("120");
  await tap("Start");
  await advanceTime(750);
  expect(screen.getByText(/^Sound is unavailable/)).toBeOnTheScreen();
  expect(findActiveDotIndex()).toBe(1);
});

describe("while running", () => {
  beforeEach(async () => {
    await tap("Start");
    await advanceTime(200);
  });

  test("leaving the screen stops the sound", async () => {
    await tap("Back");
    expect(services.audioOutput.playingCount).toBe(0);
  });

  test("backgrounding stops it for good", async () => {
    await setForeground(services.system, false);
    await setForeground(services.system, true);
    expect(services.audioOutput.playingCount).toBe(0);
  });

  test("an interruption turns the button back to Start", () => {
    act(() => services.audioOutput.interrupt());
    expect(screen.getByRole("button", { name: "Start" })).toBeOnTheScreen();
  });
});
