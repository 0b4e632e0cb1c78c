import { Asset } from "expo-asset";
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { File } from "expo-file-system";

import type { AudioOutput } from "@/services/audio/audioOutput";
import { createAudioSession } from "@/services/audio/audioSession";
import { loadClickAssets } from "@/services/audio/clickAssets";
import { mapPermissions } from "@/services/audio/permissionMapping";
import type { PitchInput } from "@/services/audio/pitchInput";

import { sessionDriver } from "./sessionDriver";
import { createSoundLoader } from "./soundLoader";

async function readAsset(assetModule: number): Promise<Uint8Array> {
  const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset ${assetModule} has no localUri`);
  return new File(localUri).bytes();
}

/** Call once per process: the returned services share the one audio session. */
export function createDeviceAudio(): { pitchInput: PitchInput; audioOutput: AudioOutput } {
  const session = createAudioSession(sessionDriver);
  return {
    pitchInput: {
      ...mapPermissions(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
      openStream: session.openStream,
    },
    audioOutput: {
      loadClickSounds: () => loadClickAssets(readAsset),
      loadSound: createSoundLoader(session),
    },
  };
}
