import type { ReportDetail } from '@doorpost/domain';
import { formatDate } from '../../text/time';

/** Names what goes with a report, and what that does to planned tasks. */
export function describeDeletion(report: ReportDetail): string {
  const { userName, facilityName, submittedAt, entries, plannedTasks } = report;
  const closedPlans = entries.some(
    entry => entry.done && entry.fromPlannedTaskId,
  );
  const effects = [
    plannedTasks.length > 0 &&
      'The tasks that it planned for the next visit are removed.',
    closedPlans && 'The planned tasks that it closed are open again.',
  ].filter(Boolean);

  const loss = `${userName}’s report of ${formatDate(submittedAt)} for ${facilityName} goes for good, with its signature.`;
  return `${loss}\n\n${effects.join(' ') || 'No planned tasks are affected.'}`;
}
