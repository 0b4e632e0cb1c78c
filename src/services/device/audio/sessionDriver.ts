import { AudioModule, setAudioModeAsync } from "expo-audio";

import type { AudioSessionDriver } from "@/services/audio/audioSession";
import { createFrameAssembler } from "@/services/audio/frameAssembler";
import type { PitchFrame } from "@/services/audio/pitchInput";

const STREAM_OPTIONS = { sampleRate: 44_100, channels: 1, encoding: "float32" };

async function startMicrophone(onFrame: (frame: PitchFrame) => void): Promise<() => void> {
  const addChunk = createFrameAssembler(onFrame);
  const stream = new AudioModule.AudioStream(STREAM_OPTIONS);
  const subscription = stream.addListener("audioStreamBuffer", ({ data, sampleRate, channels }) => {
    // Several channels arrive only when iOS falls back to the hardware format, which is planar.
    const samples = new Float32Array(data);
    addChunk(samples.subarray(0, samples.length / channels), sampleRate);
  });

  function stopMicrophone(): void {
    subscription.remove();
    stream.stop();
    stream.release();
  }

  try {
    await stream.start();
  } catch (error) {
    stopMicrophone();
    throw error;
  }
  return stopMicrophone;
}

async function configurePlayback(): Promise<void> {
  // On iOS a stream leaves the session in measurement mode, which only "doNotMix" resets.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "doNotMix" });
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
}

export const sessionDriver: AudioSessionDriver = { startMicrophone, configurePlayback };
