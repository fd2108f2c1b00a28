import {
  cleanText,
  idSchema,
  timeSchema,
  type ReportOrder,
} from '@doorpost/domain';
import { z } from 'zod';
import { Refusal } from '../http/refusal';
import type { NamedReport } from './summary';

/** The sort keys of a page's last report. They hold even if that report is deleted. */
const pageEndSchema = z.object({
  sectionName: z.string().overwrite(cleanText),
  sectionId: idSchema,
  submittedAt: timeSchema.transform(time => new Date(time)),
  id: idSchema,
});
export type PageEnd = z.infer<typeof pageEndSchema>;

export function writeCursor(
  { sort, order }: ReportOrder,
  last: NamedReport,
): string {
  const end: PageEnd = {
    sectionName: sort === 'caretaker' ? last.userName : last.customerName,
    sectionId: sort === 'caretaker' ? last.userId : last.customerId,
    submittedAt: last.submittedAt,
    id: last.id,
  };
  const json = JSON.stringify({ sort, order, end });
  return Buffer.from(json).toString('base64url');
}

const cursorSchema = z.object({
  sort: z.string(),
  order: z.string(),
  end: pageEndSchema,
});

function decode(cursor: string): z.infer<typeof cursorSchema> | null {
  try {
    const json = Buffer.from(cursor, 'base64url').toString();
    return cursorSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

export function readCursor(
  { sort, order }: ReportOrder,
  cursor: string,
): PageEnd {
  const decoded = decode(cursor);
  if (decoded?.sort !== sort || decoded.order !== order) {
    throw new Refusal(400, {
      code: 'invalid_input',
      message: 'This cursor does not belong to this list. Load the list again.',
    });
  }
  return decoded.end;
}
