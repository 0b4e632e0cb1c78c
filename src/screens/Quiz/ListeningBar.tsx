import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { MicIcon } from "@/components/ui/icons";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { clamp } from "@/lib/numbers";
import { ANSWER_TIMEOUT_MS } from "@/lib/quiz/playAlong";
import { MIN_TOUCH_SIZE, radius, spacing } from "@/themes/theme";

import type { PlayAlongStore } from "./usePlayAlong";

/** The meter spans this many decibels below full scale. */
const METER_RANGE_DB = 70;
const METER_STEP_COUNT = 20;

function getMeterFraction(rms: number): number {
  const fraction = clamp(1 + (20 * Math.log10(rms)) / METER_RANGE_DB, 0, 1);
  return Math.round(fraction * METER_STEP_COUNT) / METER_STEP_COUNT;
}

interface ListeningBarProps {
  store: PlayAlongStore;
  /** Replaces the time left while the timeout is not counting down. */
  status?: string;
}

/** The input level and the time left. */
export function ListeningBar({ store, status }: ListeningBarProps): ReactElement {
  const { t } = useTranslation();
  const level = useStore(store, ({ rms }) => getMeterFraction(rms));
  const seconds = useStore(store, ({ remainingMs }) => Math.ceil(remainingMs / 1000));
  const isCountingDown = seconds < ANSWER_TIMEOUT_MS / 1000;
  return (
    <Card accessible style={styles.bar}>
      <Icon glyph={MicIcon} />
      <ProgressBar fraction={level} style={styles.meter} />
      <AppText variant="caption" color="secondaryText" isNumeric style={styles.status}>
        {status === undefined || isCountingDown ? t("quiz.timeLeft", { seconds }) : status}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: spacing.sm,
    borderRadius: radius.pill,
  },
  meter: { flex: 1 },
  status: { minWidth: 56, textAlign: "right" },
});
