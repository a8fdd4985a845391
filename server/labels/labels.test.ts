import { randomUUID } from "node:crypto";
import { recordOf } from "../../test/server/client";
import { openSite } from "../../test/server/site";

let site, user;
beforeAll(async () => (site = await openSite()));
afterAll(() => site.close());
beforeEach(async () => (user = await site.addUser()));

const at = (minute) => new Date(Date.UTC(2020, 0, 1, 0, minute)).toISOString();
const link = ({ id }, minute = 0, linked = true) => ({
  labelId: id,
  linked,
  updatedAt: at(minute),
});

function putLabel(kind, name, { id = randomUUID(), minute = 0, as = user } = {}) {
  return as.ok(`PUT /labels/${id}`, { kind, name, createdAt: at(0), stamps: { name: at(minute) } });
}
const putImage = (fields) =>
  user.ok(`PUT /images/${randomUUID()}`, recordOf(Buffer.from("original"), fields));
const reread = ({ id }) => user.ok(`GET /images/${id}`);

test("a name merges only within its kind and its account", async () => {
  const botany = await putLabel("category", "Botany");
  expect((await putLabel("category", " BOTANY ")).mergedInto).toBe(botany.id);
  expect((await putLabel("collection", "Botany")).mergedInto).toBeNull();
  const others = await putLabel("category", "Zoology", {
    id: botany.id,
    minute: 5,
    as: await site.addUser(),
  });
  expect(others.name).toBe("Zoology");
  expect((await user.ok("GET /changes")).labels[0]).toEqual(botany);
});

test("images that name a merged label get its heir, whether they came before it or after", async () => {
  const [botany, onion] = [await putLabel("category", "Botany"), await putLabel("tag", "onion")];
  const [category, tag] = [{ id: randomUUID() }, { id: randomUUID() }];
  const before = await putImage({ categoryId: category.id, links: [link(tag)] });
  await putLabel("category", "botany", category);
  await putLabel("tag", "onion", tag);
  const after = await putImage({ categoryId: category.id, links: [link(tag)] });
  for (const image of [await reread(before), after]) {
    expect(image).toMatchObject({ categoryId: botany.id, links: [link(onion)] });
  }
});

test("renaming onto a taken name merges, and the later of two links stands", async () => {
  const [onion, allium] = [await putLabel("tag", "onion"), await putLabel("tag", "allium")];
  const alias = await putLabel("tag", "allium");
  const image = await putImage({ links: [link(onion, 1), link(allium, 2, false)] });
  const { cursor } = await user.ok("GET /changes");
  await putLabel("tag", "onion", { id: allium.id, minute: 3 });
  expect((await user.ok(`GET /changes?since=${cursor}`)).images).toMatchObject([
    { id: image.id, links: [link(onion, 2, false)] },
  ]);
  expect((await putImage({ links: [link(alias)] })).links).toEqual([link(onion)]);
});

test("an older rename loses", async () => {
  const { id } = await putLabel("collection", "Week 2", { minute: 2 });
  expect((await putLabel("collection", "Week 1", { id, minute: 1 })).name).toBe("Week 2");
});

test("a deleted label leaves its images, stays deleted and frees its name", async () => {
  const [protists, pond] = [await putLabel("category", "Protists"), await putLabel("tag", "pond")];
  const alias = await putLabel("tag", "pond");
  const image = await putImage({ categoryId: protists.id, links: [link(pond)] });
  for (const { id } of [protists, pond]) await user.ok(`DELETE /labels/${id}`);

  const late = await putImage({ categoryId: protists.id, links: [link(pond), link(alias)] });
  for (const each of [await reread(image), late])
    expect(each).toMatchObject({ categoryId: null, links: [] });
  expect(
    (await putLabel("category", "Back", { id: protists.id, minute: 9 })).deletedAt,
  ).not.toBeNull();
  expect((await putLabel("category", "Protists")).mergedInto).toBeNull();
});

test("a delete that overtakes its label wins", async () => {
  const id = randomUUID();
  await user.ok(`DELETE /labels/${id}`);
  expect((await putLabel("tag", "pond", { id })).deletedAt).not.toBeNull();
});

test("a name past its kind's limit, and a change of kind, are refused", async () => {
  await expect(putLabel("tag", "x".repeat(31))).rejects.toThrow(
    "400 A tag's name can have at most 30",
  );
  await expect(putLabel("tag", "pond", await putLabel("category", "Pond"))).rejects.toThrow("400");
});
