import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

/** Random identifiers and hashes. */
export const crypto = {
  createUuid: () => randomUUID(),

  /** Returns the SHA-256 of a Uint8Array in lower-case hexadecimal. */
  async hashSha256(bytes) {
    const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
