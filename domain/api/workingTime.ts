import { z } from "zod";
import { explain } from "../validation";
import { timeOfDay } from "./fields";

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** So many minutes, which start at `from` or later and end by `to`. */
export const mealBreak = z
  .object({ minutes: z.int().min(0).max(240), from: timeOfDay, to: timeOfDay })
  .refine(({ minutes, from, to }) => minutesOf(to) - minutesOf(from) >= minutes, {
    path: ["to"],
    ...explain({
      en: "The break does not fit between these times.",
      pt: "O intervalo não cabe entre esses horários.",
    }),
  });
export type MealBreak = z.infer<typeof mealBreak>;

/** Minutes of work from Monday to Sunday. Meal breaks are not work. */
export const weeklyLimitMin = z
  .int()
  .min(60)
  .max(7 * 24 * 60);

export interface WorkingTime {
  mealBreak: MealBreak | null;
  weeklyLimitMin: number | null;
}

/** What holds for a person: their own settings, or else the company's. A break of 0 minutes is none. */
export function workingTimeOf(company: WorkingTime, person: WorkingTime): WorkingTime {
  const meal = person.mealBreak ?? company.mealBreak;
  return {
    mealBreak: meal?.minutes ? meal : null,
    weeklyLimitMin: person.weeklyLimitMin ?? company.weeklyLimitMin,
  };
}
