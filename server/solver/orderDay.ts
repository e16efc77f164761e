import type { DayPlan } from "@shelftrail/domain/rules/schedule";
import { dayMatrix, nearestNeighbour } from "./day/dayMatrix";
import { solveDay } from "./day/solveDay";

const asOrder = (nodes: number[]) => nodes.map((node) => node - 1);

export const orderDay = (day: DayPlan) => asOrder(solveDay(dayMatrix(day)));

export const nearestFirst = (day: DayPlan) => asOrder(nearestNeighbour(dayMatrix(day)));
