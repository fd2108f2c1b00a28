import type { Facility } from '@doorpost/domain';
import { isWeekend, set, subDays } from 'date-fns';
import type { Member } from '../builders/members';
import type { ReportOptions } from '../builders/reports';
import type { Dice } from './dice';

export const DAYS_OF_HISTORY = 61;

export interface Site extends Facility {
  signers: ReportOptions['signature'][];
}

export interface Visit {
  caretaker: Member;
  site: Site;
  endedAt: number;
}

/** Each caretaker goes round their own facilities, once or twice a working day. Oldest first. */
export function visitsUntil(
  now: number,
  caretakers: Member[],
  sites: Site[],
  dice: Dice,
): Visit[] {
  const workingDays = Array.from({ length: DAYS_OF_HISTORY }, (_, ago) =>
    subDays(now, ago),
  )
    .filter(day => !isWeekend(day))
    .reverse();

  const endTimesOn = (day: Date): number[] =>
    dice
      .some([8, 10, 13, 15], dice.between(1, 2))
      .map(hours =>
        set(day, { hours, minutes: dice.between(0, 59) }).getTime(),
      );

  return caretakers
    .flatMap((caretaker, turn) => {
      const round = sites.filter(
        (_, index) => index % caretakers.length === turn,
      );
      return workingDays.flatMap(endTimesOn).flatMap((endedAt, index) => {
        const site = round[index % round.length];
        return site && endedAt < now ? { caretaker, site, endedAt } : [];
      });
    })
    .sort((a, b) => a.endedAt - b.endedAt);
}
