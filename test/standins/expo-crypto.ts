import { createHash, randomFillSync } from "node:crypto";

export const CryptoDigestAlgorithm = { SHA256: "SHA-256" };

export const getRandomValues = randomFillSync;

export async function digest(algorithm: string, data: Uint8Array) {
  return new Uint8Array(createHash(algorithm.replace("-", "")).update(data).digest()).buffer;
}
