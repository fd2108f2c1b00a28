import { z } from 'zod';

function normalizeTagUid(uid: string): string {
  return uid.replace(/[\s:-]/g, '').toUpperCase();
}

/** Phones and passports answer with a new 4-byte UID, starting 08, on every read. */
function isRandomUid(uid: string): boolean {
  return uid.length === 8 && uid.startsWith('08');
}

export const tagUidSchema = z
  .string('Read the tag first.')
  .overwrite(normalizeTagUid)
  .regex(/^(?:[0-9A-F]{2}){4,10}$/, 'This tag has no usable ID.')
  .refine(
    uid => !isRandomUid(uid),
    'This tag gives a different ID on every read, so it cannot identify a facility.',
  );
