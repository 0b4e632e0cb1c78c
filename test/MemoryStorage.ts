import type { KeyValueStorage } from "@/services/storage";

export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Reads of these keys reject. */
  readonly failingReadKeys = new Set<string>();
  /** The number of further writes and removals that succeed; later ones reject. */
  remainingWriteCount = Infinity;

  constructor(values: Iterable<[string, string]> = []) {
    this.values = new Map(values);
  }

  async get(key: string): Promise<string | null> {
    if (this.failingReadKeys.has(key)) throw new Error(`Simulated read failure for key ${key}`);
    return this.values.get(key) ?? null;
  }

  async set(key: string, value: string): Promise<void> {
    this.consumeWrite(key);
    this.values.set(key, value);
  }

  async remove(keys: readonly string[]): Promise<void> {
    for (const key of keys) {
      this.consumeWrite(key);
      this.values.delete(key);
    }
  }

  async listKeys(): Promise<string[]> {
    return [...this.values.keys()];
  }

  private consumeWrite(key: string): void {
    if (this.remainingWriteCount <= 0) throw new Error(`Simulated write failure for key ${key}`);
    this.remainingWriteCount -= 1;
  }
}
