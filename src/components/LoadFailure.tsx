import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { FC } from 'react';
import { OFFLINE } from '../api/failures';
import type { ApiFailure } from '../types/apiFailure';
import { Button, Message, type MessageProps } from './ui';

interface Props {
  failure: ApiFailure;
  onRetry(): void;
}

const OFFLINE_MESSAGE: MessageProps = {
  icon: CloudOff,
  tone: 'neutral',
  title: 'You are offline',
  text: 'This loads by itself as soon as you are connected again.',
};

export const LoadFailure: FC<Props> = ({ failure, onRetry }) => {
  const message: MessageProps =
    failure.code === OFFLINE.code
      ? OFFLINE_MESSAGE
      : {
          icon: CloudAlert,
          tone: 'failed',
          title: 'This could not be loaded',
          text: failure.message,
        };
  return (
    <Message {...message}>
      <Button
        small
        look="tinted"
        icon={RefreshCw}
        title="Retry"
        onPress={onRetry}
      />
    </Message>
  );
};
