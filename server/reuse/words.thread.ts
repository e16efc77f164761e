import { serveThread } from "../jobs/thread";
import type { Grey } from "./likeness/grey";
import { wordsOf } from "./likeness/words";

await serveThread((pictures: Grey[]) => pictures.map(wordsOf));
