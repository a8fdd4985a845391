import { install } from "./setUp.mjs";

await install();
await import("./build.mjs");
await import(new URL("../dist/server.mjs", import.meta.url));
