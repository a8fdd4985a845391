import fastifyStatic from "@fastify/static";
import type { FastifyInstance } from "fastify";
import path from "node:path";

/** The bundler puts a hash of their content into the names of these files. */
const HASHED = /[.-][\da-f]{32}[.@]/;

const POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'wasm-unsafe-eval'",
  "worker-src 'self' blob:",
  "style-src 'self' 'unsafe-inline'",
  // The server's address is a setting, and need not be the one that served the app.
  "connect-src http: https: ws: wss: blob: data:",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'none'",
].join("; ");

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, file) {
      const hashed = HASHED.test(path.basename(file));
      response.setHeader("cache-control", hashed ? "max-age=31536000, immutable" : "no-cache");
      response.setHeader("content-security-policy", POLICY);
    },
  });
  for (const screens of ["/app", "/app/*"]) {
    app.get(screens, (_request, reply) => reply.sendFile("index.html"));
  }
}
