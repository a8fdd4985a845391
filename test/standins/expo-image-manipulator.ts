import { randomUUID } from "node:crypto";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { deviceFolder } from "../deviceFolder";
import { decodeOnPhone, nativeObject, sharp, unreleased, type Pixels } from "../phoneDecoder";

export const SaveFormat = { JPEG: "jpeg", PNG: "png" };

function manipulate(source: string | { pixels: Pixels; isAnimated: boolean }) {
  if (typeof source !== "string" && (source.isAnimated || !unreleased.has(source))) {
    throw new Error("The drawable cannot be converted to a bitmap");
  }
  let size: { width: number; height: number } | undefined;
  const context = nativeObject({
    resize(next: typeof size) {
      size = next;
      return context;
    },
    async renderAsync() {
      const { pixels } = typeof source === "string" ? await decodeOnPhone(source) : source;
      // Like the real one, it enlarges when asked to, and a JPEG turns what is see-through black.
      const image = sharp(pixels.data, { raw: pixels.raw }).resize({ ...size, fit: "fill" });
      return nativeObject({
        async saveAsync({ format }: { format: "jpeg" | "png" }) {
          const file = path.join(deviceFolder("cache", "ImageManipulator"), randomUUID());
          await image.toFormat(format).toFile(file);
          return { uri: pathToFileURL(file).href };
        },
      });
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
