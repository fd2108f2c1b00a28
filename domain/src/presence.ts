import { z } from 'zod';
import { metresBetween, type Coordinates } from './distance';

/** A position from the phone, with its accuracy in metres. */
export interface Fix extends Coordinates {
  accuracy: number;
}

const SITE_RADIUS_METRES = 250;
const WORST_USABLE_ACCURACY_METRES = 200;

export const presenceSchema = z.object({
  verdict: z.enum(['onSite', 'away', 'noPosition']),
  /** Metres from the facility, or null without a fix. */
  distance: z.number().nullable(),
});
export type Presence = z.infer<typeof presenceSchema>;

export function judgePresence(
  facility: Coordinates,
  fix: Fix | null,
): Presence {
  if (!fix) {
    return { verdict: 'noPosition', distance: null };
  }
  const distance = Math.round(metresBetween(facility, fix));
  if (distance > SITE_RADIUS_METRES + fix.accuracy) {
    return { verdict: 'away', distance };
  }
  const usable = fix.accuracy <= WORST_USABLE_ACCURACY_METRES;
  return { verdict: usable ? 'onSite' : 'noPosition', distance };
}
