import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import { MicrophoneProblemState } from "@/components/MicrophoneProblemState";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { SquareIcon, Volume2Icon, VolumeXIcon } from "@/components/ui/icons";
import { Notice } from "@/components/ui/Notice";
import { Screen, ScreenBody, ScreenFooter } from "@/components/ui/Screen";
import { useMicrophone } from "@/hooks/useMicrophone";
import { useNoteNames } from "@/hooks/useNoteNames";
import { useNotePlayer } from "@/hooks/useNotePlayer";
import { useActiveTuning, useSetting } from "@/hooks/usePreferences";
import { useHaptics, useKeepAwake } from "@/hooks/useSystem";
import { convertMidiToFrequency } from "@/lib/music/frequency";
import { clearReading, INITIAL_TUNER_STATE, reduceTuner } from "@/lib/tuner/tunerState";

import { StringPicker } from "./StringPicker";
import { TunerReadout } from "./TunerReadout";

export function TunerScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, openNotes, stringCount } = useActiveTuning();
  const a4Hz = useSetting("a4Hz");
  const { formatNote } = useNoteNames();
  const playHaptic = useHaptics();
  const player = useNotePlayer();
  useKeepAwake();

  // Readings go to a store that only TunerReadout subscribes to in full.
  const [store] = useState(() => createStore(() => INITIAL_TUNER_STATE));
  const [isAuto, setIsAuto] = useState(true);
  const detectedString = useStore(store, (state) => state.string);
  const tunedStrings = useStore(store, (state) => state.tunedStrings);
  const string = detectedString ?? stringCount;
  const midi = openNotes[string - 1];
  const frequenciesHz = openNotes.map((openNote) => convertMidiToFrequency(openNote, a4Hz));

  const microphone = useMicrophone(!player.isPlaying, (reading, frameDurationMs) => {
    const previous = store.getState();
    const next = reduceTuner(previous, reading, frameDurationMs, {
      frequenciesHz,
      selectedString: isAuto ? null : previous.string,
    });
    if (next.tunedStrings.length > previous.tunedStrings.length) playHaptic("success");
    store.setState(next);
  });

  useEffect(() => {
    if (!microphone.isListening) store.setState(clearReading);
  }, [store, microphone.isListening]);

  function selectString(selected: number): void {
    setIsAuto(false);
    store.setState((state) => clearReading({ ...state, string: selected }));
  }

  return (
    <Screen
      header={
        <Header title={t("tuner.title")} subtitle={`${name} · ${t("tuner.reference", { a4Hz })}`} />
      }
    >
      <ScreenBody hasFooter>
        {player.hasFailed && <Notice icon={VolumeXIcon} message={t("common.soundUnavailable")} />}
        {microphone.problem ? (
          <MicrophoneProblemState
            problem={microphone.problem}
            onResolve={microphone.resolveProblem}
          />
        ) : (
          <TunerReadout store={store} midi={midi} isPlaying={player.isPlaying} />
        )}
        <StringPicker
          openNotes={openNotes}
          activeString={string}
          tunedStrings={tunedStrings}
          isAuto={isAuto}
          onSelect={selectString}
          onAutoChange={(isEnabled) => (isEnabled ? setIsAuto(true) : selectString(string))}
        />
      </ScreenBody>
      <ScreenFooter>
        <Button
          variant="secondary"
          icon={player.isPlaying ? SquareIcon : Volume2Icon}
          label={player.isPlaying ? t("common.stop") : t("tuner.hear", { note: formatNote(midi) })}
          onPress={player.isPlaying ? player.stop : () => player.playNote(midi)}
        />
      </ScreenFooter>
    </Screen>
  );
}
