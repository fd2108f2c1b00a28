import { useMemo, useRef, useState, type FC, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';
import { Text } from '../../../components/ui';
import { SIGNATURE_SIZE } from '../../../services/signatureCapture';
import { theme } from '../../../theme';
import type { Point, Stroke } from '../../../types/draft';
import { hasRoomForMore, toPath, toPoint } from '../strokes';

interface Props {
  /** The paper with its ink and nothing else, for rendering to PNG. */
  paperRef: Ref<View>;
  strokes: Stroke[];
  invalid: boolean;
  onPenDown(): void;
  onStroke(stroke: Stroke): void;
}

const { width: WIDTH, height: HEIGHT } = SIGNATURE_SIZE;
const CANVAS = {
  width: '100%',
  height: '100%',
  viewBox: `0 0 ${WIDTH} ${HEIGHT}`,
};
const BASELINE = HEIGHT * 0.82;

export const SignaturePad: FC<Props> = ({
  paperRef,
  strokes,
  invalid,
  onPenDown,
  onStroke,
}) => {
  const window = useWindowDimensions();
  const padWidth = useRef<number>(WIDTH);
  const points = useRef<Point[]>([]);
  const [wetInk, setWetInk] = useState('');
  const dryInk = useMemo(() => strokes.map(toPath).join(''), [strokes]);

  const extend = (touch: { x: number; y: number }): void => {
    if (hasRoomForMore([...strokes, points.current])) {
      points.current.push(toPoint(touch, padWidth.current));
      setWetInk(toPath(points.current));
    }
  };

  const pan = usePanGesture({
    testID: 'signature',
    // Claims the touch at once, before the page can take it for a scroll.
    minDistance: 0,
    onBegin: touch => {
      onPenDown();
      extend(touch);
    },
    onUpdate: touch => {
      // With a hand resting on the pad, the position is the average of both touches.
      if (touch.numberOfPointers < 2) {
        extend(touch);
      }
    },
    onFinalize: () => {
      onStroke(points.current);
      points.current = [];
      setWetInk('');
    },
  });

  // Held sideways, a pad of the full width would not fit between the header and the dock.
  const maxHeight = Math.max(window.height * 0.29, 160);
  const maxWidth = maxHeight * (WIDTH / HEIGHT);
  const ink = dryInk + wetInk;

  return (
    <View style={[styles.frame, invalid && styles.invalid, { maxWidth }]}>
      <GestureDetector gesture={pan}>
        <View
          accessible
          role="img"
          aria-label="Signature pad"
          accessibilityHint={
            ink ? 'Signed' : 'Double-tap and hold, then sign with a finger'
          }
          collapsable={false}
          onLayout={({ nativeEvent }) => {
            padWidth.current = nativeEvent.layout.width;
          }}
        >
          <View ref={paperRef} collapsable={false} style={styles.paper}>
            <Svg {...CANVAS}>
              <Path
                d={ink}
                fill="none"
                stroke={theme.colors.text}
                strokeWidth={4.5}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          </View>
          <View style={styles.guide}>
            <Svg {...CANVAS} style={theme.layout.cover}>
              <Line
                x1={24}
                x2={WIDTH - 24}
                y1={BASELINE}
                y2={BASELINE}
                stroke={theme.colors.fieldLine}
                strokeWidth={2}
                strokeDasharray="6 5"
              />
            </Svg>
            {ink === '' && (
              <Text color="placeholder">Sign here with a finger</Text>
            )}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    width: '100%',
    padding: theme.spacing.xs,
    borderWidth: 1,
    borderColor: theme.colors.fieldLine,
    borderRadius: theme.radius.field,
    backgroundColor: theme.colors.surface,
  },
  invalid: { borderColor: theme.colors.danger },
  paper: {
    aspectRatio: WIDTH / HEIGHT,
    backgroundColor: theme.colors.surface,
    pointerEvents: 'none',
  },
  guide: {
    ...theme.layout.cover,
    ...theme.layout.center,
    pointerEvents: 'none',
  },
});
