import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { FC } from 'react';
import { useAppSelector } from '../hooks/useStore';
import { selectIsOnline } from '../redux/connection/selectors';
import { Notice } from './ui';

interface Props {
  /** What being offline means on this screen. */
  text: string;
}

export const OfflineNote: FC<Props> = ({ text }) =>
  useAppSelector(selectIsOnline) ? null : (
    <Notice tone="neutral" icon={CloudOff} text={`You are offline. ${text}`} />
  );
