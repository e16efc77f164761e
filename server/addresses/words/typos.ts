const LETTERS = [..."abcdefghijklmnopqrstuvwxyz"];

/** Every text that one missing, extra, wrong or swapped letter turns into this one. */
export function oneTypoAway(text: string): string[] {
  const found = new Set<string>();
  for (let i = 0; i <= text.length; i++) {
    const head = text.slice(0, i);
    const tail = text.slice(i);
    found.add(head + tail.slice(1));
    if (tail.length > 1) found.add(head + tail[1] + tail[0] + tail.slice(2));
    for (const letter of LETTERS)
      found.add(head + letter + tail).add(head + letter + tail.slice(1));
  }
  found.delete(text);
  return [...found];
}
