// Small values kept on this device outside any archive.
import { createMMKV } from "react-native-mmkv";
import { observable, type Observable } from "./observable";

const storage = createMMKV();

/** A JSON value held in memory and in mmkv. Declare each key once, at a module's top level. */
export function setting<Value>(key: string, initial: Value): Observable<Value> {
  const stored = storage.getString(key);
  const current = observable(stored === undefined ? initial : (JSON.parse(stored) as Value));
  return {
    ...current,
    set(value) {
      storage.set(key, JSON.stringify(value));
      current.set(value);
    },
  };
}
