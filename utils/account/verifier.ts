// Recognises an account's last password without keeping it.
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex } from "@noble/hashes/utils.js";
import { newId } from "../device/ids";

export interface Verifier {
  salt: string;
  hash: string;
}

/** 8 MB. Hermes interprets JavaScript, so a server's cost would hold up sign-in for many seconds. */
const COST = { N: 2 ** 13, r: 8, p: 1, dkLen: 32, asyncTick: 100 };

export async function makeVerifier(password: string, salt = newId()): Promise<Verifier> {
  return { salt, hash: bytesToHex(await scryptAsync(password.normalize("NFKC"), salt, COST)) };
}

export async function matchesVerifier(password: string, verifier: Verifier): Promise<boolean> {
  return (await makeVerifier(password, verifier.salt)).hash === verifier.hash;
}
