import type english from "../en/statements";

export default {
  title: "Mês",
} satisfies typeof english;
