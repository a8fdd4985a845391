// Real camera and microscope files, from the folder that SAMPLES_DIR names. Tests skip without it.
import fs from "node:fs";
import path from "node:path";

const folder = process.env.SAMPLES_DIR;

export const hasSamples = Boolean(folder);

export const samplePath = (name: string) => path.resolve(folder ?? "", name);

export const samples: { name: string; expect: Record<string, unknown> }[] = folder
  ? JSON.parse(fs.readFileSync(samplePath("manifest.json"), "utf8"))
  : [];
