import { addDays } from "./dates";
import { monthOf } from "./periods";

// A month is `YYYY-MM`, so months compare as text.

export const monthOn = (day: string) => day.slice(0, 7);

export const daysOfMonth = (month: string) => monthOf(`${month}-01`);

export const monthBefore = (month: string) => monthOn(addDays(daysOfMonth(month).from, -1));
