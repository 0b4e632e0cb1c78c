import { useIsFocused } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";

import { convertMidiToFrequency } from "@/lib/music/frequency";
import { createNotePlayer } from "@/services/audio/notePlayer";

import { useAppContext } from "./useAppContext";
import { useSetting } from "./usePreferences";
import { useSystemStatus } from "./useSystem";

interface NotePlayback {
  isPlaying: boolean;
  hasFailed: boolean;
  playNote(midi: number): void;
  stop(): void;
}

/** Plays synthesized notes at the A4 reference; silent once the screen or the app is left. */
export function useNotePlayer(): NotePlayback {
  const { audioOutput } = useAppContext();
  const a4Hz = useSetting("a4Hz");
  const isFocused = useIsFocused();
  const isForeground = useSystemStatus("isForeground");
  const [player] = useState(() => createNotePlayer(audioOutput));
  // A count, because a replaced note ends after its successor has started.
  const [playingCount, setPlayingCount] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(
    () => (isFocused && isForeground ? player.stop : undefined),
    [player, isFocused, isForeground],
  );

  const playNote = useCallback(
    async (midi: number) => {
      setPlayingCount((count) => count + 1);
      const result = await player.play(convertMidiToFrequency(midi, a4Hz));
      setPlayingCount((count) => count - 1);
      setHasFailed(result === "failed");
    },
    [player, a4Hz],
  );

  return { isPlaying: playingCount > 0, hasFailed, playNote, stop: player.stop };
}
