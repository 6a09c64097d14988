import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';

import type { Cipher } from '../cipher';

/** The 12-byte IV encodes to exactly 16 base64 characters, without padding. */
const IV_BASE64_LENGTH = 16;
const TAG_BYTES = 16;

/** `AESSealedData.fromCombined` rejects base64 on Android; `fromParts` accepts it on both platforms. */
function parseSealedData(ciphertext: string): AESSealedData {
  const iv = ciphertext.slice(0, IV_BASE64_LENGTH);
  return AESSealedData.fromParts(iv, ciphertext.slice(IV_BASE64_LENGTH), TAG_BYTES);
}

export const expoCipher: Cipher = {
  async generateKey() {
    const key = await AESEncryptionKey.generate();
    return key.encoded('base64');
  },

  async encrypt(plaintext, key) {
    const aesKey = await AESEncryptionKey.import(key, 'base64');
    const sealedData = await aesEncryptAsync(new TextEncoder().encode(plaintext), aesKey);
    return sealedData.combined('base64');
  },

  async decrypt(ciphertext, key) {
    const aesKey = await AESEncryptionKey.import(key, 'base64');
    return new TextDecoder().decode(await aesDecryptAsync(parseSealedData(ciphertext), aesKey));
  },
};
