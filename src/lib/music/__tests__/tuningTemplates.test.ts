import { formatNoteName } from "../notes";
import { listTuningTemplates } from "../tuningTemplates";

test.each([
  ["halfStepDown", "B♭1 E♭2 A♭2 D♭3 G♭3 B♭3 E♭4"],
  ["wholeStepDown", "A1 D2 G2 C3 F3 A3 D4"],
  ["dropC", "C2 G2 C3 F3 A3 D4"],
  ["dadgad", "D2 A2 D3 G3 A3 D4"],
  ["openG", "D2 G2 D3 G3 B3 D4"],
  ["openD", "D2 A2 D3 G♭3 A3 D4"],
  ["dropA", "A1 E2 A2 D3 G3 B3 E4"],
  ["dropE", "E1 B1 E2 A2 D3 G3 B3 E4"],
])("with 7 strings selected, the %s template is %s", (id, expected) => {
  const { openNotes } = listTuningTemplates(7).find((template) => template.id === id);
  expect(
    openNotes
      .map((midi) => formatNoteName(midi, "flat"))
      .reverse()
      .join(" "),
  ).toBe(expected);
});
