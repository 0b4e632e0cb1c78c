import { STANDARD_TUNINGS, type StringCount } from "./tunings";

export interface TuningTemplate {
  id: "halfStepDown" | "wholeStepDown" | "dropC" | "dadgad" | "openG" | "openD" | "dropA" | "dropE";
  openNotes: number[];
}

/** The two lowered standard tunings follow `stringCount`; the others have their own count. */
export function listTuningTemplates(stringCount: StringCount): TuningTemplate[] {
  const standardNotes = STANDARD_TUNINGS[stringCount].openNotes;
  return [
    { id: "halfStepDown", openNotes: standardNotes.map((midi) => midi - 1) },
    { id: "wholeStepDown", openNotes: standardNotes.map((midi) => midi - 2) },
    { id: "dropC", openNotes: [62, 57, 53, 48, 43, 36] },
    { id: "dadgad", openNotes: [62, 57, 55, 50, 45, 38] },
    { id: "openG", openNotes: [62, 59, 55, 50, 43, 38] },
    { id: "openD", openNotes: [62, 57, 54, 50, 45, 38] },
    { id: "dropA", openNotes: [64, 59, 55, 50, 45, 40, 33] },
    { id: "dropE", openNotes: [64, 59, 55, 50, 45, 40, 35, 28] },
  ];
}
