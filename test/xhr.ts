// React Native's XMLHttpRequest and FormData on Node's HTTP, so that axios can reach a real server.
import fs from "node:fs";
import http from "node:http";
import { fileURLToPath } from "node:url";
import NativeFormData from "react-native/Libraries/Network/FormData";

const BOUNDARY = "piece-boundary-5f1c0e";

/** As on a phone, a file part must name a file: a Blob or bytes cannot be sent. */
function multipart(form: InstanceType<typeof NativeFormData>) {
  const parts = form.getParts().flatMap((part) => {
    const headers = Object.entries(part.headers).map(([name, value]) => `${name}: ${value}\r\n`);
    const content = "string" in part ? part.string : fs.readFileSync(fileURLToPath(part.uri));
    return [`--${BOUNDARY}\r\n${headers.join("")}\r\n`, content, "\r\n"];
  });
  return Buffer.concat([...parts, `--${BOUNDARY}--\r\n`].map((part) => Buffer.from(part)));
}

type Listener = (event?: object) => void;

class Progress {
  private listener?: Listener;

  addEventListener(type: string, listener: Listener) {
    if (type === "progress") this.listener = listener;
  }

  removeEventListener() {
    this.listener = undefined;
  }

  report(loaded: number, total?: number) {
    this.listener?.({ lengthComputable: total !== undefined, loaded, total });
  }
}

class PhoneRequest extends Progress {
  status = 0;
  responseText = "";
  timeout = 0;
  onloadend: Listener | null = null;
  onerror: Listener | null = null;
  ontimeout: Listener | null = null;
  onabort: Listener | null = null;
  upload = new Progress();

  private headers = "";
  private request!: http.ClientRequest;
  private timer?: ReturnType<typeof setTimeout>;
  private ended = false;

  open(method: string, url: string) {
    this.request = http.request(url, { method, agent: false });
  }

  setRequestHeader(name: string, value: string) {
    this.request.setHeader(name, value);
  }

  getAllResponseHeaders() {
    return this.headers;
  }

  send(data: string | InstanceType<typeof NativeFormData> | null) {
    const isForm = data instanceof NativeFormData;
    if (isForm) this.setRequestHeader("content-type", `multipart/form-data; boundary=${BOUNDARY}`);
    const body = isForm ? multipart(data) : Buffer.from(data ?? "");
    if (this.timeout) this.timer = setTimeout(() => this.end(this.ontimeout), this.timeout);
    this.request.on("error", () => this.end(this.onerror));
    this.request.on("response", (response) => {
      let text = "";
      response.setEncoding("utf8").on("data", (chunk) => this.report((text += chunk).length));
      response.on("error", () => this.end(this.onerror));
      response.on("end", () => {
        this.status = response.statusCode!;
        this.responseText = text;
        this.headers = Object.entries(response.headers)
          .map(([name, value]) => `${name}: ${value}`)
          .join("\r\n");
        this.end(null);
      });
    });
    this.request.end(body, () => this.upload.report(body.length, body.length));
  }

  abort() {
    this.end(this.onabort);
  }

  private end(failure: Listener | null) {
    if (this.ended) return;
    this.ended = true;
    clearTimeout(this.timer);
    this.request.destroy();
    failure?.({});
    this.onloadend?.();
  }
}

Object.assign(globalThis, { XMLHttpRequest: PhoneRequest, FormData: NativeFormData });
