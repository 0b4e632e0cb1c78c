import type { ReactElement } from "react";
import { Text } from "react-native";

import { useNoteNames } from "@/hooks/useNoteNames";
import { getOctave, getPitchClass } from "@/lib/music/notes";
import { formatForSpeech } from "@/locales/format";
import { type ColorName, type TextVariant, typography } from "@/themes/theme";

import { AppText } from "./ui/AppText";

interface NoteLabelProps {
  /** A MIDI note, or a pitch class when `hasOctave` is not set. */
  note: number;
  hasOctave?: boolean;
  variant: TextVariant;
  color?: ColorName;
  /** Stacks the two spellings of "both" naming, for narrow controls. */
  isStacked?: boolean;
}

/** A standalone note name. Two spellings shrink to take about the space of one. */
export function NoteLabel({
  note,
  hasOctave,
  variant,
  color,
  isStacked,
}: NoteLabelProps): ReactElement {
  const noteNames = useNoteNames();
  const name = noteNames.formatPitchClass(getPitchClass(note));
  const { fontSize, lineHeight } = typography[variant];
  const hasTwoSpellings = name.includes("/");
  const nameSize = hasTwoSpellings ? Math.max(fontSize * 0.6, 13) : fontSize;
  const hasTwoLines = isStacked && hasTwoSpellings;
  return (
    <AppText
      variant={variant}
      color={color}
      isCentered
      aria-label={formatForSpeech(hasOctave ? noteNames.formatNote(note) : name)}
      maxFontSizeMultiplier={fontSize > typography.title.fontSize ? 1 : 1.5}
      style={{
        fontSize: nameSize,
        lineHeight: hasTwoLines ? nameSize + 1 : lineHeight,
        letterSpacing: 0,
      }}
    >
      {hasTwoLines ? name.replace("/", "\n") : name}
      {hasOctave && (
        <Text style={{ fontSize: Math.max(fontSize * 0.4, 12) }}>{getOctave(note)}</Text>
      )}
    </AppText>
  );
}
