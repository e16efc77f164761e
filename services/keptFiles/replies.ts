import type { FileShelf } from "./fileShelf";

const PREFIX = "reply-";

const startOf = (key: string) => `${PREFIX}${key}.`;

/**
 * Replies that are too large for the query cache, which shares its few megabytes with the outbox.
 * A key names a reply, and a stamp its version.
 */
export function createKeptReplies(
  shelf: FileShelf,
  owner: () => string,
  drop: (userId: string, unwanted: (name: string) => boolean) => Promise<void>,
) {
  return {
    /** Asks for a reply unless this version is kept. An older one stays until the new one has come. */
    async keep(key: string, stamp: string, ask: () => Promise<unknown>) {
      const userId = owner();
      const name = startOf(key) + stamp.replace(/\W/g, "_");
      if (!(await shelf.names(userId)).includes(name)) {
        const reply = await ask();
        if (owner() === userId) await shelf.write(userId, name, JSON.stringify(reply));
      }
      await drop(userId, (other) => other.startsWith(startOf(key)) && other !== name);
    },

    /** Null when none is kept. */
    async read<Reply>(key: string): Promise<Reply | null> {
      const name = (await shelf.names(owner())).find((each) => each.startsWith(startOf(key)));
      return name ? JSON.parse(await shelf.read(owner(), name)) : null;
    },

    keepOnly: async (keys: readonly string[]) =>
      drop(
        owner(),
        (name) => name.startsWith(PREFIX) && !keys.some((key) => name.startsWith(startOf(key))),
      ),
  };
}
