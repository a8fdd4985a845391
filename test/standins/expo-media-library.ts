// A photo library that can only be added to, as the app's manifests allow.
import fs from "node:fs";
import { fileURLToPath } from "node:url";

export const library = { allowed: true, saved: [] as Buffer[] };

let granted = false;

export async function requestPermissionsAsync(writeOnly = false) {
  if (!writeOnly) throw new Error("The app declares no permission to read photos");
  granted = library.allowed;
  return { granted };
}

export const Asset = {
  async create(uri: string) {
    if (!granted) throw new Error("Missing permission to add photos");
    library.saved.push(fs.readFileSync(fileURLToPath(uri)));
  },
};
