import type { OfferedTask } from '../../types/draft';
import type { TaskSection } from './taskSections';

export type EditorTab = 'tasks' | 'consumables' | 'nextVisit';

/** All three tabs share one virtualized list. Each row reads its own part of the draft. */
export type EditorRow = { id: string } & (
  | { type: 'section'; section: TaskSection; open: boolean; onToggle(): void }
  | { type: 'task'; task: OfferedTask; note?: string | null; last: boolean }
  | { type: 'consumable' }
  | { type: 'plan' }
);
