// The folder that plays a phone's app container: real files and databases, new for each test file.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const home = fs.mkdtempSync(path.join(os.tmpdir(), "microscope-device-"));
const remove = () => fs.rmSync(home, { recursive: true, force: true });
if (typeof afterAll === "function") afterAll(remove);
else process.on("exit", remove);

let containers = 0;
let container = path.join(home, "0");

export function deviceFolder(...parts: string[]) {
  const folder = path.join(container, ...parts);
  fs.mkdirSync(folder, { recursive: true });
  return folder;
}

/** Gives the container a new path, as an iOS update does. Close its databases first. */
export function moveDeviceFolder() {
  const moved = path.join(home, String(++containers));
  fs.renameSync(deviceFolder(), moved);
  container = moved;
}
