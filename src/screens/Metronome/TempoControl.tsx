import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Slider } from "@/components/ui/Slider";
import { Column, Row } from "@/components/ui/Stack";
import { StepButton } from "@/components/ui/Stepper";
import { useLayout } from "@/hooks/useLayout";
import { MAX_BPM, MIN_BPM } from "@/lib/metronome/config";
import { getTempoName, parseTempoInput } from "@/lib/metronome/tempo";
import { typography } from "@/themes/theme";
import { createStyleHook, useColors } from "@/themes/useTheme";

interface TempoControlProps {
  bpm: number;
  onChange: (bpm: number) => void;
}

/** The tempo as a text field, with step buttons and a slider. */
export function TempoControl({ bpm, onChange }: TempoControlProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const { contentWidth, isShort } = useLayout();
  const [draft, setDraft] = useState<string | null>(null);

  function setTempo(nextBpm: number): void {
    setDraft(null);
    onChange(nextBpm);
  }

  function commitDraft(): void {
    if (draft !== null) setTempo(parseTempoInput(draft, bpm));
  }

  const label = t("metronome.tempo");
  const stepProps = {
    label,
    value: bpm,
    minimum: MIN_BPM,
    maximum: MAX_BPM,
    onChange: setTempo,
    size: isShort ? 48 : 56,
  };
  return (
    <Column gap={isShort ? "xs" : "lg"}>
      <Column>
        <Row>
          <StepButton step={-1} {...stepProps} />
          <TextInput
            aria-label={t("metronome.tempoInput")}
            value={draft ?? String(bpm)}
            onChangeText={setDraft}
            onSubmitEditing={commitDraft}
            onBlur={commitDraft}
            inputMode="decimal"
            returnKeyType="done"
            selectTextOnFocus
            selectionColor={colors.accent}
            allowFontScaling={false}
            style={[styles.input, isShort && styles.shortInput]}
          />
          <StepButton step={1} {...stepProps} />
        </Row>
        <AppText color="secondaryText" isCentered>
          {draft === null
            ? t("metronome.caption", { name: t(`metronome.tempoNames.${getTempoName(bpm)}`) })
            : t("metronome.rangeHint", { minimum: MIN_BPM, maximum: MAX_BPM })}
        </AppText>
      </Column>
      <Slider
        values={[bpm]}
        labels={[label]}
        minimum={MIN_BPM}
        maximum={MAX_BPM}
        width={contentWidth}
        onChange={([value]) => setTempo(value)}
      />
    </Column>
  );
}

const useStyles = createStyleHook((colors) => ({
  // No lineHeight: iOS misplaces the baseline of a text field that has one.
  input: {
    flex: 1,
    minWidth: 0,
    height: typography.display.lineHeight,
    padding: 0,
    fontFamily: typography.display.fontFamily,
    fontSize: typography.display.fontSize,
    fontVariant: ["tabular-nums"],
    includeFontPadding: false,
    textAlign: "center",
    color: colors.text,
  },
  shortInput: { height: 68, fontSize: 56 },
}));
