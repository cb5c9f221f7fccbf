export type HashName = 'md5' | 'sha256' | 'sha384' | 'sha512';

export interface Cryptography {
  randomBytes(count: number): Promise<Uint8Array>;
  hash(name: HashName, data: Uint8Array): Promise<Uint8Array>;
  hmacSha256(key: Uint8Array, data: Uint8Array): Promise<Uint8Array>;
  pbkdf2Sha256(password: Uint8Array, salt: Uint8Array, iterations: number): Promise<Uint8Array>;
  /** AES-256-GCM. The tag follows the cipher text. */
  encrypt(
    key: Uint8Array,
    iv: Uint8Array,
    plain: Uint8Array,
    boundTo: Uint8Array,
  ): Promise<Uint8Array>;
  decrypt(
    key: Uint8Array,
    iv: Uint8Array,
    sealed: Uint8Array,
    boundTo: Uint8Array,
  ): Promise<Uint8Array>;
  certificateNamesHost(der: Uint8Array, host: string): Promise<boolean>;
}
