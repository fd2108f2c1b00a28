import type { TagRead } from '@doorpost/domain';
import Nfc from 'lucide-react-native/icons/nfc';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type FC } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useRuntime';
import { theme } from '../../theme';
import { Body, Button, Header, Message, Screen, Text } from '../ui';
import { describeScanProblem } from './scanMessages';
import { ScanPulse } from './ScanPulse';
import { useTagScan } from './useTagScan';

interface Props {
  /** What the scan is for. */
  subtitle: string;
  onRead(tagRead: TagRead): void;
  onClose(): void;
}

const ANTENNA_SIDE = Platform.OS === 'ios' ? 'top' : 'back';

/** A whole screen that reads one tag, and handles all that can go wrong with that. */
export const TagScanner: FC<Props> = ({ subtitle, onRead, onClose }) => {
  const { tags } = useServices();
  const [read, setRead] = useState(false);
  const { problem, scanAgain } = useTagScan(tagRead => {
    setRead(true);
    onRead(tagRead);
  }, onClose);
  const needsSettings =
    problem?.status === 'off' || problem?.status === 'unsupported';

  const dock = problem ? (
    <>
      {needsSettings && (
        <Button
          icon={Settings}
          title="Open settings"
          onPress={() => tags.openSettings()}
        />
      )}
      <Button
        icon={Nfc}
        title="Scan again"
        look={needsSettings ? 'tinted' : 'primary'}
        onPress={scanAgain}
      />
    </>
  ) : (
    <Button look="tinted" title="Cancel" onPress={onClose} />
  );

  return (
    <Screen dock={dock}>
      <Header title="Scan" subtitle={subtitle} onClose={onClose} />
      <Body>
        {problem ? (
          <Message tone="waiting" {...describeScanProblem(problem)} />
        ) : (
          <View style={styles.waiting}>
            <ScanPulse read={read} />
            <Text
              variant="display"
              role="heading"
              centered
              style={styles.title}
            >
              {read ? 'Got it' : 'Hold your phone to the tag'}
            </Text>
            <Text color="textSecondary" centered style={styles.hint}>
              {read
                ? 'Looking up this tag…'
                : `Keep the ${ANTENNA_SIDE} of the phone on the tag until it vibrates. No signal is needed.`}
            </Text>
          </View>
        )}
      </Body>
    </Screen>
  );
};

const styles = StyleSheet.create({
  waiting: { ...theme.layout.center, flexGrow: 1, gap: theme.spacing.sm },
  title: { marginTop: theme.spacing.lg },
  hint: { maxWidth: 310 },
});
