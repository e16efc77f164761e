import type { Journal } from "./journal";
import type { OutboxPorts } from "./ports";

/** Deletes the phone's own copies of photos that the server has. */
export async function dropCopies(
  journal: Journal,
  files: OutboxPorts["files"],
  isSpare: (copy: { visitId: string }) => boolean = () => true,
) {
  const copies = journal.all("copy").filter(isSpare);
  // A kill can leave such a photo's item behind, and it must not outlive its file.
  await journal.remove(
    "item",
    copies.filter(({ id }) => journal.get("item", id)),
  );
  for (const { id } of copies) await files.remove(id);
  await journal.remove("copy", copies);
}
