// What the exported browser app still needs: its service worker, and compressed twins to serve.
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";
import zlib from "node:zlib";
import { filesIn } from "./shell.mjs";

export function finishWeb(folder) {
  fs.rmSync(path.join(folder, "metadata.json"));
  const files = filesIn(folder);
  const version = createHash("sha256");
  for (const file of files) {
    const bytes = fs.readFileSync(file);
    version.update(bytes);
    if (bytes.length > 10_000) fs.writeFileSync(`${file}.gz`, zlib.gzipSync(bytes));
  }
  const urls = files.map((file) => `/${path.relative(folder, file).replaceAll(path.sep, "/")}`);
  fs.writeFileSync(
    path.join(folder, "sw.js"),
    `const FILES = ${JSON.stringify(urls.map((url) => url.replace("/index.html", "/")))};
const VERSION = "${version.digest("hex")}";
${fs.readFileSync("scripts/serviceWorker.js", "utf8")}`,
  );
}
