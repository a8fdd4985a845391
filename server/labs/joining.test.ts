import { sql } from "kysely";
import { createClient } from "../../test/server/client";
import { openSite } from "../../test/server/site";

let site, owner, member, viewer, labId, code, newcomer;
beforeEach(async () => {
  site = await openSite();
  ({ owner, member, viewer, labId, code } = await site.addLab());
  newcomer = await site.addUser();
});
afterEach(() => {
  jest.restoreAllMocks();
  return site.close();
});

const join = (user, typed = code) => user.call("POST /labs/join", { code: typed });
const guess = (user) => join(user, code === "0000" ? "0001" : "0000");
const refused = (status, message) => ({ status, body: { message } });

test("the last free code is found, keeps its zeros, and works as it is pasted", async () => {
  await owner.ok(`PATCH /labs/${labId}`, { visibility: "private" });
  await sql`with recursive n(i) as (select 10000 union all select i + 1 from n where i < 19999)
    insert into labs select cast(i as text), ${owner.id}, 'Lab', '', 'shared', substr(cast(i as text), 2), 0, ''
    from n where i <> 10042`.execute(site.services.store.db);
  const create = () => owner.call("POST /labs", { name: "Last", visibility: "shared" });
  expect((await create()).body.joinCode).toBe("0042");
  expect(await create()).toMatchObject(refused(409, expect.stringContaining("Every join code")));
  for (const typed of ["0042", " 00 42 "])
    expect((await join(newcomer, typed)).body).toMatchObject({ name: "Last", memberCount: 2 });
  expect((await join(newcomer, 42)).status).toBe(400);
});

test("a regenerated code stops working at once", async () => {
  const { joinCode } = await owner.ok(`POST /labs/${labId}/code`);
  expect(await join(newcomer)).toMatchObject(refused(404, "Code not found"));
  expect((await join(newcomer, joinCode)).body).toMatchObject({
    id: labId,
    role: "member",
    unreadCount: 0,
  });
});

test("a locked lab is closed to all but those in it", async () => {
  await owner.ok(`PATCH /labs/${labId}`, { joinLocked: true });
  await owner.ok(`PATCH /labs/${labId}`, { name: "Still locked" });
  expect(await join(newcomer)).toMatchObject(refused(423, "Lab is closed to new members"));
  expect((await join(owner)).body.role).toBe("owner");
});

test("someone who left may return in the same role, and someone removed only with a new code", async () => {
  await viewer.ok(`DELETE /labs/${labId}/members/${viewer.id}`);
  await owner.ok(`DELETE /labs/${labId}/members/${member.id}`);
  expect((await join(viewer)).body.role).toBe("viewer");
  expect((await join(member)).status).toBe(423);
  const { joinCode } = await owner.ok(`POST /labs/${labId}/code`);
  expect((await join(member, joinCode)).body.role).toBe("member");
});

test("five failures bring a wait of 15 minutes, under parallel tries and across a restart", async () => {
  const tries = await Promise.all(Array.from({ length: 20 }, () => guess(newcomer)));
  expect(tries.filter(({ status }) => status === 404)).toHaveLength(5);
  await site.restart();
  const locked = await join(newcomer);
  expect(locked).toMatchObject(refused(429, "Too many attempts, try again in 15 minutes"));
  const seconds = Number(locked.headers.get("retry-after"));
  expect(seconds).toBeGreaterThan(800);
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + seconds * 1000);
  expect((await join(newcomer)).status).toBe(200);
});

test("a class of 40 may each fail five times, and then its address waits, whatever it claims to be", async () => {
  for (let pupil = 0; pupil < 40; pupil++) {
    const user = await site.addUser();
    const tries = await Promise.all(Array.from({ length: 5 }, () => guess(user)));
    expect(tries.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404]);
  }
  expect(
    (await join(createClient(site.url, newcomer.token, { "x-forwarded-for": "192.0.2.9" }))).status,
  ).toBe(429);
});
