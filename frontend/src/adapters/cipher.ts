/** AES-256-GCM. Keys are base64; a ciphertext is base64 of a 12-byte IV, the data and a 16-byte tag. */
export interface Cipher {
  generateKey(): Promise<string>;
  encrypt(plaintext: string, key: string): Promise<string>;
  /** Rejects if `key` is wrong or `ciphertext` was modified. */
  decrypt(ciphertext: string, key: string): Promise<string>;
}
