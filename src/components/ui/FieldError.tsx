import type { FC } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  text: string;
}

export const FieldError: FC<Props> = ({ text }) => {
  useAnnouncement(text);
  return (
    <Text variant="detail" color="danger" role="alert">
      {text}
    </Text>
  );
};
