// The share sheet. It keeps what a receiving app would have read.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

export const shared: { name: string; mimeType?: string; bytes: Buffer }[] = [];

let open = false;

export async function shareAsync(url: string, { mimeType }: { mimeType?: string } = {}) {
  if (open) throw new Error("Another share request is being processed now.");
  const file = fileURLToPath(url);
  open = true;
  try {
    shared.push({ name: path.basename(file), mimeType, bytes: await fs.promises.readFile(file) });
  } finally {
    open = false;
  }
}
