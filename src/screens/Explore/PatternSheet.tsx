import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { Row } from "@/components/ui/Stack";
import { PATTERN_GROUPS, type PatternGroup, type PatternId } from "@/lib/music/patterns";

interface PatternSheetProps {
  isVisible: boolean;
  patternId: PatternId;
  onChange: (patternId: PatternId) => void;
  onClose: () => void;
  /** Shown above the patterns. */
  children: ReactNode;
}

export function PatternSheet({
  isVisible,
  patternId,
  onChange,
  onClose,
  children,
}: PatternSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isVisible={isVisible} title={t("explore.sheetTitle")} onClose={onClose}>
      {children}
      {Object.entries(PATTERN_GROUPS).map(([group, patterns]) => (
        <Section key={group} title={t(`explore.groups.${group as PatternGroup}`)}>
          <Row style={styles.chips}>
            {(Object.keys(patterns) as PatternId[]).map((id) => (
              <Chip
                key={id}
                label={t(`explore.patterns.${id}`)}
                isSelected={id === patternId}
                onPress={() => {
                  onChange(id);
                  onClose();
                }}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}

// In a centred wrapping row, Yoga grows each chip to the height of all the lines together.
const styles = StyleSheet.create({ chips: { flexWrap: "wrap", alignItems: "stretch" } });
