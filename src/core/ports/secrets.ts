/** Passwords, encrypted under a key that stays on this device. */
export interface PasswordVault {
  /** Null when none was saved, or when it can no longer be decrypted. */
  read(id: string): Promise<string | null>;
  write(id: string, password: string): Promise<void>;
  remove(id: string): Promise<void>;
}

/** Storage that the device's keystore protects. Keys hold only letters, digits, `.`, `-` and `_`. */
export interface SecureStorage {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
