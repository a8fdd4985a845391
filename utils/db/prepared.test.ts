import { openDatabaseAsync } from "expo-sqlite";
import { preparedStatements } from "./prepared";

test("compiles a write once, again after it fails, and holds only so many", async () => {
  const connection = await openDatabaseAsync("writes.db");
  await connection.execAsync("CREATE TABLE counts (n UNIQUE)");
  const prepare = jest.spyOn(connection, "prepareAsync");
  const prepared = preparedStatements(connection);
  const add = (n) => prepared.run("INSERT INTO counts VALUES (?)", [n]);

  await add(1);
  await expect(add(1)).rejects.toThrow("UNIQUE");
  expect(prepare).toHaveBeenCalledTimes(1);
  await add(2);
  expect(prepare).toHaveBeenCalledTimes(2);

  for (let n = 10; n < 74; n++) await prepared.run(`INSERT INTO counts VALUES (${n})`, []);
  await Promise.all([add(3), add(4)]);
  expect(prepare).toHaveBeenCalledTimes(2 + 64 + 2);
  expect(await prepared.all("SELECT count(*) AS n FROM counts", [])).toEqual([{ n: 68 }]);
  await prepared.release();
  await connection.closeAsync();
});
