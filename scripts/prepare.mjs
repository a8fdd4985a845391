// npm runs this after an install, before packing, and when installing from a git URL.
import fs from "node:fs";
import { install, unlessInstalled } from "./setUp.mjs";
import { run } from "./shell.mjs";

// A global install from a git URL comes here without the packages that the build needs.
if (!fs.existsSync("node_modules/patch-package")) await install();
run("patch-package --error-on-fail");
await unlessInstalled(() => {});
await import("./build.mjs");
