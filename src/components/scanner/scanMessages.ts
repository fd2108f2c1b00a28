import Nfc from 'lucide-react-native/icons/nfc';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { MessageProps } from '../ui';
import type { ScanProblem } from './useTagScan';

export function describeScanProblem(problem: ScanProblem): MessageProps {
  switch (problem.status) {
    case 'off':
      return {
        icon: Nfc,
        title: 'NFC is switched off',
        text: 'A report can start only from the facility’s tag. Switch NFC on, then come back here.',
      };
    case 'unsupported':
      return {
        icon: Nfc,
        title: 'This device has no NFC',
        text: 'A report can start only from the facility’s tag. Look for NFC in the settings, or use a phone that has it. iPads cannot read tags.',
      };
    case 'timedOut':
      return {
        icon: TimerOff,
        title: 'No tag found',
        text: 'Move the phone slowly over the tag. A thick or metal case can block it.',
      };
    case 'failed':
      return {
        icon: TriangleAlert,
        title: 'The tag could not be read',
        text: 'Hold the phone still on the tag until it vibrates.',
      };
    case 'unusable':
      return {
        icon: TriangleAlert,
        title: 'This tag cannot be used',
        text: problem.reason,
      };
  }
}
