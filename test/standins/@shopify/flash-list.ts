// The real list, with the measurements that only a phone's layout could give it.
const measuring = "@shopify/flash-list/dist/recyclerview/utils/measureLayout";
const box = (width: number, height: number) => () => ({ x: 0, y: 0, width, height });

jest.doMock(measuring, () => ({
  ...jest.requireActual(measuring),
  measureParentSize: box(390, 600),
  measureFirstChildLayout: box(390, 600),
  measureItemLayout: box(390, 130),
}));

module.exports = jest.requireActual("@shopify/flash-list");
