import { t } from "i18next";
import type { ReactElement } from "react";
import { type StoreApi, useStore } from "zustand";

import { NoteLabel } from "@/components/NoteLabel";
import { AppText } from "@/components/ui/AppText";
import { Icon, type IconGlyph } from "@/components/ui/Icon";
import { ArrowDownIcon, ArrowUpIcon, CheckIcon, MicIcon, Volume2Icon } from "@/components/ui/icons";
import { Row, Spacer } from "@/components/ui/Stack";
import { useLayout } from "@/hooks/useLayout";
import { useAnnouncement } from "@/hooks/useSystem";
import { CENTS_PER_SEMITONE } from "@/lib/music/frequency";
import { isInTune, NEEDLE_RANGE_CENTS, type TunerState } from "@/lib/tuner/tunerState";
import { formatSignedInteger } from "@/locales/format";
import type { ColorName } from "@/themes/theme";

import { Gauge } from "./Gauge";

/** A screen reader queues announcements, so advice that changes sooner is not spoken. */
const ANNOUNCEMENT_DELAY_MS = 400;

interface Advice {
  text: string;
  icon: IconGlyph;
  color: ColorName;
}

function getAdvice(cents: number | undefined, isPlaying: boolean): Advice {
  if (isPlaying) return { text: t("tuner.playing"), icon: Volume2Icon, color: "secondaryText" };
  if (cents === undefined)
    return { text: t("tuner.playAString"), icon: MicIcon, color: "secondaryText" };
  if (isInTune(cents)) return { text: t("tuner.inTune"), icon: CheckIcon, color: "success" };
  const count =
    Math.abs(cents) > NEEDLE_RANGE_CENTS ? Math.round(Math.abs(cents) / CENTS_PER_SEMITONE) : 0;
  return cents < 0
    ? { text: t("tuner.tuneUp", { count }), icon: ArrowUpIcon, color: "accent" }
    : { text: t("tuner.tuneDown", { count }), icon: ArrowDownIcon, color: "accent" };
}

interface TunerReadoutProps {
  store: StoreApi<TunerState>;
  /** The target note. */
  midi: number;
  isPlaying: boolean;
}

export function TunerReadout({ store, midi, isPlaying }: TunerReadoutProps): ReactElement {
  const { isShort, contentWidth } = useLayout();
  const reading = useStore(store, (state) => state.reading);
  const { text, icon, color } = getAdvice(reading?.cents, isPlaying);
  const isSettled = useStore(store, (state) => state.zoneMs >= ANNOUNCEMENT_DELAY_MS);
  useAnnouncement(isSettled ? text : null);
  return (
    <Spacer isCentered accessible>
      <Gauge
        cents={reading?.cents ?? 0}
        color={reading ? color : "fret"}
        width={Math.min(contentWidth, isShort ? 236 : 620)}
      />
      <NoteLabel
        note={midi}
        hasOctave
        variant={isShort ? "largeTitle" : "display"}
        color={color === "accent" ? "text" : color}
      />
      <Row gap="xs">
        <Icon glyph={icon} color={color} strokeWidth={2.5} />
        <AppText
          variant={isShort ? "headline" : "heading"}
          color={color}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </AppText>
      </Row>
      <AppText color="secondaryText" isNumeric>
        {reading
          ? t("tuner.figures", {
              count: Math.round(Math.abs(reading.cents)),
              cents: formatSignedInteger(reading.cents),
              frequency: reading.frequencyHz.toFixed(1),
            })
          : " "}
      </AppText>
    </Spacer>
  );
}
