/** For the length of one import: a column repeats the same few texts in thousands of rows. */
export function remembered<Value>(read: (text: string) => Value) {
  const values = new Map<string, Value>();
  return (text: string) => {
    if (!values.has(text)) values.set(text, read(text));
    return values.get(text) as Value;
  };
}
