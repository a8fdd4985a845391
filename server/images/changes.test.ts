import { randomUUID } from "node:crypto";
import fs from "node:fs";
import { recordOf } from "../../test/server/client";
import { onPostgres } from "../../test/server/data";
import { openSite } from "../../test/server/site";
import { putImage } from "./edits";

let site, user;
beforeAll(async () => (site = await openSite()));
afterAll(() => site.close());
beforeEach(async () => (user = await site.addUser()));

const record = recordOf(Buffer.from("original"), { title: "Onion" });
const add = async () => (await user.ok(`PUT /images/${randomUUID()}`, record)).id;
const idsIn = (pages) => pages.flatMap((page) => page.images.map(({ id }) => id));

test("only the caller's own changes follow a cursor, and a repeat is no change", async () => {
  const [first, second] = [await add(), await add()];
  const { cursor } = await user.ok("GET /changes");
  await (await site.addUser()).addImage(Buffer.from("another's"));
  await user.ok(`PUT /images/${first}`, record);
  await user.ok(`PUT /images/${second}/original`, Buffer.from("original"));
  const page = await user.ok(`GET /changes?since=${cursor}`);
  expect(page).toMatchObject({ images: [{ id: second }], more: false, restarted: false });
  expect((await user.ok(`GET /changes?since=${page.cursor}`)).images).toEqual([]);
});

test("pages split one large commit, and the first holds the labels of all", async () => {
  const ids = Array.from({ length: 501 }, () => randomUUID());
  await site.services.store.write(async (write) => {
    for (const id of ids) await putImage(write, id, record, user.id);
  });
  await user.ok(`PUT /labels/${randomUUID()}`, {
    kind: "tag",
    name: "onion",
    createdAt: new Date(),
  });
  const pages = await user.pages("/changes");
  expect(pages.map((page) => [page.images.length, page.labels.length])).toEqual([
    [500, 1],
    [1, 0],
  ]);
  expect(idsIn(pages).sort()).toEqual(ids.sort());
});

test("a cursor that is not the server's starts again", async () => {
  const id = await add();
  for (const since of ["nonsense", "1.abc.9999.", "999999.abc.1.", "%00"]) {
    expect(await user.ok(`GET /changes?since=${since}`)).toMatchObject({
      images: [{ id }],
      restarted: true,
    });
  }
});

(onPostgres ? test.skip : test)(
  "a restore is noticed even after the server has written more than it lost",
  async () => {
    const database = `${site.env.DATA_DIR}/records.sqlite`;
    const kept = await add();
    await site.restart(() => fs.copyFileSync(database, `${database}.backup`));
    await add();
    const { cursor } = await user.ok("GET /changes");
    await site.restart(() => fs.renameSync(`${database}.backup`, database));
    const later = [await add(), await add(), await add()];
    const pages = await user.pages("/changes", cursor);
    expect([pages[0].restarted, idsIn(pages)]).toEqual([true, [kept, ...later]]);
  },
);
