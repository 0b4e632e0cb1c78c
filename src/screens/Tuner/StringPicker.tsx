import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { NoteLabel } from "@/components/NoteLabel";
import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Chip } from "@/components/ui/Chip";
import { Grid } from "@/components/ui/Grid";
import { Icon } from "@/components/ui/Icon";
import { CheckIcon } from "@/components/ui/icons";
import { SwitchRow } from "@/components/ui/SettingRow";
import { Row } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useNoteNames } from "@/hooks/useNoteNames";
import { listStrings } from "@/lib/music/positions";
import { spacing } from "@/themes/theme";

interface StringPickerProps {
  openNotes: number[];
  activeString: number;
  tunedStrings: number[];
  isAuto: boolean;
  onSelect: (string: number) => void;
  onAutoChange: (isAuto: boolean) => void;
}

export function StringPicker({
  openNotes,
  activeString,
  tunedStrings,
  isAuto,
  onSelect,
  onAutoChange,
}: StringPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNote } = useNoteNames();
  const { isShort, isLargeText } = useLayout();
  return (
    <Card style={styles.card}>
      <SwitchRow label={t("tuner.auto")} value={isAuto} onChange={onAutoChange} />
      <Grid
        columnCount={isLargeText ? 2 : Math.ceil(openNotes.length / 2)}
        gap={isShort ? 6 : spacing.sm}
      >
        {listStrings(openNotes.length)
          .reverse()
          .map((string) => {
            const midi = openNotes[string - 1];
            const isTuned = tunedStrings.includes(string);
            const name = t("common.string", { string });
            return (
              <Chip
                key={string}
                label={[name, formatNote(midi), ...(isTuned ? [t("tuner.inTune")] : [])].join(", ")}
                isSelected={string === activeString}
                onPress={() => onSelect(string)}
                style={!isShort && styles.tallChip}
                renderContent={(chipColor) => {
                  const color = isTuned && string !== activeString ? "success" : chipColor;
                  return (
                    <>
                      <Row gap="xxs">
                        {isTuned && (
                          <Icon glyph={CheckIcon} color={color} size={12} strokeWidth={3.5} />
                        )}
                        <NoteLabel note={midi} hasOctave variant="headline" color={color} />
                      </Row>
                      <AppText variant="micro" color={color}>
                        {name}
                      </AppText>
                    </>
                  );
                }}
              />
            );
          })}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: 0, paddingBottom: spacing.md, paddingHorizontal: spacing.md },
  tallChip: { minHeight: 60 },
});
