// What the project's scripts share. They use Node alone, since they run before anything is installed.
import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

process.chdir(path.join(import.meta.dirname, ".."));
process.env.PATH = `${path.resolve("node_modules/.bin")}${path.delimiter}${process.env.PATH}`;
process.env.EXPO_OFFLINE = "1";
process.env.EXPO_NO_TELEMETRY = "1";

/** Runs one of the project's own command lines, and says whether it succeeded. */
export function succeeds(command, env = {}) {
  // Its output goes to standard error, which leaves standard output for a script's result.
  const options = { shell: true, stdio: ["inherit", 2, 2], env: { ...process.env, ...env } };
  return spawnSync(command, options).status === 0;
}

export function run(command, env) {
  if (succeeds(command, env)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}

/** Does `work` unless `stamp` shows that it was done for these very `sources`. */
export async function whenChanged(sources, stamp, work) {
  const hash = createHash("sha256");
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(fs.readFileSync(file));
  const digest = hash.digest("hex");
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, "utf8") === digest) return;
  fs.rmSync(stamp, { force: true });
  await work();
  fs.writeFileSync(stamp, digest);
}

/** Every file at or under a path, tests aside. */
export function filesIn(source) {
  if (!fs.statSync(source).isDirectory()) return /\.test\.tsx?$/.test(source) ? [] : [source];
  return fs.readdirSync(source).flatMap((name) => filesIn(path.join(source, name)));
}
