import type { MarkerSpec } from "@/components/Fretboard/Marker";
import type { SelectionGrade } from "@/lib/quiz/grading";

export function listGradedMarkers(
  { found, missed, wrong }: SelectionGrade,
  noteName: string,
): MarkerSpec[] {
  return [
    ...found.map((position): MarkerSpec => ({ ...position, kind: "correct" })),
    ...missed.map((position): MarkerSpec => ({ ...position, kind: "missed", label: noteName })),
    ...wrong.map((position): MarkerSpec => ({ ...position, kind: "wrong" })),
  ];
}

export function findFirstMistakeFret({ missed, wrong }: SelectionGrade): number | undefined {
  const frets = [...missed, ...wrong].map(({ fret }) => fret);
  return frets.length > 0 ? Math.min(...frets) : undefined;
}
