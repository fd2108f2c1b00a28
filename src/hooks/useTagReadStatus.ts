import { isTagReadValid, tagReadValidUntil } from '@doorpost/domain';
import { formatMomentInline } from '../text/time';
import { joinDetails } from '../text/words';
import { useDraftValue } from './useDraftValue';
import { useNow } from './useNow';

interface TagReadStatus {
  valid: boolean;
  /** "Tag read 09:12 · valid until 21:12" */
  text: string;
}

export function useTagReadStatus(draftId: string): TagReadStatus {
  const now = useNow();
  const tagReadAt = useDraftValue(draftId, draft => draft.tagReadAt);
  if (!tagReadAt) {
    return { valid: true, text: '' };
  }
  const valid = isTagReadValid(tagReadAt, new Date(now).toISOString());
  const validity = valid
    ? `valid until ${formatMomentInline(tagReadValidUntil(tagReadAt), now)}`
    : 'expired, scan again';
  return {
    valid,
    text: joinDetails(
      `Tag read ${formatMomentInline(tagReadAt, now)}`,
      validity,
    ),
  };
}
