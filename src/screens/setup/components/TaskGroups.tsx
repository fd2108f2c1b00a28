import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { FC } from 'react';
import { CardList } from '../../../components/CardList';
import { Button, IconTile, Message } from '../../../components/ui';
import { useCatalogStatus } from '../../../hooks/useCatalogStatus';
import { useAppSelector } from '../../../hooks/useStore';
import { selectTaskGroups } from '../../../redux/catalog/selectors';
import { countOf } from '../../../text/words';
import { ListHeading } from './ListHeading';
import { RowCard } from './RowCard';

export const TaskGroups: FC = () => {
  const { navigate } = useNavigation();
  const groups = useAppSelector(selectTaskGroups);

  return (
    <CardList
      {...useCatalogStatus()}
      data={groups}
      ListHeaderComponent={
        groups.length > 0 ? (
          <ListHeading
            summary={countOf(groups.length, 'task group')}
            reorder={{
              list: 'task-groups',
              title: 'Task groups',
              rows: groups,
            }}
          />
        ) : null
      }
      renderItem={({ item: group }) => (
        <RowCard
          leading={<IconTile icon={ListChecks} />}
          title={group.name}
          detail={countOf(group.tasks.length, 'task')}
          onPress={() => navigate('TaskGroup', { groupId: group.id })}
        />
      )}
      empty={
        <Message
          icon={ListChecks}
          title="No tasks yet"
          text="Tasks come in groups, such as Electrical or Gardening. Caretakers tick them off on each visit."
        >
          <Button
            small
            look="tinted"
            title="Add the first group"
            onPress={() => navigate('TaskGroupForm')}
          />
        </Message>
      }
    />
  );
};
