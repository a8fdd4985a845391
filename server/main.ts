#!/usr/bin/env node
import fastifyStatic from "@fastify/static";
import Fastify from "fastify";
import path from "node:path";

const app = Fastify();
await app.register(fastifyStatic, { root: path.join(import.meta.dirname, "web") });
app.get("/health", () => ({ ok: true }));
app.get("/app/*", (_request, reply) => reply.sendFile("index.html"));
const { HOST = "127.0.0.1", PORT = "3000" } = process.env;
console.log(`Listening on ${await app.listen({ host: HOST, port: Number(PORT) })}`);
