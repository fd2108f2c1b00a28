import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { FC } from 'react';
import { CardList } from '../../components/CardList';
import {
  Body,
  Button,
  Header,
  IconButton,
  IconTile,
  Message,
  Screen,
} from '../../components/ui';
import { useRuntime } from '../../hooks/useRuntime';
import { useAppSelector } from '../../hooks/useStore';
import { selectTaskGroups } from '../../redux/catalog/selectors';
import { countOf } from '../../text/words';
import type { ScreenProps } from '../../types/routes';
import { ListHeading } from './components/ListHeading';
import { RowCard } from './components/RowCard';

export const TaskGroupScreen: FC<ScreenProps<'TaskGroup'>> = ({
  navigation,
  route,
}) => {
  const { groupId } = route.params;
  const { pull } = useRuntime();
  const group = useAppSelector(selectTaskGroups).find(
    ({ id }) => id === groupId,
  );

  if (!group) {
    return (
      <Screen>
        <Header title="Task group" onBack={navigation.goBack} />
        <Body>
          <Message
            icon={ListChecks}
            tone="neutral"
            title="This group is not here"
            text="It has been deleted, or has not reached this phone yet."
          >
            <Button small look="tinted" title="Look again" onPress={pull} />
          </Message>
        </Body>
      </Screen>
    );
  }

  const rows = group.tasks.map(({ id, title }) => ({ id, name: title }));

  return (
    <Screen
      dock={
        <Button
          icon={Plus}
          title="Add task"
          onPress={() => navigation.navigate('TaskForm', { groupId })}
        />
      }
    >
      <Header
        title={group.name}
        subtitle="Task group"
        onBack={navigation.goBack}
      >
        <IconButton
          icon={Pencil}
          label="Edit group"
          onPress={() => navigation.navigate('TaskGroupForm', { group })}
        />
      </Header>
      <CardList
        data={group.tasks}
        onRefresh={pull}
        ListHeaderComponent={
          rows.length > 0 ? (
            <ListHeading
              summary={countOf(rows.length, 'task')}
              reorder={{ list: 'tasks', title: group.name, rows }}
            />
          ) : null
        }
        renderItem={({ item: task }) => (
          <RowCard
            leading={<IconTile icon={SquareCheck} />}
            title={task.title}
            onPress={() => navigation.navigate('TaskForm', { groupId, task })}
          />
        )}
        empty={
          <Message
            icon={ListChecks}
            title="No tasks in this group"
            text="Add the first one. Caretakers see the group once it has a task."
          />
        }
      />
    </Screen>
  );
};
