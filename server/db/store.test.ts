import { sql } from "kysely";
import { createData } from "../../test/server/data";
import { eventually } from "../../test/server/site";
import { readSettings } from "../settings";
import { openStore } from "./store";

test("of writes that share a commit, one that fails leaves no row and no event, and spoils no other", async () => {
  const data = await createData();
  const store = await openStore(readSettings(data.env));
  const heard = [];
  const stopListening = await store.listen({ hear: ({ labId }) => heard.push(labId), missed() {} });

  const write = (prefix, andThen = () => {}) =>
    store.write(async ({ db, events }) => {
      await db.insertInto("discards").values({ prefix }).execute();
      events.push({ type: "lab.changed", labId: prefix[0] });
      await andThen(db);
    });
  const outcomes = await Promise.allSettled([
    write("a1"),
    write("b", () => Promise.reject(new Error("Refused"))),
    write("c", (db) => sql`select * from nowhere`.execute(db)),
    write("a2"),
  ]);

  expect(outcomes.map(({ status }) => status)).toEqual([
    "fulfilled",
    "rejected",
    "rejected",
    "fulfilled",
  ]);
  const rows = await store.db.selectFrom("discards").select("prefix").orderBy("prefix").execute();
  expect(rows).toEqual([{ prefix: "a1" }, { prefix: "a2" }]);
  await eventually(() => expect(heard).toEqual(["a", "a"]));
  await stopListening();
  await store.close();
  await data.remove();
});
