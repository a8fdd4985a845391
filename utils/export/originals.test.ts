import { only, onFakeClock, pass, twoDevices } from "../../test/syncing";
import { ApiError } from "../api/error";
import { visitOriginals } from "./originals";

onFakeClock();

test("a cancel ends the download under way, and its image is not visited", async () => {
  const { server, id, other } = await twoDevices();
  server.network = only(
    "download",
    ({ args }) =>
      new Promise((_, reject) =>
        (args[3] as AbortSignal).addEventListener("abort", () => reject(new ApiError(null))),
      ),
  );
  const cancelling = new AbortController();
  const [visit, ended] = [jest.fn(), jest.fn()];
  void visitOriginals(other.workspace, [id], cancelling.signal, visit).then(ended);
  await pass();
  expect(ended).not.toHaveBeenCalled();

  cancelling.abort();
  await pass();
  expect(ended).toHaveBeenCalled();
  expect(visit).not.toHaveBeenCalled();
  expect((await other.image(id)).originalPath).toBeNull();
});
