import {
  consumableUseSchema,
  reportWorkSchema,
  typedQuantitySchema,
  type ReportWork,
  type TaskEntry,
} from '@doorpost/domain';
import { firstMessage } from '../../text/words';
import type { Draft, DraftConsumable } from '../../types/draft';

const isReported = (entry: TaskEntry): boolean =>
  entry.done || entry.comment.trim() !== '';

/** A row that was added and left blank is no mistake, and no part of the report. */
export const isFilledIn = (row: DraftConsumable): boolean =>
  `${row.name}${row.quantity}`.trim() !== '';

const typedConsumableSchema = consumableUseSchema.extend({
  quantity: typedQuantitySchema,
});

export function consumableError(
  row: DraftConsumable,
  field: 'name' | 'quantity',
): string | undefined {
  const { error } = typedConsumableSchema.shape[field].safeParse(row[field]);
  return error && isFilledIn(row) ? firstMessage(error) : undefined;
}

/** What the signer is shown, in a form that can be compared. */
export function confirmedPart(draft: Draft): string {
  return JSON.stringify([
    Object.values(draft.entries).filter(isReported),
    draft.consumables.filter(isFilledIn),
  ]);
}

export function isEmptyDraft(draft: Draft): boolean {
  return (
    !Object.values(draft.entries).some(isReported) &&
    !draft.consumables.some(isFilledIn) &&
    draft.plans.length === 0
  );
}

type WorkCheck =
  | { status: 'valid'; work: ReportWork }
  | { status: 'badConsumable' | 'invalid'; message: string };

/** The work as it will be signed and sent, or what is wrong with it. */
export function checkWork(draft: Draft): WorkCheck {
  const consumables = typedConsumableSchema
    .array()
    .safeParse(draft.consumables.filter(isFilledIn));
  if (!consumables.success) {
    return {
      status: 'badConsumable',
      message: 'Check the marked consumables.',
    };
  }
  const work = reportWorkSchema.safeParse({
    entries: Object.values(draft.entries).filter(isReported),
    consumables: consumables.data,
    plannedTasks: draft.plans.map(plan => ({
      ...plan,
      note: plan.note.trim() || null,
    })),
  });
  return work.success
    ? { status: 'valid', work: work.data }
    : { status: 'invalid', message: firstMessage(work.error) };
}
