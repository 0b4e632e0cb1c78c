import { createStore } from "zustand/vanilla";

import { systemClock } from "@/services/clock";
import type { Services } from "@/services/services";
import { MemoryStorage } from "@test/MemoryStorage";
import { createSeededRandom } from "@test/seededRandom";

import { BrowserAudioOutput } from "../audio/BrowserAudioOutput";
import { FakePitchInput } from "../audio/FakePitchInput";
import { FakeSystem } from "../FakeSystem";
import { createSampleValues, type SampleOptions } from "../sampleData";
import { BrowserStorage } from "./BrowserStorage";

declare global {
  interface Window {
    /** Used by the preview's panel and by the scripts that drive Chromium. */
    previewHost: PreviewHost;
  }
}

/** The fakes behind the preview, and the actions that relaunch the app on them. */
export class PreviewHost {
  readonly storage = new BrowserStorage();
  readonly system = new FakeSystem();
  readonly pitchInput = new FakePitchInput();
  readonly audioOutput = new BrowserAudioOutput();
  readonly launch = createStore(() => ({ count: 0, services: this.createServices({}) }));

  restart(overrides: Partial<Services> = {}): void {
    this.launch.setState(({ count }) => ({
      count: count + 1,
      services: this.createServices(overrides),
    }));
  }

  /** Replaces the stored data. With `seed`, the questions are reproducible. */
  async loadSample(options: SampleOptions, seed?: number): Promise<void> {
    this.storage.replaceValues(await createSampleValues(options));
    this.restart(seed === undefined ? {} : { random: createSeededRandom(seed) });
  }

  /** Launches on values that are kept in memory only, since localStorage holds about 5 MB. */
  prepareLargeStorage(values: [string, string][]): () => void {
    const storage = new MemoryStorage(values);
    return () => this.restart({ storage });
  }

  corruptSettings(): void {
    this.storage.values.set("fretwren/settings", "{");
    this.restart();
  }

  setReadsFailing(isFailing: boolean): void {
    this.storage.failingReadKeys.clear();
    if (isFailing) this.storage.failingReadKeys.add("fretwren/sessions");
    this.restart();
  }

  private createServices(overrides: Partial<Services>): Services {
    const { storage, system, pitchInput, audioOutput } = this;
    return {
      storage,
      system,
      pitchInput,
      audioOutput,
      clock: systemClock,
      random: Math.random,
      ...overrides,
    };
  }
}
