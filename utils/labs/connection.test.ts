import { LIVE_HEARTBEAT_MS } from "../../contract/labs";
import { POLL_MS, SILENCE_MS, stayConnected } from "./connection";

let sockets, reads, connection;
const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const socket = () => sockets.at(-1);
const open = () => sockets.filter(({ hungUp }) => !hungUp);

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  reads = { everything: jest.fn(async () => {}), about: jest.fn(async () => {}), onFailure() {} };
  function listen(listener) {
    const opened = { ...listener, at: Date.now(), hungUp: false };
    sockets.push(opened);
    return () => (opened.hungUp = true);
  }
  connection = stayConnected({ listen }, reads);
});

afterEach(() => {
  connection.stop();
  expect([open(), jest.getTimerCount()]).toEqual([[], 0]);
  jest.useRealTimers();
});

async function getReady() {
  socket().onMessage({ type: "ready" });
  await pass(0);
  reads.everything.mockClear();
}

test("it reads at once, every 3 s until the socket is ready, once more then, and no more", async () => {
  await pass(2 * POLL_MS);
  expect(reads.everything).toHaveBeenCalledTimes(3);
  socket().onMessage({ type: "ready" });
  for (let beats = 0; beats < 6; beats++) {
    await pass(LIVE_HEARTBEAT_MS);
    socket().onMessage({ type: "heartbeat" });
  }
  expect(reads.everything).toHaveBeenCalledTimes(4);
  expect(sockets).toHaveLength(1);
});

test("it waits longer after each failed socket, up to 30 s, and afresh after a lasting one", async () => {
  jest.spyOn(Math, "random").mockReturnValue(1);
  async function drop() {
    const [dropped, at] = [socket(), Date.now()];
    dropped.onClose();
    while (socket() === dropped) await pass(1000);
    return (socket().at - at) / 1000;
  }
  const waits = [];
  for (let drops = 0; drops < 7; drops++) waits.push(await drop());
  expect(waits).toEqual([1, 2, 4, 8, 16, 30, 30]);

  await getReady();
  socket().onMessage({ type: "heartbeat" });
  expect(await drop()).toBe(1);
  jest.restoreAllMocks();
});

test("a socket that falls silent is replaced, and polling covers the gap", async () => {
  await getReady();
  await pass(SILENCE_MS - 1);
  expect(reads.everything).not.toHaveBeenCalled();
  await pass(POLL_MS + 1);
  expect(reads.everything).toHaveBeenCalledTimes(1);
  expect(open()).toEqual([sockets[1]]);
});

test("a read that fails is made up for although the socket stays open", async () => {
  await getReady();
  reads.about.mockRejectedValueOnce(new Error("No answer"));
  socket().onMessage({ type: "lab.changed", labId: "lab" });
  await pass(3 * POLL_MS);
  expect(reads.everything).toHaveBeenCalledTimes(1);
});

test("a change of network replaces the socket at once", async () => {
  await getReady();
  connection.reconnect();
  expect(open()).toEqual([sockets[1]]);
});
