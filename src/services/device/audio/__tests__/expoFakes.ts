import { EventEmitter } from "node:events";

// Stand-ins for the parts of expo-audio and expo-file-system that the adapters call. They follow
// the packages' Swift and Kotlin source, and show nothing about a real device.

class SharedObject {
  isReleased = false;
  readonly events = new EventEmitter();

  addListener(eventName: string, listener: (event: unknown) => void) {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  release() {
    this.isReleased = true;
  }

  protected assertNotReleased() {
    if (this.isReleased) throw new Error("The shared object was released");
  }
}

class Player extends SharedObject {
  isLoaded = native.isPlayerPreloaded;
  isPlaying = false;
  seekTo = jest.fn(async () => {});

  play() {
    this.assertNotReleased();
    this.isPlaying = true;
  }

  pause() {
    this.assertNotReleased();
    this.isPlaying = false;
  }

  remove() {
    this.assertNotReleased();
  }

  emitStatus(status: object) {
    this.events.emit("playbackStatusUpdate", { timeControlStatus: "paused", ...status });
  }
}

class AudioStream extends SharedObject {
  constructor() {
    super();
    native.streams.push(this);
  }

  async start() {
    if (native.isStreamFailing) throw new Error("The microphone is in use");
  }

  stop() {
    this.assertNotReleased();
  }
}

function createNativeState() {
  return {
    players: [] as Player[],
    streams: [] as AudioStream[],
    audioModes: [] as object[],
    files: new Set<string>(),
    isPlayerPreloaded: true,
    isStreamFailing: false,
  };
}

export const native = createNativeState();

export function resetNativeState() {
  Object.assign(native, createNativeState());
}

export const expoAudio = {
  AudioModule: { AudioStream },
  setAudioModeAsync: async (mode: object) => void native.audioModes.push(mode),
  createAudioPlayer: () => {
    native.players.push(new Player());
    return native.players.at(-1);
  },
};

export const expoFileSystem = {
  Paths: { cache: "cache" },
  Directory: class {
    get exists() {
      return native.files.size > 0;
    }
    delete() {
      native.files.clear();
    }
  },
  File: class {
    uri: string;
    constructor(_directory: unknown, name: string) {
      this.uri = name;
    }
    get exists() {
      return native.files.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error("The file already exists");
      native.files.add(this.uri);
    }
    write() {}
    delete() {
      if (!native.files.delete(this.uri)) throw new Error("The file does not exist");
    }
  },
};
