import { decodeWav } from "@/lib/audio/wav";

import type { ClickSounds } from "./audioOutput";

/** Decodes the bundled samples. `readAsset` returns the bytes of a Metro asset module. */
export async function loadClickAssets(
  readAsset: (assetModule: number) => Promise<Uint8Array>,
): Promise<ClickSounds> {
  const [clickBytes, accentBytes] = await Promise.all([
    readAsset(require("../../../assets/sounds/click.wav")),
    readAsset(require("../../../assets/sounds/accent.wav")),
  ]);
  return { click: decodeWav(clickBytes), accent: decodeWav(accentBytes) };
}
