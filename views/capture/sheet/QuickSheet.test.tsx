import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import {
  archived,
  openedArchive,
  choose,
  openCapture,
  save,
  sheetClosed,
  shoot,
  type,
} from "../../../test/captureSteps";
import { answerDialogs, press } from "../../../test/launchApp";
import { resetPhone } from "../../../test/phoneCamera";
import { deleteLabel } from "../../../utils/archive/labels";

beforeEach(resetPhone);

async function enterTag(text: string) {
  await type("Tags", text);
  await act(async () => fireEvent(screen.getByLabelText("Tags"), "submitEditing"));
}

async function chooseNewCategory(name: string) {
  await choose("Category: Uncategorised");
  await type("Find or create a category", name);
  await press(`New category “${name}”`);
  await screen.findByLabelText(`Category: ${name}`);
}

const details = async () =>
  (await archived()).map(({ title, specimen, magnification, categoryName, tags }) => {
    return [title, specimen, magnification, categoryName, tags.map(({ name }) => name).sort()];
  });

test("all but the title carries over, so that a repeat shot is two taps, until cleared", async () => {
  await openCapture();
  await shoot();
  await type("Title", " Cell walls ");
  await type("Specimen", "Onion skin");
  fireEvent.press(screen.getByRole("checkbox", { name: "400x" }));
  await enterTag("#Onion");
  await type("Tags", " onion , root tip");
  await chooseNewCategory("Botany");
  await save();

  await shoot();
  expect(screen.getByText("Filled in from the last shot")).toBeVisible();
  await save();

  await shoot();
  await type("Title", "Next slide");
  await choose("Clear");
  await save();

  const slide = ["Onion skin", 400, "Botany", ["onion", "root tip"]];
  expect(await details()).toEqual([
    ["Cell walls", ...slide],
    ["", ...slide],
    ["Next slide", "", null, null, []],
  ]);
  await shoot();
  expect(screen.queryByText("Filled in from the last shot")).toBeNull();
});

test("earlier specimens and tags are suggested", async () => {
  await openCapture();
  await shoot();
  await type("Specimen", "Pond water");
  await enterTag("rotifer, algae");
  await save();

  await shoot();
  await choose("Clear");
  await type("Specimen", "pon");
  await press("Use Pond water");
  await type("Tags", "live, ROT");
  await screen.findByLabelText("Add rotifer");
  expect(screen.queryByLabelText("Add algae")).toBeNull();
  await press("Add rotifer");
  await save();
  expect((await details())[1]).toEqual(["", "Pond water", null, null, ["live", "rotifer"]]);
});

test("what cannot be read gets a message, and stays as typed until it is put right", async () => {
  await openCapture();
  await shoot();
  await type("Magnification", "2.5x");
  await enterTag("a".repeat(31));
  await choose("Save");
  await screen.findByText("Magnification must be a whole number, such as 40x or 400");
  expect(screen.getByText(/at most 30 characters/)).toBeVisible();
  expect(screen.getByLabelText("Tags")).toHaveDisplayValue("a".repeat(31));

  await type("Magnification", "1,000x");
  await type("Tags", "");
  await save();
  expect(await details()).toEqual([["", "", 1000, null, []]]);
});

test("a save that fails says why, keeps what was typed and can be tried again", async () => {
  await openCapture();
  await shoot();
  await type("Title", "Mitosis");
  const { db } = await openedArchive();
  const write = jest.spyOn(db, "write").mockRejectedValue(new Error("The disk is full"));
  await choose("Save");
  await screen.findByText("The disk is full");

  write.mockRestore();
  await save();
  expect(await details()).toEqual([["Mitosis", "", null, null, []]]);
});

test("a category that was deleted between two shots does not carry over", async () => {
  await openCapture();
  await shoot();
  await chooseNewCategory("Protists");
  await save();
  const [{ categoryId }] = await archived();
  await act(async () => deleteLabel(await openedArchive(), categoryId!));

  await shoot();
  await screen.findByLabelText("Category: Uncategorised");
  await save();
  expect((await archived()).map((image) => image.categoryId)).toEqual([null, null]);
});

test("closing keeps the shot, and asks before it drops typed text", async () => {
  await openCapture();
  await shoot();
  await type("Tags", "onion");
  const asked = answerDialogs("Keep editing");
  await choose("Close");
  await waitFor(() => expect(asked).toHaveBeenCalled());
  expect(screen.getByLabelText("Tags")).toHaveDisplayValue("onion");

  answerDialogs("Close anyway");
  await choose("Close");
  await sheetClosed();
  expect(await details()).toEqual([["", "", null, null, []]]);
});

test("Discard deletes the shot only once confirmed", async () => {
  await openCapture();
  await shoot();
  answerDialogs("Keep");
  await choose("Discard");
  expect(await archived()).toHaveLength(1);

  answerDialogs("Discard");
  await choose("Discard");
  await sheetClosed();
  expect(await archived()).toEqual([]);
});
