import { serveThread } from "../jobs/thread";
import { likenessOf, studied } from "./likeness/compare";
import type { Grey } from "./likeness/grey";

await serveThread((pairs: Grey[][]) => pairs.map(([a, b]) => likenessOf(studied(a), studied(b))));
