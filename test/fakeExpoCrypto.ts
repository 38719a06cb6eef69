import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const KEY_SIZE = 32;
const IV_SIZE = 12;
const TAG_SIZE = 16;

function createKey(bytes: Buffer) {
  if (bytes.length !== KEY_SIZE) throw new Error(`key size=${bytes.length} is invalid`);
  return { bytes, encoded: async (encoding: BufferEncoding) => bytes.toString(encoding) };
}

function createSealedData(combined: Uint8Array) {
  if (typeof combined === 'string') throw new TypeError('On Android, fromCombined accepts bytes only');
  const bytes = Buffer.from(combined);
  return {
    bytes,
    combinedSize: bytes.length,
    ivSize: IV_SIZE,
    tagSize: TAG_SIZE,
    combined: async (encoding: 'base64') => bytes.toString(encoding),
  };
}

/** The parts of expo-crypto that the app uses, on Node's crypto. The library's own Jest mock does nothing. */
export const fakeExpoCrypto = {
  randomUUID,
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm: string, text: string) =>
    createHash(algorithm).update(text).digest('hex'),

  AESEncryptionKey: {
    generate: async () => createKey(randomBytes(KEY_SIZE)),
    import: async (text: string, encoding: BufferEncoding) => createKey(Buffer.from(text, encoding)),
  },
  AESSealedData: { fromCombined: createSealedData },

  async aesEncryptAsync(plaintext: Uint8Array, key: { bytes: Buffer }) {
    const iv = randomBytes(IV_SIZE);
    const cipher = createCipheriv(ALGORITHM, key.bytes, iv);
    return createSealedData(
      Buffer.concat([iv, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]),
    );
  },

  async aesDecryptAsync({ bytes }: { bytes: Buffer }, key: { bytes: Buffer }) {
    const decipher = createDecipheriv(ALGORITHM, key.bytes, bytes.subarray(0, IV_SIZE));
    decipher.setAuthTag(bytes.subarray(-TAG_SIZE));
    const plaintext = Buffer.concat([decipher.update(bytes.subarray(IV_SIZE, -TAG_SIZE)), decipher.final()]);
    // Android returns its whole output buffer, which may be larger than the plaintext.
    return Uint8Array.from(Buffer.concat([plaintext, Buffer.alloc(TAG_SIZE)]));
  },
};
