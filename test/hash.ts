import { createHash } from "node:crypto";

/** SHA-256 by Node, so that a test never checks the product's hash against itself. */
export const hashOf = (bytes: Uint8Array) => createHash("sha256").update(bytes).digest("hex");
