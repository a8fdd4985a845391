import fc from "fast-check";
import { fileName, uniqueNamer } from "./fileName";

const image = (title, more = {}) => ({
  capturedAt: "2027-01-12T21:38:05.120-08:00",
  mime: "image/jpeg",
  title,
  ...more,
});

test.each([
  ["", "2027-01-12 21.38.05.jpg"],
  ['Zwiebel, "rot" 10 µm', "2027-01-12 21.38.05 Zwiebel, rot 10 µm.jpg"],
  ["../../etc/passwd", "2027-01-12 21.38.05 .. .. etc passwd.jpg"],
  ["Slide [2] 10^3", "2027-01-12 21.38.05 Slide 2 10 3.jpg"],
  ["洋葱 表皮...", "2027-01-12 21.38.05 洋葱 表皮.jpg"],
  ["slide\u202Egnp.exe", "2027-01-12 21.38.05 slide gnp.exe.jpg"],
])("%j is named for the day where it was taken", (title, name) => {
  expect(fileName(image(title))).toBe(name);
});

test("the extension follows the type, whatever the title says", () => {
  expect(fileName(image("IMG_1.jpg", { mime: "image/heic" }))).toMatch(/IMG_1\.jpg\.heic$/);
});

test("any title gives a name that every system accepts", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary", maxLength: 80, size: "max" }), (title) => {
      const name = fileName(image(title), 65_000);
      expect(name).toMatch(/^\d[^<>:"/\\|?*\0-\x1f]*[^. ]\.jpg$/u);
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
    }),
  );
});

test("names differ even where case and Unicode form do not count", () => {
  const titles = fc.constantFrom("é", "É", "e\u0301", "é (2)", "É (3)", "é?", "é (2) (2)");
  fc.assert(
    fc.property(fc.array(titles, { maxLength: 30, size: "max" }), (given) => {
      const nameOf = uniqueNamer();
      const names = given.map((title) => nameOf(image(title)).normalize("NFD").toLowerCase());
      expect(new Set(names).size).toBe(given.length);
    }),
  );
});
