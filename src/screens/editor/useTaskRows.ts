import { useMemo, useState } from 'react';
import { useDraftValue } from '../../hooks/useDraftValue';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectOpenPlans,
  selectTaskGroups,
} from '../../redux/catalog/selectors';
import type { EditorRow } from './editorRow';
import {
  keysOf,
  offerTasks,
  PLANNED_SECTION,
  strandedSection,
  type TaskSection,
} from './taskSections';

// A list of about two screens is quicker to tick through than to unfold.
const MOST_TASKS_UNFOLDED = 12;

function startsOpen(section: TaskSection, offered: TaskSection[]): boolean {
  const groups = offered.filter(({ id }) => id !== PLANNED_SECTION);
  const taskCount = groups.reduce(
    (count, group) => count + group.tasks.length,
    0,
  );
  const isLaterGroup = groups.indexOf(section) > 0;
  return !isLaterGroup || taskCount <= MOST_TASKS_UNFOLDED;
}

/** The Tasks tab as flat rows, which a tick or a keystroke leaves unchanged. */
export function useTaskRows(draftId: string): EditorRow[] {
  const facilityId = useDraftValue(draftId, draft => draft.facilityId);
  const groups = useAppSelector(selectTaskGroups);
  const allPlans = useAppSelector(selectOpenPlans);
  const [opened, setOpened] = useState<Record<string, boolean>>({});

  const plans = useMemo(
    () => allPlans.filter(plan => plan.facilityId === facilityId),
    [allPlans, facilityId],
  );
  const offered = useMemo(() => offerTasks(groups, plans), [groups, plans]);
  const offeredKeys = useMemo(() => keysOf(offered), [offered]);
  const stranded = useDraftValue(draftId, draft =>
    Object.values(draft.entries).filter(entry => !offeredKeys.has(entry.key)),
  );

  return useMemo(() => {
    const sections = stranded?.length
      ? [...offered, strandedSection(stranded)]
      : offered;
    return sections.flatMap((section): EditorRow[] => {
      const open = opened[section.id] ?? startsOpen(section, offered);
      const onToggle = (): void =>
        setOpened(others => ({ ...others, [section.id]: !open }));
      const taskRows = section.tasks.map((task, index): EditorRow => ({
        type: 'task',
        id: task.key,
        task,
        note: plans.find(plan => plan.id === task.fromPlannedTaskId)?.note,
        last: index === section.tasks.length - 1,
      }));
      return [
        { type: 'section', id: section.id, section, open, onToggle },
        ...(open ? taskRows : []),
      ];
    });
  }, [offered, opened, plans, stranded]);
}
