// With this in place react-native-mmkv loads, and uses its own in-memory form under Jest.
export const NitroModules = {};
