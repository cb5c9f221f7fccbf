/** Small text values by key. Android cannot read back a value over about 2 MB. */
export interface KeyValueStore {
  keys(): Promise<readonly string[]>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: [key: string, value: string][]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
}
