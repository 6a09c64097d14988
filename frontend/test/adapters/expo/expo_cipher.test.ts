import { aesDecryptAsync, aesEncryptAsync, AESSealedData } from 'expo-crypto';

import { expoCipher } from '@/adapters/expo/expo_cipher';
import { nodeCipher } from '@test/fakes/adapters/node_cipher';

jest.mock('expo-crypto', () => ({
  AESEncryptionKey: { import: async () => 'imported key' },
  AESSealedData: { fromParts: jest.fn() },
  aesDecryptAsync: jest.fn(),
  aesEncryptAsync: jest.fn(async () => ({
    combined: async (format: string) => `combined ${format}`,
  })),
}));

const PLAINTEXT = 'Міа 👶';

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(aesDecryptAsync).mockResolvedValue(Uint8Array.from(Buffer.from(PLAINTEXT)));
});

it('encrypts UTF-8 bytes, since the module would read a string as base64', async () => {
  await expoCipher.encrypt(PLAINTEXT, 'key');

  expect(aesEncryptAsync).toHaveBeenCalledWith(new TextEncoder().encode(PLAINTEXT), 'imported key');
});

it('returns the IV, data and tag as one base64 string', async () => {
  expect(await expoCipher.encrypt(PLAINTEXT, 'key')).toBe('combined base64');
});

it('splits a stored ciphertext after its 12-byte IV', async () => {
  const key = await nodeCipher.generateKey();
  const ciphertext = await nodeCipher.encrypt(PLAINTEXT, key);
  const bytes = Buffer.from(ciphertext, 'base64');

  await expoCipher.decrypt(ciphertext, key);

  expect(AESSealedData.fromParts).toHaveBeenCalledWith(
    bytes.subarray(0, 12).toString('base64'),
    bytes.subarray(12).toString('base64'),
    16,
  );
});

it('decodes the decrypted bytes as UTF-8', async () => {
  expect(await expoCipher.decrypt('ciphertext', 'key')).toBe(PLAINTEXT);
});
