/** Markup that is safe to put into a page as it is. */
export class Markup {
  constructor(readonly source: string) {}
}

export type Piece = Markup | string | false | null | undefined | Piece[];

function render(piece: Piece): string {
  if (piece instanceof Markup) return piece.source;
  if (Array.isArray(piece)) return piece.map(render).join("");
  return (piece || "").replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template in which every text is escaped. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]) =>
  new Markup(parts.map((part, i) => part + render(pieces[i])).join(""));
