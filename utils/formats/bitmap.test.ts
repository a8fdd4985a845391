import fc from "fast-check";
import sharp from "sharp";
import { readBitmap } from "../../test/phoneDecoder";
import { seededRandom } from "../../test/pictures";
import { SIZE, writeTiff } from "../../test/variants";
import { toBitmap } from "./bitmap";

const WHOLE = { edge: 9999, pixels: Infinity };
const redraw = async (file, mime = "image/tiff", bounds = WHOLE) =>
  readBitmap(await toBitmap(new Uint8Array(file), mime, bounds));

function noise({ seed, width, height, levels }) {
  const random = seededRandom(seed);
  const data = Buffer.from(
    Array.from(
      { length: width * height * 3 },
      () => Math.floor(random() * levels) * Math.floor(255 / (levels - 1)),
    ),
  );
  data.fill(255, 0, Math.ceil(data.length / 100));
  return { data, picture: sharp(data, { raw: { width, height, channels: 3 } }) };
}

const side = fc.integer({ min: 1, max: 120 });
const anyNoise = fc.record({
  seed: fc.nat(),
  width: side,
  height: side,
  levels: fc.constantFrom(2, 256),
});

test("gives back every pixel of any lossless TIFF", () => {
  const options = fc.record({
    compression: fc.constantFrom("none", "lzw", "deflate", "packbits"),
    predictor: fc.constantFrom("none", "horizontal"),
    tile: fc.boolean(),
    tileWidth: fc.constant(48),
    tileHeight: fc.constant(112),
    bigtiff: fc.boolean(),
  });
  return fc.assert(
    fc.asyncProperty(anyNoise, options, async (shape, written) => {
      const { data, picture } = noise(shape);
      expect((await redraw(await picture.tiff(written).toBuffer())).data.equals(data)).toBe(true);
    }),
    { numRuns: 60 },
  );
});

test("gives back every pixel of any bright 16-bit PNG", () =>
  fc.assert(
    fc.asyncProperty(anyNoise, fc.boolean(), async (shape, progressive) => {
      const { data, picture } = noise(shape);
      const file = await picture
        .toColourspace("rgb16")
        .png({ progressive, adaptiveFiltering: true })
        .toBuffer();
      const shown = (await redraw(file, "image/png")).data;
      expect(data.every((value, at) => Math.abs(value - shown[at]) <= 1)).toBe(true);
    }),
    { numRuns: 30 },
  ));

test("damaged data ends in a picture or an error, never a hang", () =>
  fc.assert(
    fc.asyncProperty(
      fc.uint8Array({ minLength: 8, maxLength: 300, size: "max" }),
      fc.constantFrom(2, 3, 4, 5, 7, 8, 32773),
      async (data, compression) => {
        const tags = { 256: [16], 257: [16], 258: [compression < 5 ? 1 : 8], 259: [compression] };
        const outcome = await redraw(writeTiff([Buffer.from(data)], tags)).then(
          ({ raw }) => raw.width,
          () => "refused",
        );
        expect([16, "refused"]).toContain(outcome);
      },
    ),
    { numRuns: 300 },
  ));

test("a few hot pixels do not keep dim data dark", async () => {
  const samples = Uint16Array.from({ length: SIZE.width * SIZE.height }, (_, at) =>
    at % 9001 ? 200 + (at % SIZE.width) : 65535,
  );
  const { data } = await redraw(writeTiff([Buffer.from(samples.buffer).swap16()], { 258: [16] }));
  expect(Math.abs(data[3 * (SIZE.width / 2)] - 128)).toBeLessThan(4);
});

test("keeps within its bounds", async () => {
  const file = writeTiff([Buffer.alloc(SIZE.width * SIZE.height)], { 258: [8] });
  for (const bounds of [
    { edge: 300, pixels: Infinity },
    { edge: 9999, pixels: 40_000 },
  ]) {
    expect((await redraw(file, "image/tiff", bounds)).raw).toMatchObject({
      width: 201,
      height: 150,
    });
  }
});
