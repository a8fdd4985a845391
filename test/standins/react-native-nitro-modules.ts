// The bridge under VisionCamera. With it react-native-mmkv loads too, in its own in-memory form.
import { useEffect } from "react";
import { cameraFactory } from "../phoneCamera";

export const NitroModules = {
  createHybridObject: (name: string) => ({ CameraFactory: cameraFactory })[name],
};

export const callback = (f: unknown) => f;

const previewView = { createMeteringPoint: (x: number, y: number) => ({ x, y }) };

export const getHostComponent = () =>
  function NativeView({ hybridRef }: { hybridRef(view: object): void }) {
    useEffect(() => hybridRef(previewView), [hybridRef]);
    return null;
  };
