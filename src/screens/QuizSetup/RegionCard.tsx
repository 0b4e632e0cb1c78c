import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NoteLabel } from "@/components/NoteLabel";
import { AppText } from "@/components/ui/AppText";
import { TextButton } from "@/components/ui/Button";
import { Card, CardHeader } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { Icon } from "@/components/ui/Icon";
import { CheckIcon } from "@/components/ui/icons";
import { Slider } from "@/components/ui/Slider";
import { Column, Row } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useNoteNames } from "@/hooks/useNoteNames";
import { getPitchClass } from "@/lib/music/notes";
import { listStrings, MAX_FRET, type Position, type Region } from "@/lib/music/positions";
import type { Tuning } from "@/lib/music/tunings";
import { MIN_TOUCH_SIZE, spacing } from "@/themes/theme";

import { RegionPreview } from "./RegionPreview";

interface RegionCardProps {
  region: Region;
  tuning: Tuning;
  positions: Position[];
  onChange: (changes: Partial<Region>) => void;
}

export function RegionCard({ region, tuning, positions, onChange }: RegionCardProps): ReactElement {
  const { t } = useTranslation();
  const { cardWidth } = useLayout();
  const { formatPitchClass } = useNoteNames();
  const { stringCount, openNotes } = tuning;
  const allStrings = listStrings(stringCount);
  const areAllSelected = region.strings.length === stringCount;
  const fitsOneRow = cardWidth / stringCount >= MIN_TOUCH_SIZE;

  function toggleString(toggled: number): void {
    onChange({
      strings: allStrings.filter(
        (string) => region.strings.includes(string) !== (string === toggled),
      ),
    });
  }

  return (
    <Card style={styles.card}>
      <Column>
        <CardHeader title={t("setup.strings")}>
          <TextButton
            label={t(areAllSelected ? "setup.clearStrings" : "setup.selectAllStrings")}
            color="secondaryText"
            onPress={() => onChange({ strings: areAllSelected ? [] : allStrings })}
          />
        </CardHeader>
        <Grid columnCount={fitsOneRow ? stringCount : Math.ceil(stringCount / 2)} gap={6}>
          {listStrings(stringCount)
            .reverse()
            .map((string) => {
              const pitchClass = getPitchClass(openNotes[string - 1]);
              const isSelected = region.strings.includes(string);
              return (
                <Chip
                  key={string}
                  role="checkbox"
                  label={`${t("common.string", { string })}, ${formatPitchClass(pitchClass)}`}
                  isSelected={isSelected}
                  onPress={() => toggleString(string)}
                  hitSlop={3}
                  style={styles.chip}
                  renderContent={(color) => (
                    <>
                      <NoteLabel note={pitchClass} variant="headline" color={color} isStacked />
                      <Row gap="xxs">
                        {isSelected && (
                          <Icon glyph={CheckIcon} color={color} size={11} strokeWidth={3} />
                        )}
                        <AppText variant="microBold" color={color}>
                          {string}
                        </AppText>
                      </Row>
                    </>
                  )}
                />
              );
            })}
        </Grid>
      </Column>
      <Column>
        <CardHeader title={t("setup.frets")}>
          <AppText variant="headline" isNumeric>{`${region.fretFrom} – ${region.fretTo}`}</AppText>
        </CardHeader>
        <Slider
          values={[region.fretFrom, region.fretTo]}
          labels={[t("setup.fretFrom"), t("setup.fretTo")]}
          minimum={0}
          maximum={MAX_FRET}
          width={cardWidth}
          onChange={([fretFrom, fretTo]) => onChange({ fretFrom, fretTo })}
        />
        <RegionPreview stringCount={stringCount} positions={positions} width={cardWidth} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.lg },
  chip: { flexGrow: 1, minHeight: 52 },
});
