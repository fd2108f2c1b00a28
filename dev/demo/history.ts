import { MINUTE, SECOND, type Coordinates, type Fix } from '@doorpost/domain';
import { addReport, type ReportOptions } from '../builders/reports';
import type { Task } from '../builders/setup';
import type { Dice } from './dice';
import type { Visit } from './rounds';
import { OPEN_PLANS, type DemoTask } from './tasks';

export type Chore = Task & DemoTask & { fromPlannedTaskId?: string };

const DEGREES_PER_METRE = 1 / 111_000;

// Counted back from the newest report, so that the top of the office's list shows each case.
const isFarAway = (age: number): boolean => age % 29 === 1;
const hasNoFix = (age: number): boolean => age % 17 === 4;
const arrivesLate = (age: number): boolean => age % 13 === 6;

function fixOf(door: Coordinates, age: number, dice: Dice): Fix | null {
  if (hasNoFix(age)) {
    return null;
  }
  const metres = isFarAway(age) ? dice.between(900, 3500) : dice.between(3, 22);
  return {
    latitude: door.latitude - metres * DEGREES_PER_METRE,
    longitude: door.longitude + dice.between(-15, 15) * DEGREES_PER_METRE,
    accuracy: dice.between(5, 28),
  };
}

function describeWork(done: Chore[], dice: Dice): ReportOptions {
  return {
    minutesOnSite: done.length * dice.between(6, 10),
    tasks: done.map(chore => ({
      ...chore,
      comment: dice.oneIn(3) ? dice.some(chore.comments, 1)[0] : '',
    })),
    consumables: done.flatMap(({ uses }) =>
      uses ? { ...uses, quantity: dice.between(1, uses.quantity) } : [],
    ),
  };
}

/** Posts a report for each visit. `setServerTime` lets each one arrive in the past. */
export async function reportVisits(
  visits: Visit[],
  chores: Chore[],
  dice: Dice,
  setServerTime: (time: number) => void,
): Promise<void> {
  const lastVisitTo = new Map(visits.map(visit => [visit.site, visit]));
  const plannedFor = new Map<Visit['site'], Chore[]>();

  for (const [position, visit] of visits.entries()) {
    const age = visits.length - 1 - position;
    const { caretaker, site, endedAt } = visit;
    const due = plannedFor.get(site) ?? [];
    const plans =
      lastVisitTo.get(site) === visit
        ? chores.filter(({ title }) => title === OPEN_PLANS[site.name])
        : dice.some(
            chores.filter(({ note }) => note),
            dice.oneIn(4) ? 1 : 0,
          );
    const routine = chores.filter(
      ({ id }) => ![...due, ...plans].some(other => other.id === id),
    );

    const withoutSignal = arrivesLate(age) ? dice.between(25, 900) * MINUTE : 0;
    setServerTime(endedAt + withoutSignal + 2 * SECOND);
    const { plannedTasks } = await addReport(caretaker, site, {
      ...describeWork(
        [...due, ...dice.some(routine, dice.between(2, 5))],
        dice,
      ),
      plans,
      submittedAt: endedAt,
      fix: fixOf(site, age, dice),
      signature: dice.some(site.signers, 1)[0],
    });
    plannedFor.set(
      site,
      plans.map((chore, index) => ({
        ...chore,
        fromPlannedTaskId: plannedTasks[index]?.id,
      })),
    );
  }
}
