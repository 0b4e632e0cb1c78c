import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent, useRef, useState } from "react";

import { createPitchTracker, type PitchReading, type PitchTracker } from "@/lib/pitch/pitchTracker";
import {
  type CaptureStatus,
  createMicrophoneCapture,
  type MicrophoneCapture,
} from "@/services/audio/microphoneCapture";

import { useAppContext } from "./useAppContext";
import { useMicrophonePermission } from "./useMicrophonePermission";
import { useSystemStatus } from "./useSystem";

export type MicrophoneProblem = "undetermined" | "denied" | "unavailable";

export interface Microphone {
  /** True while frames are arriving. */
  isListening: boolean;
  problem: MicrophoneProblem | null;
  /** Asks for permission, opens the system settings or retries, depending on `problem`. */
  resolveProblem(): void;
}

/** Runs pitch detection while `isEnabled` and the screen is focused and in the foreground. */
export function useMicrophone(
  isEnabled: boolean,
  onReading: (reading: PitchReading, frameDurationMs: number) => void,
): Microphone {
  const { pitchInput, system } = useAppContext();
  const { permission, requestPermission } = useMicrophonePermission();
  const isFocused = useIsFocused();
  const isForeground = useSystemStatus("isForeground");
  const shouldCapture = isEnabled && isFocused && isForeground && permission === "granted";

  const [status, setStatus] = useState<CaptureStatus>("starting");
  const captureRef = useRef<MicrophoneCapture>(null);
  const handleReading = useEffectEvent(onReading);

  useEffect(() => {
    if (!shouldCapture) return;
    let tracker: PitchTracker;
    const capture = createMicrophoneCapture(pitchInput, {
      onStatusChange: setStatus,
      onStreamStart(sampleRateHz) {
        tracker = createPitchTracker({ sampleRateHz });
      },
      onFrame({ samples, sampleRateHz }) {
        handleReading(tracker.processFrame(samples), (1000 * samples.length) / sampleRateHz);
      },
    });
    captureRef.current = capture;
    capture.start();
    return () => {
      captureRef.current = null;
      capture.stop();
    };
  }, [shouldCapture, pitchInput]);

  if (permission === "undetermined")
    return { isListening: false, problem: permission, resolveProblem: requestPermission };
  if (permission === "denied")
    return { isListening: false, problem: permission, resolveProblem: system.openAppSettings };
  return {
    isListening: shouldCapture && status === "listening",
    problem: shouldCapture && status === "unavailable" ? status : null,
    resolveProblem: () => captureRef.current?.start(),
  };
}
