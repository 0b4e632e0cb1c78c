import { MemoryStorage } from "@test/MemoryStorage";

/** Mirrors the in-memory values to localStorage, so that they survive a page reload. */
export class BrowserStorage extends MemoryStorage {
  constructor() {
    super(Object.entries<string>(localStorage));
  }

  replaceValues(values: [string, string][]): void {
    this.values.clear();
    localStorage.clear();
    for (const [key, value] of values) {
      this.values.set(key, value);
      localStorage.setItem(key, value);
    }
  }

  override async set(key: string, value: string): Promise<void> {
    await super.set(key, value);
    localStorage.setItem(key, value);
  }

  override async remove(keys: readonly string[]): Promise<void> {
    await super.remove(keys);
    for (const key of keys) localStorage.removeItem(key);
  }
}
