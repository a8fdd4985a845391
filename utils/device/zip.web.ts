// The ZIP is a Blob of headers and the stored files themselves, which the browser reads as it
// downloads. Nothing is copied first, so it needs neither quota nor memory for its size.
import { buf as crc32 } from "crc-32";
import pLimit from "p-limit";
import { blobAt } from "./files.web";
import { download } from "./share.web";
import { ZIP_TYPE, type ZipJob, type ZipLimits } from "./zipJob";
import { layOutZip, type Entry } from "./zipLayout";

export const ZIP_LIMITS: ZipLimits = { files: 65_000, spaceNeeded: () => 0 };

/** Enough that the next file is on its way while this one is summed. */
const READS_AT_ONCE = 4;

export async function shareZip({ name, files, text, signal, onProgress }: ZipJob): Promise<void> {
  let done = 0;
  try {
    const entries = await pLimit(READS_AT_ONCE).map(files, async (file) => {
      signal.throwIfAborted();
      const entry = await toEntry(file.name, await blobAt(file.path));
      onProgress(++done / files.length);
      return entry;
    });
    const note = await toEntry(text.name, new Blob([text.content]));
    signal.throwIfAborted();
    download(layOutZip([note, ...entries], new Date()), name, ZIP_TYPE);
  } catch (error) {
    if (!signal.aborted) throw error;
  }
}

async function toEntry(name: string, content: Blob): Promise<Entry<Blob>> {
  const reader = content.stream().getReader();
  let crc = 0;
  for (let piece = await reader.read(); !piece.done; piece = await reader.read()) {
    crc = crc32(piece.value, crc);
    // Frees the piece now. The collector would let hundreds of megabytes of them pile up.
    piece.value.buffer.transfer(0);
  }
  return { name, content, size: content.size, crc };
}
