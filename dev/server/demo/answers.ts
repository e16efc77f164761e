import { getShelfList } from "@shelftrail/domain/api/products";
import type { Step, Template } from "@shelftrail/domain/api/templates";
import type { Today } from "@shelftrail/domain/api/today";
import type { AnswerValue, Visit } from "@shelftrail/domain/api/visits";
import { productsFor } from "@shelftrail/domain/rules/products";
import { NOTES } from "./catalogue";
import { chance, pick } from "./chance";
import { sightingOf } from "./products";
import type { Player } from "./stage";

const SIGNATURE = "M90 170L150 60L170 170L230 90L250 160L320 120L360 150L500 110";

export interface Scene {
  promoter: Player;
  visit: Pick<Visit, "id" | "date">;
  store: Today["stores"][number];
  /** How many of the optional photos are taken, from 0 to 1. */
  photoShare: number;
  takePhoto(seed: string): Promise<string>;
}

async function valueFor(step: Step, seed: string, scene: Scene): Promise<AnswerValue> {
  const { type, min, max = Infinity, options = NOTES } = step;
  if (type === "checkbox") return true;
  if (type === "number") return min ?? Math.min(pick([12, 18, 24, 30, 48], seed), max);
  if (type === "date") return scene.visit.date;
  if (type === "signature") return SIGNATURE;
  if (type === "photo") return [await scene.takePhoto(seed)];
  return type === "choices" ? [pick(options, seed)] : pick(options, seed);
}

/** The answers and observations of one task. */
export async function fillIn({ id, version, brandId, steps }: Template, scene: Scene) {
  const { promoter, visit, store } = scene;
  const given = [];
  for (const step of steps) {
    const seed = visit.id + step.id;
    const share = step.type === "photo" ? scene.photoShare : 0.5;
    if (!step.required && chance(seed, "answered") >= share) continue;
    const about = { templateId: id, templateVersion: version, stepId: step.id };
    if (step.type !== "products") {
      given.push({ ...about, type: "answer", value: await valueFor(step, seed, scene) });
      continue;
    }
    const { items } = await promoter.call(getShelfList, { query: brandId ? { brandId } : {} });
    for (const product of productsFor(items, store.chain)) {
      const value = sightingOf(product, store, visit.date, step.fields ?? []);
      given.push({ ...about, type: "product", productId: product.id, value });
    }
  }
  return given;
}
