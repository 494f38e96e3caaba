import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';

// The part of expo-crypto that the app uses, with real AES-GCM in the same layout: IV, text, tag.
export { randomUUID };
export const getRandomBytes = (count) => Uint8Array.from(randomBytes(count));
export const AESEncryptionKey = { import: async (bytes) => bytes };
export const AESSealedData = {
  fromCombined: (bytes) => ({
    sealed: Buffer.copyBytesFrom(bytes),
    combinedSize: bytes.length,
    ivSize: 12,
    tagSize: 16,
  }),
};

export async function aesEncryptAsync(bytes, key) {
  const iv = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', key, iv);
  const sealed = Buffer.concat([iv, cipher.update(bytes), cipher.final(), cipher.getAuthTag()]);
  return { combined: async (encoding) => sealed.toString(encoding) };
}

export async function aesDecryptAsync({ sealed }, key) {
  const cipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
  cipher.setAuthTag(sealed.subarray(-16));
  return Uint8Array.from(Buffer.concat([cipher.update(sealed.subarray(12, -16)), cipher.final()]));
}
