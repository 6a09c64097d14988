import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

import type { Cipher } from '@/adapters/cipher';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

export const nodeCipher: Cipher = {
  generateKey: async () => randomBytes(KEY_BYTES).toString('base64'),

  async encrypt(plaintext, key) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
    const parts = [iv, cipher.update(plaintext, 'utf8'), cipher.final(), cipher.getAuthTag()];
    return Buffer.concat(parts).toString('base64');
  },

  async decrypt(ciphertext, key) {
    const bytes = Buffer.from(ciphertext, 'base64');
    const iv = bytes.subarray(0, IV_BYTES);
    const decipher = createDecipheriv(ALGORITHM, Buffer.from(key, 'base64'), iv);
    decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    const parts = [decipher.update(bytes.subarray(IV_BYTES, -TAG_BYTES)), decipher.final()];
    return Buffer.concat(parts).toString('utf8');
  },
};
