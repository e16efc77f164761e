import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json" with { type: "json" };
import subsetFont from "subset-font";

const SOURCES = ["components", "constants", "hooks", "navigation", "screens", "utils"];

async function quotedWords() {
  const words = new Set<string>();
  for (const folder of SOURCES) {
    for (const file of await readdir(folder, { recursive: true })) {
      if (!/\.tsx?$/.test(file)) continue;
      const source = await readFile(join(folder, file), "utf8");
      for (const [word] of source.matchAll(/(?<=")[a-z\d-]+(?=")/g)) words.add(word);
    }
  }
  return words;
}

/**
 * The icon font with only the icons whose names stand in the source, which is a fiftieth of it.
 * So an icon's name is always written out whole, never put together.
 */
export async function cutIconFont(wholeFont: Buffer) {
  const words = await quotedWords();
  const used = Object.entries(glyphs).flatMap(([name, code]) => (words.has(name) ? code : []));
  return subsetFont(wholeFont, String.fromCodePoint(...used), { targetFormat: "woff2" });
}
