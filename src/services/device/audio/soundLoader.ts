import { Directory, File, Paths } from "expo-file-system";

import { encodeWav } from "@/lib/audio/wav";
import type { AudioOutput } from "@/services/audio/audioOutput";
import type { AudioSession } from "@/services/audio/audioSession";

import { loadPlayerSound } from "./playerSound";

/** expo-audio plays files, not buffers, so each sound has a cache file until it is released. */
export function createSoundLoader(session: AudioSession): AudioOutput["loadSound"] {
  const directory = new Directory(Paths.cache, "sounds");
  let fileCount = 0;

  function createFile(): File {
    // A process that was killed while playing leaves its files behind.
    if (fileCount === 0 && directory.exists) directory.delete();
    const file = new File(directory, `${fileCount++}.wav`);
    file.create({ intermediates: true });
    return file;
  }

  return async (audio, options) => {
    const disposers = [await session.acquirePlaybackLock()];

    function release(): void {
      while (disposers.length > 0) disposers.pop()?.();
    }

    try {
      const file = createFile();
      disposers.push(() => {
        // The system can purge the cache at any time, and deleting a missing file throws.
        if (file.exists) file.delete();
      });
      file.write(encodeWav(audio));
      const sound = await loadPlayerSound(file.uri, options);
      disposers.push(sound.release);
      return { ...sound, release };
    } catch (error) {
      release();
      throw error;
    }
  };
}
