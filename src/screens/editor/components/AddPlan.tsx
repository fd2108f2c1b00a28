import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type FC } from 'react';
import { v4 as uuid } from 'uuid';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { Button, Message } from '../../../components/ui';
import { useDraftValue } from '../../../hooks/useDraftValue';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectTaskGroups } from '../../../redux/catalog/selectors';
import { planEdited } from '../../../redux/drafts/slice';

interface Props {
  draftId: string;
  first: boolean;
}

export const AddPlan: FC<Props> = ({ draftId, first }) => {
  const dispatch = useAppDispatch();
  const groups = useAppSelector(selectTaskGroups);
  const plannedIds = useDraftValue(draftId, draft =>
    draft.plans.map(plan => plan.taskDefinitionId),
  );
  const [choosing, setChoosing] = useState(false);

  const choices = useMemo(
    () =>
      groups
        .flatMap(group =>
          group.tasks.map(({ id, title }) => ({
            id,
            title,
            detail: group.name,
          })),
        )
        .filter(task => !plannedIds?.includes(task.id)),
    [groups, plannedIds],
  );

  const button = (
    <Button
      small
      look="tinted"
      icon={Plus}
      title="Plan a task"
      onPress={() => setChoosing(true)}
    />
  );

  return (
    <>
      {first ? (
        <Message
          icon={CalendarClock}
          title="Nothing planned yet"
          text="Whoever reads this tag next sees the planned tasks at the top of their report."
        >
          {button}
        </Message>
      ) : (
        button
      )}
      <ChoiceSheet
        visible={choosing}
        title="Plan for the next visit"
        choices={choices}
        onChoose={({ id, title, detail }) =>
          dispatch(
            planEdited({
              draftId,
              plan: {
                id: uuid(),
                taskDefinitionId: id,
                title,
                groupName: detail,
                note: '',
              },
            }),
          )
        }
        onClose={() => setChoosing(false)}
      />
    </>
  );
};
