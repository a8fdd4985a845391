// Loopback stand-ins for APNs, FCM and Google's token service, after their published references.
// They check credentials and payloads as the services say they do, and answer with their errors.
import { generateKeyPairSync, verify, type KeyObject } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import http from "node:http";
import http2 from "node:http2";
import type { AddressInfo, Server } from "node:net";
import os from "node:os";
import path from "node:path";
import { text } from "node:stream/consumers";

const TOPIC = "org.example.microscope";
const PAYLOAD_BYTES = 4096;

type Answer = [status: number, body?: object];

async function listen(server: Server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `127.0.0.1:${(server.address() as AddressInfo).port}`;
}

function keyFile(content: string) {
  const file = path.join(fs.mkdtempSync(path.join(os.tmpdir(), "microscope-push-")), "key");
  fs.writeFileSync(file, content);
  return file;
}

const pem = (key: KeyObject) => key.export({ type: "pkcs8", format: "pem" }) as string;

/** A JWT's header and claims, or null if this key did not sign it. */
function readJwt(jwt: string, key: KeyObject) {
  const [header, claims, signature = ""] = jwt.split(".");
  const signed = Buffer.from(`${header}.${claims}`);
  const proof = Buffer.from(signature, "base64url");
  if (!verify("sha256", signed, { key, dsaEncoding: "ieee-p1363" }, proof)) return null;
  const read = (part: string) => JSON.parse(Buffer.from(part, "base64url").toString());
  return { ...read(header), ...read(claims) };
}

export async function startApns() {
  const { privateKey, publicKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const delivered: { token: string; payload: object }[] = [];
  const unregistered = new Set<string>();
  const outages: Answer[] = [];

  function answer(headers: http2.IncomingHttpHeaders, body: string): Answer {
    const token = /^\/3\/device\/([^/?]*)$/.exec(headers[":path"]!)?.[1];
    const jwt = readJwt(headers.authorization!.replace("bearer ", ""), publicKey);
    if (headers[":method"] !== "POST") return [405, { reason: "MethodNotAllowed" }];
    if (token === undefined) return [404, { reason: "BadPath" }];
    if (jwt?.alg !== "ES256" || jwt.kid !== "KEY1234567" || jwt.iss !== "TEAM123456") {
      return [403, { reason: "InvalidProviderToken" }];
    }
    if (headers["apns-topic"] !== TOPIC) return [400, { reason: "TopicDisallowed" }];
    if (headers["apns-push-type"] !== "alert") return [400, { reason: "InvalidPushType" }];
    if (!/^[0-9a-f]{64}$/.test(token)) return [400, { reason: "BadDeviceToken" }];
    if (Buffer.byteLength(body) > PAYLOAD_BYTES) return [413, { reason: "PayloadTooLarge" }];
    if (unregistered.has(token)) return [410, { reason: "Unregistered", timestamp: Date.now() }];
    delivered.push({ token, payload: JSON.parse(body) });
    return [200];
  }

  const server = http2.createServer(async (request, response) => {
    const sent = await text(request);
    const [status, body] = outages.shift() ?? answer(request.headers, sent);
    response.writeHead(status).end(body ? JSON.stringify(body) : "");
  });
  const host = await listen(server);
  // The client speaks only TLS, and this has no certificate: carry the same HTTP/2 in the clear.
  const { connect } = http2;
  const spy = jest.spyOn(http2, "connect").mockImplementation(((to: string, options: object) => {
    if (to !== `https://${host}`) throw new Error(`${to} is not the stand-in`);
    return connect(`http://${host}`, options);
  }) as typeof connect);

  const env = {
    APNS_URL: `https://${host}`,
    APNS_KEY_FILE: keyFile(pem(privateKey)),
    APNS_KEY_ID: "KEY1234567",
    APNS_TEAM_ID: "TEAM123456",
    APNS_TOPIC: TOPIC,
  };
  function stop() {
    spy.mockRestore();
    server.close();
    fs.rmSync(path.dirname(env.APNS_KEY_FILE), { recursive: true });
  }
  return { env, delivered, unregistered, outages, stop };
}

export function fcmRefusal(
  code: number,
  errorCode: string,
  { field = "", message = errorCode } = {},
): Answer {
  const details = [
    { "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode },
    ...(field
      ? [{ "@type": "type.googleapis.com/google.rpc.BadRequest", fieldViolations: [{ field }] }]
      : []),
  ];
  return [code, { error: { code, message, details } }];
}

export async function startFcm() {
  const { privateKey, publicKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const email = "push@example.org";
  const delivered: { token: string }[] = [];
  const unregistered = new Set<string>();
  const outages: Answer[] = [];
  const issued: string[] = [];

  function issueToken(body: string): Answer {
    const form = new URLSearchParams(body);
    const jwt = readJwt(form.get("assertion")!, publicKey);
    const valid =
      form.get("grant_type") === "urn:ietf:params:oauth:grant-type:jwt-bearer" &&
      jwt?.alg === "RS256" &&
      jwt.iss === email &&
      jwt.aud === "https://oauth2.googleapis.com/token" &&
      jwt.scope === "https://www.googleapis.com/auth/firebase.messaging";
    if (!valid) return [400, { error: "invalid_grant" }];
    issued.push(`access-${issued.length}`);
    return [200, { access_token: issued.at(-1), token_type: "Bearer", expires_in: 3600 }];
  }

  function answer({ url, method, headers }: http.IncomingMessage, body: string): Answer {
    if (method !== "POST" || url !== "/v1/projects/microscope/messages:send") return [404];
    if (!issued.includes(headers.authorization!.replace("Bearer ", ""))) {
      return [401, { error: { code: 401, status: "UNAUTHENTICATED" } }];
    }
    const { message } = JSON.parse(body);
    const { token, ...content } = message;
    if (!/^[\w-]+:[\w-]+$/.test(token)) {
      const message = "The registration token is not a valid FCM registration token";
      return fcmRefusal(400, "INVALID_ARGUMENT", { message });
    }
    if (Object.values(message.data).some((value) => typeof value !== "string")) {
      return fcmRefusal(400, "INVALID_ARGUMENT", { field: "message.data[0].value" });
    }
    if (Buffer.byteLength(JSON.stringify(content)) > PAYLOAD_BYTES) {
      return fcmRefusal(400, "INVALID_ARGUMENT");
    }
    if (unregistered.has(token)) return fcmRefusal(404, "UNREGISTERED");
    delivered.push(message);
    return [200, { name: `projects/microscope/messages/${delivered.length}` }];
  }

  const server = http.createServer(async (request, response) => {
    const sent = await text(request);
    const [status, body] =
      request.url === "/token" ? issueToken(sent) : (outages.shift() ?? answer(request, sent));
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
  });
  const url = `http://${await listen(server)}`;
  const account = {
    type: "service_account",
    project_id: "microscope",
    client_email: email,
    private_key: pem(privateKey),
    token_uri: `${url}/token`,
  };
  const env = { FCM_URL: url, FCM_KEY_FILE: keyFile(JSON.stringify(account)) };
  function stop() {
    server.close();
    server.closeAllConnections();
    fs.rmSync(path.dirname(env.FCM_KEY_FILE), { recursive: true });
  }
  return { env, delivered, unregistered, outages, issued, stop };
}
