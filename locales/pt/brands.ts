import type english from "../en/brands";

export default {
  title: "Marcas",
} satisfies typeof english;
