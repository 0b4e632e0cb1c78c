import type { z } from "zod/v3";
import { createStore } from "zustand/vanilla";

import type { Clock } from "@/services/clock";
import type { KeyValueStorage } from "@/services/storage";

import {
  type Collection,
  decodeValue,
  encodeValue,
  getBackupKey,
  getStorageKey,
  HISTORY_COLLECTIONS,
  isCollectionKey,
  NewerFormatError,
  PENDING_RESET_KEY,
  type ValueAddress,
} from "./storageFormat";
import { createWriteQueue } from "./writeQueue";

export interface StorageStatus {
  /** A value was invalid; it was copied to a backup key and replaced by its default. */
  hasInvalidValue: boolean;
  /** These could not be read or have a newer format. Their stored values are not overwritten. */
  lockedCollections: Collection[];
  hasWriteFailure: boolean;
}

/** Reads and writes validated, versioned values without ever discarding an unreadable one. */
export class Repository {
  readonly status = createStore<StorageStatus>(() => ({
    hasInvalidValue: false,
    lockedCollections: [],
    hasWriteFailure: false,
  }));

  private readonly queue = createWriteQueue((hasWriteFailure) =>
    this.status.setState({ hasWriteFailure }),
  );
  /** The latest value per key that is queued, or withheld because its collection is locked. */
  private readonly unsavedValues = new Map<string, { address: ValueAddress; data: unknown }>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly clock: Clock,
  ) {}

  /**
   * Reads a value at launch. Returns undefined if it is absent, and the result of
   * `createFallback` if it is unreadable. Never rejects.
   */
  async load<Data>(
    address: ValueAddress,
    schema: z.ZodType<Data>,
    createFallback: () => Data | Promise<Data>,
  ): Promise<Data | undefined> {
    let text: string | null = null;
    try {
      text = await this.storage.get(getStorageKey(address));
      return text === null ? undefined : decodeValue(text, schema);
    } catch (error) {
      const fallback = await createFallback();
      if (text === null || error instanceof NewerFormatError) this.lock(address.collection);
      else this.backUpInvalidValue(address, text);
      // Withheld from a locked collection until `unlockAll`.
      this.write(address, fallback);
      return fallback;
    }
  }

  /** Reads an archive on demand. Returns undefined if it is absent; rejects if it is unreadable. */
  async read<Data>(address: ValueAddress, schema: z.ZodType<Data>): Promise<Data | undefined> {
    const key = getStorageKey(address);
    const unsaved = this.unsavedValues.get(key);
    if (unsaved) return unsaved.data as Data;
    const text = await this.storage.get(key);
    return text === null ? undefined : decodeValue(text, schema);
  }

  /** Checks for a value without reading it. Returns false if the keys cannot be listed. */
  async hasValue(address: ValueAddress): Promise<boolean> {
    const keys = await this.storage.listKeys().catch((): string[] => []);
    return keys.includes(getStorageKey(address));
  }

  /** Queues `data`, which must not be mutated afterwards. */
  write(address: ValueAddress, data: unknown): void {
    const key = getStorageKey(address);
    const unsaved = { address, data };
    this.unsavedValues.set(key, unsaved);
    if (this.isLocked(address.collection)) return;
    this.queue.enqueue(async () => {
      await this.storage.set(key, encodeValue(data));
      if (this.unsavedValues.get(key) === unsaved) this.unsavedValues.delete(key);
    });
  }

  flush(): Promise<void> {
    return this.queue.flush();
  }

  isLocked(collection: Collection): boolean {
    return this.status.getState().lockedCollections.includes(collection);
  }

  lock(collection: Collection): void {
    if (this.isLocked(collection)) return;
    this.status.setState((state) => ({
      lockedCollections: [...state.lockedCollections, collection],
    }));
  }

  /** Allows writes to the locked collections. Requires the player's consent. */
  unlockAll(): void {
    this.status.setState({ lockedCollections: [] });
    for (const { address, data } of this.unsavedValues.values()) this.write(address, data);
  }

  /** Removes all history. A marker key makes the removal resumable after a process kill. */
  clearHistory(): void {
    for (const key of this.unsavedValues.keys()) {
      if (isHistoryKey(key)) this.unsavedValues.delete(key);
    }
    this.status.setState((state) => ({
      lockedCollections: state.lockedCollections.filter(
        (collection) => !isHistoryKey(getStorageKey({ collection })),
      ),
    }));
    this.queue.enqueue(async () => {
      await this.storage.set(PENDING_RESET_KEY, encodeValue(true));
      await this.storage.remove((await this.storage.listKeys()).filter(isHistoryKey));
      await this.storage.remove([PENDING_RESET_KEY]);
    });
  }

  async isResetPending(): Promise<boolean> {
    return (await this.storage.get(PENDING_RESET_KEY).catch(() => null)) !== null;
  }

  private backUpInvalidValue(address: ValueAddress, text: string): void {
    const backupKey = getBackupKey(address, this.clock.getEpochMs());
    this.queue.enqueue(() => this.storage.set(backupKey, text));
    this.status.setState({ hasInvalidValue: true });
  }
}

function isHistoryKey(key: string): boolean {
  return HISTORY_COLLECTIONS.some((collection) => isCollectionKey(key, collection));
}
