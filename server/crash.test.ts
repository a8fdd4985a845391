import { randomBytes, randomUUID } from "node:crypto";
import { hashOf } from "../test/hash";
import { seededRandom } from "../test/pictures";
import { startServer } from "../test/runningServer";
import { createClient, recordOf, register } from "../test/server/client";
import { createData } from "../test/server/data";

const PIECE = 100_000;

/** Writes until the server is gone, and notes each thing that it acknowledges. */
async function keepWriting(user, images, acknowledged) {
  for (;;) {
    const [id, file] = [randomUUID(), randomBytes(PIECE * (1 + (images.length % 3)))];
    await user.ok(`PUT /images/${id}`, recordOf(file));
    const image = { id, file, received: 0 };
    images.push(image);
    while (image.received < file.length) {
      const piece = file.subarray(image.received, image.received + PIECE);
      image.received = (
        await user.ok(`PUT /images/${id}/original?offset=${image.received}`, piece)
      ).received;
      acknowledged();
    }
    image.title = (
      await user.ok(`PATCH /images/${id}`, { title: id, updatedAt: new Date() })
    ).title;
    acknowledged();
  }
}

test("twenty kills under writes lose nothing that was acknowledged", async () => {
  const data = await createData();
  const random = seededRandom(9);
  const images = [];
  let server = await startServer(data.env);
  try {
    const { token } = await register(server.url, "Teacher");
    for (let kill = 0; kill < 20; kill++) {
      let left = 3 + Math.floor(random() * 12);
      let killed;
      const user = createClient(server.url, token);
      const acknowledged = () => --left === 0 && (killed = server.stop("SIGKILL"));
      const ends = await Promise.allSettled(
        [1, 2, 3, 4].map(() => keepWriting(user, images, acknowledged)),
      );
      for (const { reason } of ends) expect(reason.message).toMatch(/fetch failed|terminated/);
      await killed;
      server = await startServer(data.env);
    }

    const user = createClient(server.url, token);
    expect(images.length).toBeGreaterThan(60);
    for (const { id, file, received, title } of images) {
      if (title) expect((await user.ok(`GET /images/${id}`)).title).toBe(title);
      const state = await user.ok(`GET /images/${id}/upload`);
      expect(state.received).toBeGreaterThanOrEqual(received);
      if (!state.remoteKey)
        await user.ok(
          `PUT /images/${id}/original?offset=${state.received}`,
          file.subarray(state.received),
        );
      expect(hashOf(await user.ok(`GET /images/${id}/original`))).toBe(hashOf(file));
    }
  } finally {
    await server.stop();
    await data.remove();
  }
}, 240_000);
