import type { ConsumableUse, TaskEntry } from '@doorpost/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { FC } from 'react';
import { View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { formatDay } from '../../text/time';
import { formatAmount, joinDetails } from '../../text/words';
import { theme } from '../../theme';
import { Card, Divider, Pill, Row, Text } from '../ui';

interface Props {
  entries: (TaskEntry & { plannedAt?: string | null })[];
  consumables: ConsumableUse[];
}

const DONE = (
  <View accessible role="img" aria-label="Done">
    <CircleCheck color={theme.tones.good.text} size={22} />
  </View>
);

export const WorkRows: FC<Props> = ({ entries, consumables }) => {
  const now = useServices().clock.now();
  return (
    <>
      {entries.map(({ id, title, groupName, plannedAt, comment, done }) => (
        <Row
          key={id}
          title={title}
          detail={joinDetails(
            groupName,
            plannedAt && `planned on ${formatDay(plannedAt, now)}`,
            comment,
          )}
          trailing={done ? DONE : <Pill text="Not done" />}
        />
      ))}
      {entries.length > 0 && consumables.length > 0 && <Divider />}
      {consumables.map(consumable => (
        <Row
          key={consumable.id}
          title={consumable.name}
          trailing={<Text variant="strong">{formatAmount(consumable)}</Text>}
        />
      ))}
    </>
  );
};

export const WorkCard: FC<Props> = props => (
  <Card>
    <Text variant="heading" role="heading">
      Work done
    </Text>
    <WorkRows {...props} />
  </Card>
);
