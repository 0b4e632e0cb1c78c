import { Asset } from "expo-asset";

import { INT16_MAX, type PcmAudio } from "../../src/lib/audio/pcm";
import type {
  AudioOutput,
  ClickSounds,
  Sound,
  SoundOptions,
} from "../../src/services/audio/audioOutput";
import { loadClickAssets } from "../../src/services/audio/clickAssets";

async function fetchAsset(assetModule: number): Promise<Uint8Array> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function createBuffer({ samples, sampleRateHz }: PcmAudio): AudioBuffer {
  const buffer = new AudioBuffer({ length: samples.length, sampleRate: sampleRateHz });
  const channel = buffer.getChannelData(0);
  for (let index = 0; index < samples.length; index++) channel[index] = samples[index] / INT16_MAX;
  return buffer;
}

function createSound(context: AudioContext, audio: PcmAudio, options: SoundOptions): Sound {
  const buffer = createBuffer(audio);
  const source = new AudioBufferSourceNode(context, { buffer, loop: options.isLooping });
  source.onended = () => options.onEnd("stopped");
  source.connect(context.destination);
  /** The context time that corresponds to position 0. */
  let originS: number | null = null;
  let pausedAtS: number | null = null;

  function pause(): void {
    if (pausedAtS !== null) return;
    pausedAtS = context.currentTime;
    source.onended = null;
    source.disconnect();
    if (originS !== null) source.stop();
  }

  return {
    async play(positionMs) {
      if (pausedAtS !== null) return;
      originS = context.currentTime - positionMs / 1000;
      source.start(0, positionMs / 1000);
    },
    pause,
    release: pause,
    getPositionMs: () =>
      originS === null
        ? 0
        : (((pausedAtS ?? context.currentTime) - originS) % buffer.duration) * 1000,
  };
}

/** Plays the app's rendered audio through Web Audio. */
export class BrowserAudioOutput implements AudioOutput {
  /** Makes every later `loadSound` reject. */
  isFailing = false;

  private context: AudioContext | undefined;

  loadClickSounds(): Promise<ClickSounds> {
    return loadClickAssets(fetchAsset);
  }

  async loadSound(audio: PcmAudio, options: SoundOptions): Promise<Sound> {
    if (this.isFailing) throw new Error("Simulated audio failure");
    // Browsers allow a context to start only after a user gesture.
    this.context ??= new AudioContext();
    await this.context.resume();
    return createSound(this.context, audio, options);
  }
}
