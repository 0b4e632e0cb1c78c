import { fireEvent, screen } from "@testing-library/react-native";

import { formatPitchClass, getPitchClass } from "@/lib/music/notes";
import { getMidiAt } from "@/lib/music/positions";
import { STANDARD_TUNINGS } from "@/lib/music/tunings";
import { formatForSpeech } from "@/locales/format";

import { advanceTime } from "./renderApp";

/** Taps the last match, which is the one in the topmost sheet. */
export async function tap(name: string | RegExp, role = "button") {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

function findNativeSegmentedControl(label: string) {
  return screen.root
    .findAll((node) => node.type === "RNCSegmentedControl" && node.props.values.includes(label))
    .at(-1);
}

/** On iOS the control is one native view; on Android each segment is a button. */
export async function selectSegment(label: string) {
  const control = findNativeSegmentedControl(label);
  if (!control) fireEvent.press(screen.getAllByLabelText(label).at(-1));
  else
    fireEvent(control, "change", {
      nativeEvent: { selectedSegmentIndex: control.props.values.indexOf(label) },
    });
  await advanceTime(0);
}

export async function setSwitch(name: string, value: boolean) {
  fireEvent(screen.getByRole("switch", { name }), "valueChange", value);
  await advanceTime(0);
}

/** Moves a slider thumb as a screen reader does. */
export function adjustSlider(name: string, stepCount: number) {
  const nativeEvent = { actionName: stepCount > 0 ? "increment" : "decrement" };
  for (let step = 0; step < Math.abs(stepCount); step++) {
    fireEvent(screen.getByRole("adjustable", { name }), "accessibilityAction", { nativeEvent });
  }
}

export async function typeTempo(text: string) {
  const input = screen.getByLabelText("Beats per minute");
  fireEvent.changeText(input, text);
  fireEvent(input, "submitEditing");
  await advanceTime(0);
}

export async function startQuiz() {
  await tap("New Quiz");
  await tap("Start");
}

export async function quitQuiz() {
  await tap("Quit quiz");
  await tap("Quit");
}

export function getAskedPosition() {
  const [string, fret] = screen
    .getByText(/^String \d, fret \d+$/)
    .props.children.join("")
    .match(/\d+/g)
    .map(Number);
  return { string, fret };
}

/** Answers Fret to Note questions after 500 ms each, and waits out each feedback. */
export async function answerNotes(
  count: number,
  { isCorrect = true, openNotes = STANDARD_TUNINGS[8].openNotes } = {},
) {
  for (let index = 0; index < count; index++) {
    await advanceTime(500);
    const pitchClass = getPitchClass(
      getMidiAt(openNotes, getAskedPosition()) + (isCorrect ? 0 : 1),
    );
    await tap(formatForSpeech(formatPitchClass(pitchClass, "sharp")));
    await advanceTime(1000);
  }
}

/** Toggles cells given as [string, fret] pairs. */
export async function toggleCells(...cells: [number, number][]) {
  for (const [string, fret] of cells) await tap(`String ${string}, fret ${fret}`, "checkbox");
}
