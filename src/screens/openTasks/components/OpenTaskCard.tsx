import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { FactRow } from '../../../components/FactRow';
import {
  Button,
  Card,
  Divider,
  Fact,
  Pill,
  Row,
  Text,
} from '../../../components/ui';
import { formatMoment } from '../../../text/time';
import { joinDetails } from '../../../text/words';
import type { OpenTask } from '../openTasks';

interface Props {
  task: OpenTask;
  now: number;
  onCancel(task: OpenTask): void;
}

export const OpenTaskCard: FC<Props> = ({ task, now, onCancel }) => (
  <Card>
    <Row
      heading
      title={task.title}
      detail={joinDetails(task.facilityName, task.customerName)}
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
            style={styles.cancel}
          />
        )
      }
    />
    {task.note ? <Text>{task.note}</Text> : null}
    <Divider />
    <FactRow>
      <Fact label="Planned by" value={task.plannedByName} />
      <Fact label="Planned" value={formatMoment(task.plannedAt, now)} />
      <Fact label="Group" value={task.groupName} />
    </FactRow>
    {task.unsent && (
      <Text variant="note">
        It can be cancelled once its report has left this phone.
      </Text>
    )}
  </Card>
);

const styles = StyleSheet.create({
  cancel: { alignSelf: 'flex-start' },
});
