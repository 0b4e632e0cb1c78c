import { type ReactElement, useRef, useSyncExternalStore } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { Button } from "@/components/ui/Button";
import { ListCard } from "@/components/ui/Card";
import { Grid } from "@/components/ui/Grid";
import { Header } from "@/components/ui/Header";
import { VolumeXIcon } from "@/components/ui/icons";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { SegmentedRow, SettingRow, SwitchRow } from "@/components/ui/SettingRow";
import { Spacer } from "@/components/ui/Stack";
import { Stepper } from "@/components/ui/Stepper";
import { useAppContext } from "@/hooks/useAppContext";
import { useLayout } from "@/hooks/useLayout";
import { usePreferences } from "@/hooks/usePreferences";
import { useKeepAwake } from "@/hooks/useSystem";
import { createRange } from "@/lib/arrays";
import {
  MAX_BEATS_PER_BAR,
  MAX_CLICKS_PER_BEAT,
  MIN_BEATS_PER_BAR,
  MIN_CLICKS_PER_BEAT,
} from "@/lib/metronome/config";
import { addTap, getTappedTempo } from "@/lib/metronome/tapTempo";

import { BeatDots } from "./BeatDots";
import { TempoControl } from "./TempoControl";
import { useMetronome } from "./useMetronome";

const CLICKS_PER_BEAT_OPTIONS = createRange(MIN_CLICKS_PER_BEAT, MAX_CLICKS_PER_BEAT);

export function MetronomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { preferences, clock } = useAppContext();
  const { isLargeText } = useLayout();
  const config = usePreferences(({ metronome }) => metronome);
  const engine = useMetronome(config);
  const isRunning = useSyncExternalStore(engine.subscribe, () => engine.getSnapshot().isRunning);
  const isSoundUnavailable = useSyncExternalStore(
    engine.subscribe,
    () => engine.getSnapshot().isSoundUnavailable,
  );
  const tapTimesMs = useRef<number[]>([]);
  useKeepAwake();

  function handleTap(): void {
    Keyboard.dismiss();
    tapTimesMs.current = addTap(tapTimesMs.current, clock.getMonotonicMs());
    const bpm = getTappedTempo(tapTimesMs.current);
    if (bpm !== null) preferences.updateMetronome({ bpm });
  }

  function handleToggle(): void {
    Keyboard.dismiss();
    if (isRunning) engine.stop();
    else engine.start(config);
  }

  return (
    <Screen header={<Header title={t("metronome.title")} />}>
      <ScreenBody hasFooter>
        {isSoundUnavailable && (
          <Notice icon={VolumeXIcon} message={t("metronome.soundUnavailable")} />
        )}
        <Spacer>
          <BeatDots
            engine={engine}
            beatsPerBar={config.beatsPerBar}
            accentFirst={config.accentFirst}
          />
        </Spacer>
        <TempoControl bpm={config.bpm} onChange={(bpm) => preferences.updateMetronome({ bpm })} />
        <Spacer>
          <ListCard>
            <SettingRow label={t("metronome.beatsPerBar")}>
              <Stepper
                label={t("metronome.beatsPerBar")}
                value={config.beatsPerBar}
                minimum={MIN_BEATS_PER_BAR}
                maximum={MAX_BEATS_PER_BAR}
                onChange={(beatsPerBar) => preferences.updateMetronome({ beatsPerBar })}
              />
            </SettingRow>
            <SegmentedRow
              label={t("metronome.clicksPerBeat")}
              values={CLICKS_PER_BEAT_OPTIONS}
              value={config.clicksPerBeat}
              getLabel={String}
              onChange={(clicksPerBeat) => preferences.updateMetronome({ clicksPerBeat })}
            />
            <SwitchRow
              label={t("metronome.accentFirst")}
              value={config.accentFirst}
              onChange={(accentFirst) => preferences.updateMetronome({ accentFirst })}
            />
          </ListCard>
        </Spacer>
      </ScreenBody>
      <ScreenFooter>
        <Grid columnCount={isLargeText ? 1 : 2}>
          <Button variant="secondary" label={t("metronome.tapTempo")} onPress={handleTap} />
          <Button label={t(isRunning ? "common.stop" : "common.start")} onPress={handleToggle} />
        </Grid>
      </ScreenFooter>
    </Screen>
  );
}
