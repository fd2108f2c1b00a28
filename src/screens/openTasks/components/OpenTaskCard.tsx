import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { FC } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Divider, Pill, Row, Text } from '../../../components/ui';
import { formatMoment } from '../../../text/time';
import { joinDetails } from '../../../text/words';
import { theme } from '../../../theme';
import type { OpenTask } from '../openTasks';

interface Props {
  task: OpenTask;
  now: number;
  onCancel(task: OpenTask): void;
}

export const OpenTaskCard: FC<Props> = ({ task, now, onCancel }) => (
  <Card>
    <View style={styles.names}>
      <Text variant="label" color="primary">
        {task.groupName}
      </Text>
      <Row
        heading
        title={task.title}
        detail={joinDetails(task.facilityName, task.customerName)}
      />
    </View>
    {task.note ? <Text>{task.note}</Text> : null}
    <Divider />
    <Row
      title={`Planned by ${task.plannedByName}`}
      detail={formatMoment(task.plannedAt, now)}
      trailing={
        task.unsent ? (
          <Pill icon={CloudUpload} tone="waiting" text="Unsent" />
        ) : (
          <Button
            small
            look="tinted"
            title="Cancel"
            label={`Cancel ${task.title} at ${task.facilityName}`}
            onPress={() => onCancel(task)}
          />
        )
      }
    />
    {task.unsent && (
      <Text variant="note">
        It can be cancelled once its report has left this phone.
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({
  names: { gap: theme.spacing.xs },
});
