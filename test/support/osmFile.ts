import { deflateSync } from "node:zlib";

// Just enough of protocol buffers to write a small .osm.pbf.
const varint = (n) => (n < 128 ? [n] : [(n % 128) + 128, ...varint(Math.floor(n / 128))]);
const zigzag = (n) => (n < 0 ? -2 * n - 1 : 2 * n);
const number = (field, n) => [...varint(field * 8), ...varint(n)];
const bytes = (field, content) => [...varint(field * 8 + 2), ...varint(content.length), ...content];
const packed = (field, numbers) => bytes(field, numbers.flatMap(varint));

function frame(type, block) {
  const blob = bytes(3, deflateSync(Buffer.from(block)));
  const header = [...bytes(1, Buffer.from(type)), ...number(3, blob.length)];
  return [0, 0, 0, header.length, ...header, ...blob];
}

/** Nodes are `[lat, lon, tags?]` and get the ids 1, 2…; ways are `[node ids, tags]`. */
export function osmFile(nodes, ways) {
  const strings = [""];
  const indexOf = (text) => strings.push(text) - 1;
  const tagged = (tags = {}) => [
    ...packed(2, Object.keys(tags).map(indexOf)),
    ...packed(3, Object.values(tags).map(indexOf)),
  ];
  const node = ([lat, lon, tags], i) =>
    bytes(1, [
      ...number(1, zigzag(i + 1)),
      ...tagged(tags),
      ...number(8, zigzag(Math.round(lat * 1e7))),
      ...number(9, zigzag(Math.round(lon * 1e7))),
    ]);
  const way = ([ids, tags], i) =>
    bytes(3, [
      ...number(1, i + 1),
      ...tagged(tags),
      ...packed(
        8,
        ids.map((id, k) => zigzag(id - (ids[k - 1] ?? 0))),
      ),
    ]);
  const groups = [...bytes(2, nodes.flatMap(node)), ...bytes(2, ways.flatMap(way))];
  const table = bytes(
    1,
    strings.flatMap((text) => bytes(1, Buffer.from(text))),
  );
  return Buffer.from([...frame("OSMHeader", []), ...frame("OSMData", [...table, ...groups])]);
}
