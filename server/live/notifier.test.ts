import { startApns } from "../../test/pushServices";
import { openSite } from "../../test/server/site";

let apns, site, owner, member, viewer, labId, imageId;
const tokens = { owner: "a".repeat(64), member: "b".repeat(64), viewer: "c".repeat(64) };
const addDevice = (user, token) => user.ok("POST /devices", { platform: "ios", token });

beforeEach(async () => {
  apns = await startApns();
  site = await openSite(apns.env);
  ({ owner, member, viewer, labId, imageId } = await site.addLab());
  for (const [name, user] of Object.entries({ owner, member, viewer }))
    await addDevice(user, tokens[name]);
});
afterEach(async () => {
  await site.close();
  apns.stop();
});

/** Who has been pushed to. Stopping the server waits for the pushes that are under way. */
async function reached() {
  await site.restart();
  const names = apns.delivered
    .splice(0)
    .map(({ token }) => Object.keys(tokens).find((name) => tokens[name] === token));
  return names.sort();
}
const post = () => member.addImage(Buffer.from("another"), { labId });
const comment = (user) => user.ok(`POST /images/${imageId}/comments`, { body: "Sharp" });

test("a post goes once to the others in the lab", async () => {
  await post();
  expect(await reached()).toEqual(["owner", "viewer"]);
});

test("a comment goes to the image's author, unless it is theirs or they have left", async () => {
  await comment(viewer);
  await comment(member);
  expect(await reached()).toEqual(["member"]);
  await member.ok(`DELETE /labs/${labId}/members/${member.id}`);
  await comment(viewer);
  expect(await reached()).toEqual([]);
});

test("nothing goes to someone who turned notifications off or signed out", async () => {
  await owner.ok("PATCH /account", { notificationsOn: false });
  await viewer.ok("POST /auth/logout");
  await post();
  expect(await reached()).toEqual([]);
});

test("a shared tablet hears only for whoever registered it last", async () => {
  await addDevice(await site.addUser(), tokens.viewer);
  await post();
  expect(await reached()).toEqual(["owner"]);
});

test("a dead token is dropped", async () => {
  apns.unregistered.add(tokens.viewer);
  await post();
  await reached();
  apns.unregistered.clear();
  await post();
  expect(await reached()).toEqual(["owner"]);
});
