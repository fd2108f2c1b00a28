import type { ReportOrder } from '@doorpost/domain';
import type { Choice } from '../../components/ChoiceSheet';

export type Sorting = Choice & ReportOrder;

const sorting = (
  title: string,
  sort: ReportOrder['sort'],
  order: ReportOrder['order'],
): Sorting => ({ id: `${sort} ${order}`, title, sort, order });

export const NEWEST_FIRST = sorting('Newest first', 'date', 'desc');

export const SORTINGS = [
  NEWEST_FIRST,
  sorting('Oldest first', 'date', 'asc'),
  sorting('Customer A to Z', 'customer', 'asc'),
  sorting('Customer Z to A', 'customer', 'desc'),
  sorting('Caretaker A to Z', 'caretaker', 'asc'),
  sorting('Caretaker Z to A', 'caretaker', 'desc'),
];
