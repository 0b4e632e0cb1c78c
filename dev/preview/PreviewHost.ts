import { createStore } from "zustand/vanilla";

import { systemClock } from "@/services/clock";
import type { Services } from "@/services/services";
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
  readonly launch = createStore(() => ({ count: 0, services: this.createServices(Math.random) }));

  restart(random = Math.random): void {
    this.launch.setState(({ count }) => ({
      count: count + 1,
      services: this.createServices(random),
    }));
  }

  /** Replaces the stored data. With `seed`, the questions are reproducible. */
  async loadSample(options: SampleOptions, seed?: number): Promise<void> {
    this.storage.replaceValues(await createSampleValues(options));
    this.restart(seed === undefined ? Math.random : createSeededRandom(seed));
  }

  /** Adds values without mirroring them to localStorage, which holds only about 5 MB. */
  loadInMemory(values: [string, string][]): void {
    for (const [key, value] of values) this.storage.values.set(key, value);
    this.restart();
  }

  corruptSettings(): void {
    this.loadInMemory([["fretwren/settings", "{"]]);
  }

  setReadsFailing(isFailing: boolean): void {
    this.storage.failingReadKeys.clear();
    if (isFailing) this.storage.failingReadKeys.add("fretwren/sessions");
    this.restart();
  }

  private createServices(random: () => number): Services {
    const { storage, system, pitchInput, audioOutput } = this;
    return { storage, system, pitchInput, audioOutput, clock: systemClock, random };
  }
}
