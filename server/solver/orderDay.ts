import { dayMatrix, nearestNeighbour, type DayToOrder } from "./day/dayMatrix";
import { solveDay } from "./day/solveDay";

const asOrder = (nodes: number[]) => nodes.map((node) => node - 1);

export const orderDay = (day: DayToOrder) => asOrder(solveDay(dayMatrix(day)));

export const nearestFirst = (day: DayToOrder) => asOrder(nearestNeighbour(dayMatrix(day)));
