export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  /** Keys that hold nothing are left out. */
  read(keys: readonly string[]): Promise<Map<string, string>>;
  write(key: string, text: string): Promise<void>;
  remove(keys: readonly string[]): Promise<void>;
}
