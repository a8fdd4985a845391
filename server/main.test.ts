import { spawnSync } from "node:child_process";
import { startServer } from "../test/runningServer";
import { createClient, emailOf, register } from "../test/server/client";
import { createData } from "../test/server/data";

let data;
beforeEach(async () => (data = await createData()));
afterEach(() => data.remove());

function run(args, settings = {}) {
  return spawnSync(process.execPath, ["dist/server.mjs", ...args], {
    env: { ...data.env, ...settings },
    encoding: "utf8",
  });
}

test("a password is reset beside a running server", async () => {
  const server = await startServer(data.env);
  try {
    await register(server.url, "Teacher");
    const password = run(["reset-password", "Teacher@example.org"]).stdout.trim().split(" ").pop();
    const { user } = await createClient(server.url).ok("POST /auth/login", {
      email: emailOf("Teacher"),
      password,
    });
    expect(user.displayName).toBe("Teacher");
  } finally {
    await server.stop();
  }
});

test.each([
  [["reset-password", "nobody@example.org"], {}, "No account has the e-mail nobody@example.org"],
  [["reset-password"], {}, "Usage"],
  [[], { PORT: "eighty" }, 'PORT must be a number from 0 to 65535, not "eighty"'],
  [[], { S3_BUCKET: "photos", S3_SECRET_ACCESS_KEY: "" }, "S3_SECRET_ACCESS_KEY"],
])("%j with %j ends with its reason", (args, settings, reason) => {
  expect(run(args, settings)).toMatchObject({ status: 1, stderr: expect.stringContaining(reason) });
});
