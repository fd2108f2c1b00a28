import { z } from 'zod';

export const MAX_NAME_LENGTH = 120;

export const idSchema = z.guid('This is not a valid id.').toLowerCase();

const LATEST_TIME = Date.UTC(2200, 0, 1);

export const timeSchema = z.iso
  .datetime({
    offset: true,
    abort: true,
    error: 'Give the time in ISO 8601 form.',
  })
  .refine(time => {
    const ms = Date.parse(time);
    return ms >= 0 && ms < LATEST_TIME;
  }, 'The date cannot be right. Check the clock of this device.');

const LATITUDE = 'A latitude is a number from -90 to 90.';
export const latitudeSchema = z.number(LATITUDE).min(-90).max(90);

const LONGITUDE = 'A longitude is a number from -180 to 180.';
export const longitudeSchema = z.number(LONGITUDE).min(-180).max(180);

export const idParamsSchema = z.object({ id: idSchema });
