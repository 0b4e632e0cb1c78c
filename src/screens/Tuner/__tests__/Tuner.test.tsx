import { act, screen } from "@testing-library/react-native";

import { tap } from "@test/playerActions";
import { advanceTime, renderApp, setForeground } from "@test/renderApp";

async function openTuner(options = {}) {
  const services = await renderApp({ permission: "granted", ...options });
  await tap(/^Tuner/);
  async function pluck(frequencyHz, durationMs = 500) {
    services.pitchInput.playPluck(frequencyHz);
    await advanceTime(durationMs);
  }
  return { ...services, pluck };
}

test("silence shows Play a string", async () => {
  await openTuner();
  await advanceTime(500);
  expect(screen.getByText("Play a string")).toBeOnTheScreen();
});

test("Auto finds string 8 of an 8-string guitar", async () => {
  const { pluck } = await openTuner({ stringCount: 8 });
  await pluck(82.4);
  await pluck(46);
  expect(screen.getByRole("radio", { name: /^String 8/ })).toBeChecked();
});

test("108 Hz is in tune when A4 is 432 Hz", async () => {
  const { pluck } = await openTuner({ settings: { a4Hz: 432 } });
  await pluck(108);
  expect(screen.getByText("In tune")).toBeOnTheScreen();
});

test("beyond 50 cents the text gives the direction and distance", async () => {
  const { pluck } = await openTuner();
  await tap("String 5, A2", "radio");
  await pluck(123.47);
  expect(screen.getByText("Tune down 2 semitones")).toBeOnTheScreen();
});

test("a string that stays in tune gets a check mark and one haptic", async () => {
  const { pluck, system } = await openTuner();
  await pluck(110, 1500);
  await pluck(110, 1500);
  expect(screen.getByRole("radio", { name: "String 5, A2, In tune" })).toBeOnTheScreen();
  expect(system.haptics.filter((kind) => kind === "success")).toHaveLength(1);
});

test("readings do not re-render the string buttons", async () => {
  const { pluck } = await openTuner();
  await pluck(108);
  const { props } = screen.getByRole("radio", { name: "String 5, A2" });
  await pluck(109);
  expect(screen.getByRole("radio", { name: "String 5, A2" }).props).toBe(props);
});

test("capture pauses while the reference note plays", async () => {
  const { pitchInput } = await openTuner();
  await tap("Hear E2");
  expect(pitchInput.isOpen).toBe(false);
  await advanceTime(2000);
  expect(pitchInput.isOpen).toBe(true);
});

test("the microphone closes on leaving", async () => {
  const { pitchInput } = await openTuner();
  await tap("Back");
  expect(pitchInput.isOpen).toBe(false);
});

test("the microphone reopens on returning to the foreground", async () => {
  const { pitchInput, system } = await openTuner();
  await setForeground(system, false);
  expect(pitchInput.isOpen).toBe(false);
  await setForeground(system, true);
  expect(pitchInput.isOpen).toBe(true);
});

test("leaving during the permission prompt keeps the microphone closed", async () => {
  const { pitchInput } = await openTuner({ permission: "undetermined" });
  let answerPrompt;
  pitchInput.promptAnswer = new Promise((resolve) => (answerPrompt = resolve));
  await tap("Allow microphone");
  await tap("Back");
  await act(async () => answerPrompt("granted"));
  expect(pitchInput.isOpen).toBe(false);
});

test("a denied microphone links to the system settings", async () => {
  const { system } = await openTuner({ permission: "denied" });
  await tap("Open settings");
  expect(system.openedSettingsCount).toBe(1);
});

test("an unavailable microphone can be retried", async () => {
  const { pitchInput } = await renderApp({ permission: "granted" });
  pitchInput.isFailing = true;
  await tap(/^Tuner/);
  await advanceTime(100);
  pitchInput.isFailing = false;
  await tap("Try again");
  expect(screen.getByText("Play a string")).toBeOnTheScreen();
});

test("readings resume after a phone call", async () => {
  const { pitchInput, pluck } = await openTuner();
  pitchInput.isStalled = true;
  await advanceTime(5000);
  pitchInput.isStalled = false;
  await pluck(110);
  expect(screen.getByText("In tune")).toBeOnTheScreen();
});
