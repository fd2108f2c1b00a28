import type { ReportDetail } from '@doorpost/domain';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type FC } from 'react';
import { useDeleteReportMutation } from '../../../api/reports';
import { toFailure } from '../../../api/serverApi';
import { ConfirmSheet, IconButton, showToast } from '../../../components/ui';
import { useRuntime } from '../../../hooks/useRuntime';
import { describeDeletion } from '../deletionText';

interface Props {
  report: ReportDetail;
  onDeleted?(): void;
}

export const DeleteReportButton: FC<Props> = ({ report, onDeleted }) => {
  const { pull } = useRuntime();
  const [deleteReport] = useDeleteReportMutation();
  const [asking, setAsking] = useState(false);

  const confirm = async (): Promise<string | void> => {
    const { error } = await deleteReport(report.id);
    const failure = error && toFailure(error);
    // A report that has gone already is what was asked for.
    if (failure && failure.code !== 'not_found') {
      return failure.message;
    }
    void pull();
    showToast('Report deleted');
    onDeleted?.();
  };

  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete report"
        color="danger"
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title="Delete this report?"
        text={describeDeletion(report)}
        confirmTitle="Delete"
        onConfirm={confirm}
        onClose={() => setAsking(false)}
      />
    </>
  );
};
