import { createElement } from "react";
import { View } from "react-native";
import { decodeOnPhone, nativeObject } from "../phoneDecoder";

export const Image = (props: object) => createElement(View, props);

Image.loadAsync = async ({ uri }: { uri: string }, { maxWidth }: { maxWidth?: number } = {}) =>
  nativeObject(await decodeOnPhone(uri, maxWidth));

Image.clearDiskCache = async () => true;
