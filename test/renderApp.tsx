import { act, render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { App } from "@/App";
import { systemClock } from "@/services/clock";

import { FakePitchInput } from "../dev/audio/FakePitchInput";
import { FakeSystem } from "../dev/FakeSystem";
import { createSampleValues, type SampleOptions } from "../dev/sampleData";
import { FakeAudioOutput } from "./FakeAudioOutput";
import { MemoryStorage } from "./MemoryStorage";
import { createSeededRandom } from "./seededRandom";

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

interface RenderOptions extends SampleOptions {
  storage?: MemoryStorage;
  permission?: FakePitchInput["permission"];
  random?: () => number;
  fontScale?: number;
}

/** Advances Jest's fake timers, which are the app's clock, and settles the resulting updates. */
export async function advanceTime(durationMs: number) {
  // In steps, so that React runs its effects between timers as it does on a device.
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(remainingMs, 100);
    await act(() => jest.advanceTimersByTimeAsync(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

/** Launches the real app on fake services, on a 390 by 844 phone. */
export async function renderApp({
  storage,
  permission,
  random,
  fontScale = 1,
  ...sample
}: RenderOptions = {}) {
  const window = { ...PHONE_METRICS.frame, scale: 3, fontScale };
  Dimensions.set({ window, screen: window });
  const services = {
    storage:
      storage ??
      new MemoryStorage(Object.keys(sample).length > 0 ? await createSampleValues(sample) : []),
    clock: systemClock,
    random: random ?? createSeededRandom(1),
    system: new FakeSystem(),
    pitchInput: new FakePitchInput(),
    audioOutput: new FakeAudioOutput(),
  };
  if (permission) services.pitchInput.permission = permission;
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return services;
}

/** Ends the app without warning and launches it again on the same stored values. */
export async function restartApp(storage: MemoryStorage) {
  const values = [...storage.values];
  screen.unmount();
  return renderApp({ storage: new MemoryStorage(values) });
}

export async function setForeground(system: FakeSystem, isForeground: boolean) {
  await act(async () => system.status.setState({ isForeground }));
}
