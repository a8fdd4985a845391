import fc from "fast-check";
import { photoDate } from "./photoDate";

test.each([
  ["2024:08:08 19:29:35", undefined, "2024-08-08T19:29:35"],
  ["2024:01:12 21:38:53", "-08:00", "2024-01-12T21:38:53-08:00"],
  ["2024:01:12 21:38:53\0", "+0545\0", "2024-01-12T21:38:53+05:45"],
  ["2024:01:12 21:38:53", "+1:00", "2024-01-12T21:38:53+01:00"],
  ["2024:01:12 21:38:53", "Z", "2024-01-12T21:38:53+00:00"],
  ["2024:01:12 21:38:53", "   :  ", "2024-01-12T21:38:53"],
  ["2024:01:12 21:38:53", "+25:00", "2024-01-12T21:38:53"],
  ["2024-01-12T21:38:53.120+02:00", undefined, "2024-01-12T21:38:53+02:00"],
  ["2024/02/29 9:05", undefined, "2024-02-29T09:05:00"],
  ["2024:01:12 09:38:53 PM", undefined, "2024-01-12T21:38:53"],
  ["2024:01:12 12:38:53 am", undefined, "2024-01-12T00:38:53"],
  ["1952:05:02 10:00:00", undefined, "1952-05-02T10:00:00"],
])("reads %j with offset %j", (date, offset, expected) => {
  expect(photoDate(date, offset)).toBe(expected);
});

test.each([
  undefined,
  "0000:00:00 00:00:00",
  "    :  :     :  :  ",
  "1970:01:01 00:00:00",
  "2023:02:29 10:00:00",
  "2024:13:01 10:00:00",
  "2024:01:12 25:00:00",
  "2024:01:12",
  "0001:01:01 00:00:00",
  "9999:12:31 23:59:59",
])("finds no moment in %j", (date) => {
  expect(photoDate(date, "+01:00")).toBeNull();
});

test("keeps any real clock time as written", () => {
  const dates = fc.date({ min: new Date("1971"), max: new Date("2099"), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => {
      const clock = date.toISOString().slice(0, 19);
      expect(photoDate(clock.replaceAll("-", ":").replace("T", " "))).toBe(clock);
    }),
  );
});
