import { skipToken } from '@reduxjs/toolkit/query';
import Clock from 'lucide-react-native/icons/clock';
import { Fragment, type FC } from 'react';
import { useVisitsQuery } from '../../../api/facilities';
import { toFailure } from '../../../api/serverApi';
import { OfflineNote } from '../../../components/OfflineNote';
import {
  Card,
  CardPlaceholders,
  Divider,
  Notice,
  Text,
} from '../../../components/ui';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsOnline } from '../../../redux/connection/selectors';
import { countOf } from '../../../text/words';
import { useWaitingWork } from '../../../components/queue/useWaitingWork';
import { VisitRow } from './VisitRow';

interface Props {
  facilityId: string;
  /** False while the facility itself is still queued. */
  onServer: boolean;
}

export const VisitsCard: FC<Props> = ({ facilityId, onServer }) => {
  const online = useAppSelector(selectIsOnline);
  const unsent = useWaitingWork(facilityId).reports;
  const { data, error, isFetching, refetch } = useVisitsQuery(
    onServer ? facilityId : skipToken,
  );
  const visits = onServer ? data?.items : [];

  if (!visits && isFetching) {
    return <CardPlaceholders count={1} />;
  }
  return (
    <Card>
      <Text variant="heading" role="heading">
        Last reports
      </Text>
      {unsent > 0 && (
        <Notice
          tone="waiting"
          icon={Clock}
          text={`${countOf(unsent, 'report')} on this phone, not sent yet`}
        />
      )}
      {!visits && (
        <OfflineNote text="Earlier reports appear once you are connected." />
      )}
      {error && online && !isFetching && (
        <Notice
          text={toFailure(error).message}
          action={{ title: 'Retry', onPress: refetch }}
        />
      )}
      {visits?.length === 0 && unsent === 0 && (
        <Text color="textSecondary">
          No reports yet. Scan the tag to start one.
        </Text>
      )}
      {visits?.map(visit => (
        <Fragment key={visit.id}>
          <Divider />
          <VisitRow visit={visit} />
        </Fragment>
      ))}
    </Card>
  );
};
