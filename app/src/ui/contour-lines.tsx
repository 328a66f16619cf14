import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { type ColorRole, useTheme } from './theme';

const RING_COUNT = 13;
const VERTEX_COUNT = 20;
const RING_SPACING = 19;
const SUMMIT = { x: 335, y: 46 };

function getRingVertex(ringIndex: number, vertexIndex: number): { x: number; y: number } {
  const angle = (vertexIndex / VERTEX_COUNT) * 2 * Math.PI;
  const distortion =
    1 + 0.14 * Math.sin(3 * angle + ringIndex * 0.2) + 0.07 * Math.cos(5 * angle - ringIndex * 0.3);
  const radius = (ringIndex + 0.7) * RING_SPACING * distortion;
  return { x: SUMMIT.x + 1.25 * radius * Math.cos(angle), y: SUMMIT.y + 0.85 * radius * Math.sin(angle) };
}

/** Smooths the ring with quadratic curves between edge midpoints, using each vertex as the control point. */
function buildRingPath(ringIndex: number): string {
  const commands: string[] = [];
  for (let vertexIndex = 0; vertexIndex <= VERTEX_COUNT; vertexIndex++) {
    const vertex = getRingVertex(ringIndex, vertexIndex);
    const next = getRingVertex(ringIndex, vertexIndex + 1);
    const midpoint = `${((vertex.x + next.x) / 2).toFixed(1)} ${((vertex.y + next.y) / 2).toFixed(1)}`;
    commands.push(
      vertexIndex === 0 ? `M${midpoint}` : `Q${vertex.x.toFixed(1)} ${vertex.y.toFixed(1)} ${midpoint}`,
    );
  }
  return commands.join('');
}

const CONTOUR_PATH = Array.from({ length: RING_COUNT }, (_, ringIndex) => buildRingPath(ringIndex)).join('');

/** Fills its parent with the contour lines of a hill. */
export const ContourLines = memo(function ContourLines({
  color = 'contour',
}: {
  color?: ColorRole;
}): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMaxYMin slice">
        <Path
          d={CONTOUR_PATH}
          fill="none"
          stroke={colors[color]}
          strokeWidth={1}
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ layer: { pointerEvents: 'none', overflow: 'hidden' } });
