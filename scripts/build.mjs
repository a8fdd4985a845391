import { buildServer, buildWeb } from "./setUp.mjs";

await buildServer();
await buildWeb();
