// Opens an exported ZIP with Python's zipfile and csv, which share no code with what wrote it.
import { execFileSync } from "node:child_process";

const READ = `
import csv, hashlib, io, json, sys, zipfile
archive = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
text = archive.read("metadata.csv").decode()
json.dump({
  "text": text,
  "rows": list(csv.DictReader(io.StringIO(text[1:], newline=""), strict=True)),
  "files": [{
    "name": entry.filename,
    "sha256": hashlib.sha256(archive.read(entry)).hexdigest(),
    "compressed": entry.compress_size < entry.file_size,
  } for entry in archive.infolist() if entry.filename != "metadata.csv"],
}, sys.stdout)`;

/** Fails unless the ZIP holds just the files that its rows name, uncompressed, with their hashes. */
export function readZip(bytes: Buffer) {
  const output = execFileSync("python3", ["-c", READ], { input: bytes, maxBuffer: Infinity });
  const { text, rows, files } = JSON.parse(output.toString());
  const named = rows
    .filter(({ file }) => file !== "")
    .map(({ file, sha256 }) => ({ name: file, sha256, compressed: false }));
  if (JSON.stringify(files) !== JSON.stringify(named)) {
    throw new Error(`The ZIP holds ${JSON.stringify(files)}, not ${JSON.stringify(named)}`);
  }
  return { text: text as string, rows: rows as Record<string, string>[] };
}
