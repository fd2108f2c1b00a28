import {
  MINUTE,
  wasPhoneClockAhead,
  type Presence,
  type ReportDetail,
} from '@doorpost/domain';
import { formatDistance, formatKilometres } from '../../text/distance';
import { formatDuration } from '../../text/time';

const between = (earlier: string, later: string): number =>
  Date.parse(later) - Date.parse(earlier);

export function describeVerdict({ verdict, distance }: Presence): string {
  if (verdict === 'away' && distance !== null) {
    return `${formatKilometres(distance)} away`;
  }
  return verdict === 'onSite' ? 'On site' : 'No position';
}

export function describePosition({
  presence: { verdict, distance },
  deviceAccuracy,
}: ReportDetail): { title: string; detail: string } {
  if (distance === null || deviceAccuracy === null) {
    return {
      title: 'The phone gave no position',
      detail: 'The tag read stands without one',
    };
  }
  const accuracy = formatDistance(deviceAccuracy);
  return {
    title: `${formatDistance(distance)} from the facility`,
    detail:
      verdict === 'noPosition'
        ? `Accurate only to ${accuracy}, too rough to judge`
        : `Accurate to ${accuracy}`,
  };
}

/** An expired draft keeps its signature through the new read. */
export function wasSignedBeforeRead({
  signature,
  tagReadAt,
}: ReportDetail): boolean {
  return between(signature.signedAt, tagReadAt) > 0;
}

export function describeSigning({
  tagReadAt,
  submittedAt,
}: ReportDetail): string {
  const duration = between(tagReadAt, submittedAt);
  return `${duration < MINUTE ? 'Right' : formatDuration(duration)} after the tag read`;
}

export function describeReceipt({
  submittedAt,
  receivedAt,
}: ReportDetail): string {
  if (wasPhoneClockAhead(submittedAt, receivedAt)) {
    return 'By the server’s clock';
  }
  const delay = between(submittedAt, receivedAt);
  return delay < MINUTE ? 'At once' : `${formatDuration(delay)} later`;
}

/** What the office should know before it relies on the proof. */
export function caveatsOf(report: ReportDetail): string[] {
  const { tagReplaced, tagReadAt, submittedAt, receivedAt } = report;
  const caveats = [];
  if (wasSignedBeforeRead(report)) {
    const gap = formatDuration(between(report.signature.signedAt, tagReadAt));
    caveats.push(`It was signed ${gap} before this tag read.`);
  }
  if (tagReplaced) {
    caveats.push('This tag has since been replaced.');
  }
  if (wasPhoneClockAhead(submittedAt, receivedAt)) {
    const lead = formatDuration(between(receivedAt, submittedAt));
    caveats.push(
      `The phone’s clock was at least ${lead} ahead of the server’s, so its times cannot be relied on.`,
    );
  }
  return caveats;
}
