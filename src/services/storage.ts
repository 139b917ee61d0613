/** Persistent text by key. Calls take effect in the order in which they were made. */
export interface KeyValueStore {
  /** Every stored entry. */
  readAll(): Promise<Map<string, string>>;
  /** Stores the entries in one transaction: all of them or none. */
  writeMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

/** The session token, in the keychain. It can outlive an uninstall on iOS. */
export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  remove(): Promise<void>;
}
