import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { useNoteNames } from "@/hooks/useNoteNames";
import { PITCH_CLASSES } from "@/lib/music/notes";

import { NoteLabel } from "./NoteLabel";
import { Chip } from "./ui/Chip";
import { Grid } from "./ui/Grid";

interface PitchClassPickerProps {
  value: number;
  onChange: (pitchClass: number) => void;
}

export function PitchClassPicker({ value, onChange }: PitchClassPickerProps): ReactElement {
  const { formatPitchClass } = useNoteNames();
  return (
    <Grid columnCount={6} gap={6}>
      {PITCH_CLASSES.map((pitchClass) => (
        <Chip
          key={pitchClass}
          label={formatPitchClass(pitchClass)}
          isSelected={pitchClass === value}
          onPress={() => onChange(pitchClass)}
          hitSlop={3}
          style={styles.chip}
          renderContent={(color) => (
            <NoteLabel note={pitchClass} variant="label" color={color} isStacked />
          )}
        />
      ))}
    </Grid>
  );
}

const styles = StyleSheet.create({ chip: { flexGrow: 1 } });
