import type { FC } from 'react';
import { Segments } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { isFilledIn } from '../../../redux/drafts/draftWork';
import type { EditorTab } from '../editorRow';

interface Props {
  draftId: string;
  tab: EditorTab;
  onChange(tab: EditorTab): void;
}

export const EditorTabs: FC<Props> = ({ draftId, tab, onChange }) => {
  const counts = useDraftValue(draftId, draft => ({
    tasks: Object.values(draft.entries).filter(entry => entry.done).length,
    consumables: draft.consumables.filter(isFilledIn).length,
    plans: draft.plans.length,
  }));

  return (
    <Segments
      kind="tab"
      label="Parts of the report"
      value={tab}
      onChange={onChange}
      options={[
        { value: 'tasks', label: 'Tasks', count: counts?.tasks },
        {
          value: 'consumables',
          label: 'Consumables',
          count: counts?.consumables,
        },
        { value: 'nextVisit', label: 'Next visit', count: counts?.plans },
      ]}
    />
  );
};
