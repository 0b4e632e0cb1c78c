import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { PitchClassPicker } from "@/components/PitchClassPicker";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Section } from "@/components/ui/Section";
import { SegmentedPicker } from "@/components/ui/SegmentedPicker";
import { SettingRow } from "@/components/ui/SettingRow";
import { Sheet } from "@/components/ui/Sheet";
import { Row } from "@/components/ui/Stack";
import { StepButton } from "@/components/ui/Stepper";
import { Touchable } from "@/components/ui/Touchable";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useAnnouncement } from "@/hooks/useSystem";
import { createRange } from "@/lib/arrays";
import { getMidiNote, getOctave, getPitchClass } from "@/lib/music/notes";
import { isValidOpenNote } from "@/lib/music/tuningRules";
import { MAX_OPEN_NOTE, MIN_OPEN_NOTE } from "@/lib/music/tunings";
import { MIN_TOUCH_SIZE, radius, spacing } from "@/themes/theme";
import { createStyleHook } from "@/themes/useTheme";

const OCTAVES = createRange(getOctave(MIN_OPEN_NOTE), getOctave(MAX_OPEN_NOTE));

interface OpenNoteListProps {
  openNotes: number[];
  onChange: (string: number, midi: number) => void;
}

export function OpenNoteList({ openNotes, onChange }: OpenNoteListProps): ReactElement {
  return (
    <ListCard>
      {openNotes.map((midi, index) => (
        <OpenNoteRow
          key={index}
          string={index + 1}
          midi={midi}
          onChange={(nextMidi) => onChange(index + 1, nextMidi)}
        />
      ))}
    </ListCard>
  );
}

interface OpenNoteRowProps {
  string: number;
  midi: number;
  onChange: (midi: number) => void;
}

function OpenNoteRow({ string, midi, onChange }: OpenNoteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNote } = useNoteNames();
  const [isPicking, setIsPicking] = useState(false);
  const label = t("common.string", { string });
  const stepProps = {
    label,
    value: midi,
    minimum: MIN_OPEN_NOTE,
    maximum: MAX_OPEN_NOTE,
    onChange,
  };
  const error = isValidOpenNote(midi)
    ? null
    : t("editor.noteError", {
        note: formatNote(midi),
        lowest: formatNote(MIN_OPEN_NOTE),
        highest: formatNote(MAX_OPEN_NOTE),
      });
  useAnnouncement(error);
  const errorText = error !== null && (
    <AppText variant="caption" color="error" style={styles.error}>
      {error}
    </AppText>
  );

  return (
    <View>
      <SettingRow label={label}>
        <Row gap="xxs">
          <StepButton step={-1} {...stepProps} />
          <Touchable
            label={`${label}, ${formatNote(midi)}`}
            onPress={() => {
              Keyboard.dismiss();
              setIsPicking(true);
            }}
            style={styles.note}
          >
            <AppText variant="label" color={error ? "error" : "text"}>
              {formatNote(midi)}
            </AppText>
          </Touchable>
          <StepButton step={1} {...stepProps} />
        </Row>
      </SettingRow>
      {errorText}
      <Sheet
        isVisible={isPicking}
        title={`${label} · ${formatNote(midi)}`}
        onClose={() => setIsPicking(false)}
      >
        <Section title={t("editor.note")}>
          <PitchClassPicker
            value={getPitchClass(midi)}
            onChange={(pitchClass) => onChange(getMidiNote(pitchClass, getOctave(midi)))}
          />
        </Section>
        <Section title={t("editor.octave")}>
          <SegmentedPicker
            values={OCTAVES}
            value={getOctave(midi)}
            getLabel={String}
            onChange={(octave) => onChange(getMidiNote(getPitchClass(midi), octave))}
          />
        </Section>
        <View style={styles.errorSlot}>{errorText}</View>
        <Button label={t("editor.done")} onPress={() => setIsPicking(false)} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  note: {
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.xxs,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.fret,
    borderRadius: radius.md,
  },
  error: { marginBottom: spacing.sm },
  errorSlot: { minHeight: 26 },
}));
