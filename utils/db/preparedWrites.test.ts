import { openDatabaseAsync } from "expo-sqlite";
import { preparedWrites } from "./preparedWrites";

test("compiles a write once, again after it fails, and holds only so many", async () => {
  const connection = await openDatabaseAsync("writes.db");
  await connection.execAsync("CREATE TABLE counts (n UNIQUE)");
  const prepare = jest.spyOn(connection, "prepareAsync");
  const writes = preparedWrites(connection);
  const add = (n) => writes.run("INSERT INTO counts VALUES (?)", [n]);

  await add(1);
  await expect(add(1)).rejects.toThrow("UNIQUE");
  expect(prepare).toHaveBeenCalledTimes(1);
  await add(2);
  expect(prepare).toHaveBeenCalledTimes(2);

  for (let n = 10; n < 74; n++) await writes.run(`INSERT INTO counts VALUES (${n})`, []);
  await Promise.all([add(3), add(4)]);
  expect(prepare).toHaveBeenCalledTimes(2 + 64 + 2);
  expect(await connection.getFirstAsync("SELECT count(*) AS n FROM counts")).toEqual({ n: 68 });
  await writes.release();
  await connection.closeAsync();
});
