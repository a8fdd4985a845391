import { once } from "node:events";
import WebSocket from "ws";
import { eventually, openSite } from "../../test/server/site";

let site, owner, member, viewer, labId, imageId;
beforeAll(async () => (site = await openSite()));
afterAll(() => site.close());
beforeEach(async () => ({ owner, member, viewer, labId, imageId } = await site.addLab()));

const comment = (user, body, id = imageId) => user.ok(`POST /images/${id}/comments`, { body });

test("a member hears each change in order, with what changed", async () => {
  const live = await viewer.listen(`?labId=${labId}`);
  const made = await comment(owner, "x".repeat(2000));
  expect(await live.next("comment.created")).toEqual({
    type: "comment.created",
    labId,
    comment: made,
  });
  await owner.ok(`PATCH /comments/${made.id}`, { body: "Sharp" });
  expect((await live.next("comment.updated")).comment.body).toBe("Sharp");
  await owner.ok(`DELETE /comments/${made.id}`);
  expect((await live.next("comment.deleted")).commentId).toBe(made.id);
  await owner.ok(`PATCH /images/${imageId}`, { notes: "🧅".repeat(2500), updatedAt: new Date() });
  expect((await live.next("image.updated")).image.notesEditorName).toBe("Teacher");
  await owner.ok(`DELETE /images/${imageId}`);
  expect((await live.next("image.removed")).imageId).toBe(imageId);
  const id = await member.addImage(Buffer.from("another"), { labId });
  expect((await live.next("image.posted")).image).toMatchObject({ id, authorName: "Pupil A" });
});

test("one socket follows its user into a new lab, and a socket for one lab doesn't", async () => {
  const other = await site.addLab();
  const [all, one] = [await viewer.listen(), await viewer.listen(`?labId=${labId}`)];
  await viewer.ok("POST /labs/join", { code: other.code });
  await comment(other.owner, "There", other.imageId);
  await comment(owner, "Here");
  expect((await all.next("comment.created")).comment.body).toBe("There");
  expect((await one.next("comment.created")).comment.body).toBe("Here");
});

test.each([
  ["is removed", () => owner.ok(`DELETE /labs/${labId}/members/${viewer.id}`)],
  [
    "is in a lab that goes private",
    () => owner.ok(`PATCH /labs/${labId}`, { visibility: "private" }),
  ],
])("someone who %s is told, and hears no more of it", async (_name, remove) => {
  const other = await site.addLab();
  await viewer.ok("POST /labs/join", { code: other.code });
  const [all, one] = [await viewer.listen(), await viewer.listen(`?labId=${labId}`)];
  await remove();
  await comment(owner, "Secret");
  await comment(other.owner, "Open", other.imageId);
  expect(await one.closed).toBe(4404);
  expect((await all.next("comment.created")).comment.body).toBe("Open");
  expect(all.heard).toContainEqual({ type: "lab.changed", labId });
});

test("members hear that their lab was deleted", async () => {
  const live = await viewer.listen();
  await owner.ok(`DELETE /labs/${labId}`);
  await eventually(() => expect(live.heard).toContainEqual({ type: "lab.changed", labId }));
});

test("the token may come in a header", async () => {
  const socket = new WebSocket(`${site.url.replace("http", "ws")}/live`, {
    headers: { authorization: `Bearer ${owner.token}` },
  });
  expect(String(await once(socket, "message"))).toContain('"ready"');
});

test("a socket is closed for a bad token, a token in its address, or a lab of others", async () => {
  expect(await site.clientFor("wrong").openSocket().closed).toBe(4401);
  expect(await site.guest.openSocket(`?token=${owner.token}`).closed).toBe(4401);
  expect(await (await site.addUser()).openSocket(`?labId=${labId}`).closed).toBe(4404);
});

test.each([
  ["not JSON", 1008],
  ["x".repeat(2000), 1009],
])("bad greeting %# closes the socket", async (greeting, code) => {
  const socket = new WebSocket(`${site.url.replace("http", "ws")}/live`);
  socket.on("open", () => socket.send(greeting));
  expect((await once(socket, "close"))[0]).toBe(code);
});
