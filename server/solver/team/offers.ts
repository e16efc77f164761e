import { joinedIfRoom } from "./join";
import { toursOf, visitFor } from "./model";
import { neededStops } from "./needs";
import { nearest } from "./neighbours";
import { Plan } from "./plan";
import { emptyModel } from "./planTeam";
import type { TeamPlan, TeamTask } from "./task";
import type { Spot } from "./tour";

/** By need: the best few days that have room for one of its visits, were it the only one to place. */
export function offersFor(task: TeamTask, count: number): TeamPlan["routes"][] {
  const model = emptyModel(task);
  const plan = new Plan(task.days);
  const offers = task.needs.map((): TeamPlan["routes"] => []);
  for (const stop of neededStops(model)) {
    const visit = visitFor(model, stop);
    const [{ need }] = stop.units;
    plan.consider(visit);
    const spots = toursOf(model).flatMap((tour) => {
      const baseCost = plan.workerCost(visit, tour.worker) + plan.dayCost(visit, tour);
      if (baseCost === Infinity) return [];
      const host = tour.visits.find(({ site }) => site === visit.site);
      if (host) return joinedIfRoom(host, visit) ? { tour, gap: 0, cost: -Infinity } : [];
      const spot: Spot = { tour: null, gap: 0, cost: Infinity };
      if (tour.room >= visit.seconds) tour.bid(visit, baseCost, spot, null);
      return spot.tour ? { ...spot, tour } : [];
    });
    offers[need] = nearest(spots, count, ({ cost }) => cost).map(({ tour, gap }) => ({
      promoter: tour.worker.index,
      day: tour.day,
      added: [{ need, after: gap }],
    }));
  }
  return offers;
}
