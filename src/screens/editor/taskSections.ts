import type { PlannedTask } from '@doorpost/domain';
import type { GroupWithTasks } from '../../redux/catalog/selectors';
import type { OfferedTask } from '../../types/draft';

export interface TaskSection {
  id: string;
  title: string;
  tasks: OfferedTask[];
}

export const PLANNED_SECTION = 'planned';

function offerPlans(plans: PlannedTask[]): OfferedTask[] {
  return plans.map(({ id, taskDefinitionId, title, groupName }) => {
    const first = plans.find(
      plan => plan.taskDefinitionId === taskDefinitionId,
    );
    const key = first?.id === id ? taskDefinitionId : id;
    return { key, taskDefinitionId, title, groupName, fromPlannedTaskId: id };
  });
}

/**
 * Plans come first. A planned task stands only there, so that ticking it closes the plan and
 * bills it once.
 */
export function offerTasks(
  groups: GroupWithTasks[],
  plans: PlannedTask[],
): TaskSection[] {
  const plannedIds = new Set(plans.map(plan => plan.taskDefinitionId));
  const sections = groups.map(group => ({
    id: group.id,
    title: group.name,
    tasks: group.tasks
      .filter(task => !plannedIds.has(task.id))
      .map(task => ({
        key: task.id,
        taskDefinitionId: task.id,
        title: task.title,
        groupName: group.name,
        fromPlannedTaskId: null,
      })),
  }));
  const planned = {
    id: PLANNED_SECTION,
    title: 'From earlier visits',
    tasks: offerPlans(plans),
  };
  return [planned, ...sections].filter(section => section.tasks.length > 0);
}

export function keysOf(sections: TaskSection[]): Set<string> {
  return new Set(
    sections.flatMap(section => section.tasks.map(task => task.key)),
  );
}

/** Entries whose task or plan has gone since they were ticked. They are still signed, so they show. */
export function strandedSection(entries: OfferedTask[]): TaskSection {
  return { id: 'stranded', title: 'Also in this report', tasks: entries };
}
