import { deflateSync } from "node:zlib";
import { inBatches } from "../../server/jobs/batches";

// Just enough of protocol buffers to write a .osm.pbf.
const varint = (n) => (n < 128 ? [n] : [(n % 128) + 128, ...varint(Math.floor(n / 128))]);
const zigzag = (n) => (n < 0 ? -2 * n - 1 : 2 * n);
const number = (field, n) => [...varint(field * 8), ...varint(n)];
const bytes = (field, content) => [...varint(field * 8 + 2), ...varint(content.length), ...content];
const packed = (field, numbers) => bytes(field, numbers.flatMap(varint));
const deltas = (field, ids) =>
  packed(
    field,
    ids.map((id, i) => zigzag(id - (ids[i - 1] ?? 0))),
  );

function frame(type, block) {
  const blob = [
    ...number(2, block.length),
    ...bytes(3, deflateSync(Buffer.from(block), { level: 1 })),
  ];
  const header = [...bytes(1, Buffer.from(type)), ...number(3, blob.length)];
  return Buffer.from([0, 0, 0, header.length, ...header, ...blob]);
}

function dataBlock(elements) {
  const strings = new Map([["", 0]]);
  const indexOf = (text) => strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const tagged = (tags = {}) => [
    ...packed(2, Object.keys(tags).map(indexOf)),
    ...packed(3, Object.values(tags).map(indexOf)),
  ];
  const writers = {
    node: ({ id, lat, lon, tags }) =>
      bytes(1, [
        ...number(1, zigzag(id)),
        ...tagged(tags),
        ...number(8, zigzag(Math.round(lat * 1e7))),
        ...number(9, zigzag(Math.round(lon * 1e7))),
      ]),
    way: ({ id, refs, tags }) => bytes(3, [...number(1, id), ...tagged(tags), ...deltas(8, refs)]),
    relation: ({ id, members, tags }) =>
      bytes(4, [
        ...number(1, id),
        ...tagged(tags),
        ...packed(
          8,
          members.map(({ role }) => indexOf(role)),
        ),
        ...deltas(
          9,
          members.map(({ ref }) => ref),
        ),
        ...packed(
          10,
          members.map(({ type }) => Object.keys(writers).indexOf(type)),
        ),
      ]),
  };
  const groups = Object.entries(writers).flatMap(([type, write]) =>
    bytes(2, elements.filter((element) => element.type === type).flatMap(write)),
  );
  const table = bytes(
    1,
    [...strings.keys()].flatMap((text) => bytes(1, Buffer.from(text))),
  );
  return frame("OSMData", [...table, ...groups]);
}

export const osmFileOf = (elements) =>
  Buffer.concat([frame("OSMHeader", []), ...inBatches(elements, 8000).map(dataBlock)]);

/** Nodes are `[lat, lon, tags?]` and ways `[node ids, tags]`. Each kind gets the ids 1, 2… */
export const numbered = (nodes, ways) => [
  ...nodes.map(([lat, lon, tags], i) => ({ type: "node", id: i + 1, lat, lon, tags })),
  ...ways.map(([refs, tags], i) => ({ type: "way", id: i + 1, refs, tags })),
];

export const osmFile = (nodes, ways) => osmFileOf(numbered(nodes, ways));
