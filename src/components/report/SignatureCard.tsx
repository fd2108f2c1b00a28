import type { Signature } from '@doorpost/domain';
import { isSameDay } from 'date-fns/isSameDay';
import type { FC } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { formatTimeOfDay, formatDayAndTime } from '../../text/time';
import { joinDetails, SIGNER_TYPE_NAMES } from '../../text/words';
import { theme } from '../../theme';
import { Card, Row } from '../ui';

interface Props {
  signature: Signature;
  submittedAt: string;
}

export const SignatureCard: FC<Props> = ({
  signature: { signerName, signerType, signedAt, pngBase64 },
  submittedAt,
}) => {
  const time = isSameDay(signedAt, submittedAt)
    ? formatTimeOfDay(signedAt)
    : formatDayAndTime(signedAt, submittedAt);
  return (
    <Card>
      <Row
        heading
        title={signerName}
        detail={joinDetails(SIGNER_TYPE_NAMES[signerType], `signed ${time}`)}
      />
      <View style={styles.paper}>
        <Image
          accessible
          role="img"
          aria-label={`Signature of ${signerName}`}
          source={{ uri: `data:image/png;base64,${pngBase64}` }}
          resizeMode="contain"
          style={styles.image}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  paper: {
    padding: theme.spacing.sm,
    borderWidth: 1,
    borderColor: theme.colors.hairline,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.surface,
  },
  image: { width: '100%', height: 124 },
});
