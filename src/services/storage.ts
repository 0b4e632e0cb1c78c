/** A persistent string map. Any call may reject. */
export interface KeyValueStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}
