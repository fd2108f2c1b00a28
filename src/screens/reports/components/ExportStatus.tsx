import FileDown from 'lucide-react-native/icons/file-down';
import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Notice } from '../../../components/ui';
import { theme } from '../../../theme';
import { describeProgress } from '../exportText';
import type { CsvExport } from '../useExport';

interface Props {
  csv: CsvExport;
}

/** In the page, since iOS cannot open the share sheet over a modal that is closing. */
export const ExportStatus: FC<Props> = ({
  csv: { bytesReceived, failure, start, cancel },
}) => {
  if (bytesReceived !== null) {
    return (
      <Column style={styles.status}>
        <Notice
          tone="primary"
          icon={FileDown}
          text={describeProgress(bytesReceived)}
          action={{ title: 'Cancel', onPress: cancel }}
        />
      </Column>
    );
  }
  return failure ? (
    <Column style={styles.status}>
      <Notice text={failure} action={{ title: 'Retry', onPress: start }} />
    </Column>
  ) : null;
};

const styles = StyleSheet.create({
  status: { paddingTop: theme.spacing.xs, paddingBottom: theme.spacing.sm },
});
