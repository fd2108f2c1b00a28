import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { useEffect, type FC } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconTile, Row, Text } from '../../../components/ui';
import { POSITION_MESSAGES } from '../positionMessages';
import type { Position, PositionProblem } from '../usePosition';
import { ButtonRow } from './ButtonRow';

interface Props {
  problem: PositionProblem;
  position: Position;
}

export const PositionTrouble: FC<Props> = ({ problem, position }) => {
  const { icon, title, text } = POSITION_MESSAGES[problem];
  const retry = {
    icon: RefreshCw,
    title: 'Try again',
    onPress: position.capture,
  };
  const settings = {
    icon: Settings,
    title: 'Open settings',
    onPress: () => position.openSettings(problem),
  };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <Row
        heading
        leading={<IconTile icon={icon} tone="waiting" />}
        title={title}
      />
      <Text color="textSecondary">{text}</Text>
      <ButtonRow
        buttons={problem === 'timedOut' ? [retry] : [settings, retry]}
      />
    </>
  );
};
