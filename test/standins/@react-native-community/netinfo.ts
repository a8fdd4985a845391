// netinfo's listener, with a switch for the test. Like the library, it reports the present state first.
type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

export function setConnected(connected: boolean) {
  isConnected = connected;
  listeners.forEach((listener) => listener({ isConnected }));
}

export default {
  configure() {},
  addEventListener(listener: Listener) {
    listeners.add(listener);
    void Promise.resolve().then(() => listener({ isConnected }));
    return () => listeners.delete(listener);
  },
};
