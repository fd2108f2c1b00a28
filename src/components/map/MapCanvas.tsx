import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { theme } from '../../theme';
import { Credit, creditFootprint } from './Credit';
import { layOutLabels, type LabelChoices } from './labelLayout';
import { MapLabel } from './MapLabel';
import { Pin, pinFootprint } from './Pin';
import { metresRoundTheWorld, middleOf, type Viewport } from './viewport';

interface Props {
  view: Viewport;
  accuracy?: number;
  labels: LabelChoices[];
  credit: string;
  /** The tiles. */
  children: ReactNode;
}

/** What every map has above its tiles: the accuracy circle, labels, the pin and the credit. */
export function MapCanvas({
  view,
  accuracy,
  labels,
  credit,
  children,
}: Props): ReactElement {
  const pin = middleOf(view);
  const reserved = [...pinFootprint(pin), creditFootprint(credit, view)];
  const pointsPerMetre = view.worldSize / metresRoundTheWorld(view.center);
  return (
    <>
      <Svg
        width={view.width}
        height={view.height}
        style={StyleSheet.absoluteFill}
      >
        {children}
        {accuracy !== undefined && (
          <Circle
            cx={pin[0]}
            cy={pin[1]}
            r={accuracy * pointsPerMetre}
            fill={theme.map.accuracy}
            stroke={theme.map.accuracyEdge}
          />
        )}
        {layOutLabels(labels, view, reserved).map(label => (
          <MapLabel key={label.middle.join()} {...label} />
        ))}
        <Pin tip={pin} />
      </Svg>
      <Credit text={credit} />
    </>
  );
}
