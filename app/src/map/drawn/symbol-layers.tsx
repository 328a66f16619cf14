import type { Point } from '@travel-safety/domain/map/planar';
import type { SceneLabel } from '@travel-safety/domain/map/scene/label-layout';
import { LABEL_FONTS, type LabelKind, LINE_HEIGHT_RATIO } from '@travel-safety/domain/map/scene/label-text';
import { CLUSTER_BADGE, type PinSymbol, type ScenePin } from '@travel-safety/domain/map/scene/pins';
import { SCORE_BADGE_SIZE } from '@travel-safety/domain/map/scene/area-labels';
import type { Period } from '@travel-safety/domain/time/period';
import { memo, type ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { radii, typography } from '../../ui/theme';
import { getClusterText, getLabelColor, getZoneStyle, type ZoneStyle } from '../map-style';
import { MARKER_INK, MARKER_SLATE } from '../pin-artwork';
import { PinShape } from '../pin-icon';
import { type DrawingFrame, toDrawingPoint } from './drawing-frame';

// Each symbol is memoised and takes only primitive props, so a redraw renders only the symbols that changed.

// From the middle of a line of text down to its baseline, in em.
const BASELINE_OFFSET = 0.34;

const FONT_PROPS = { fontFamily: typography.body.fontFamily, textAnchor: 'middle' } as const;
const STRONG_WEIGHT = typography.label.fontWeight;

type Matrix = [number, number, number, number, number, number];

function getPlacement(x: number, y: number, angle = 0): Matrix {
  const radians = (angle * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), x, y];
}

interface LabelLineProps extends Point {
  text: string;
  kind: LabelKind;
  angle: number;
  /** The distance below the centre of the label. */
  baseline: number;
  fill: string;
}

const LabelLine = memo(function LabelLine({
  text,
  kind,
  x,
  y,
  angle,
  baseline,
  fill,
}: LabelLineProps): ReactElement {
  const { fontSize, isStrong } = LABEL_FONTS[kind];
  return (
    <Text
      transform={getPlacement(x, y, angle)}
      y={baseline}
      fontSize={fontSize}
      fontWeight={isStrong ? STRONG_WEIGHT : undefined}
      fill={fill}
    >
      {text}
    </Text>
  );
});

function renderLabel(label: SceneLabel, frame: DrawingFrame, fill: string): ReactElement[] {
  const { key, kind, lines, angle, height } = label;
  const { fontSize } = LABEL_FONTS[kind];
  const { x, y } = toDrawingPoint(frame, label);
  // Counted from the bottom of the box, because a zone's box starts with its badge.
  const getBaseline = (index: number): number =>
    height / 2 - fontSize * ((lines.length - index - 0.5) * LINE_HEIGHT_RATIO - BASELINE_OFFSET);
  return lines.map((line, index) => (
    <LabelLine
      key={`${key}:${index}`}
      text={line}
      kind={kind}
      x={x}
      y={y}
      angle={Number(angle.toFixed(1))}
      baseline={getBaseline(index)}
      fill={fill}
    />
  ));
}

interface LabelsProps {
  labels: SceneLabel[];
  frame: DrawingFrame;
}

/** Draws each label twice, halo first: react-native-svg has no `paint-order`. */
export const LabelLayer = memo(function LabelLayer({ labels, frame }: LabelsProps): ReactElement {
  const palette = useMapPalette();
  return (
    <G {...FONT_PROPS}>
      <G stroke={palette.halo} strokeWidth={3} strokeOpacity={0.9} strokeLinejoin="round">
        {labels.flatMap((label) => renderLabel(label, frame, 'none'))}
      </G>
      {labels.flatMap((label) => renderLabel(label, frame, getLabelColor(label.kind, palette)))}
    </G>
  );
});

/** `x` and `y` are the middle of its top edge. */
const ZoneBadge = memo(function ZoneBadge({
  zoneId,
  x,
  y,
  text,
  fill,
  ink,
  outline,
}: Point & ZoneStyle['badge'] & { zoneId: string }): ReactElement {
  const size = SCORE_BADGE_SIZE - 1;
  return (
    <>
      <Rect
        testID={`score-${zoneId}`}
        x={x - size / 2}
        y={y}
        width={size}
        height={size}
        rx={radii.sm}
        fill={fill}
        stroke={outline}
        strokeWidth={1.5}
      />
      <Text x={x} y={y + 14} fill={ink}>
        {text}
      </Text>
    </>
  );
});

export function ScoreBadgeLayer({ labels, frame, period }: LabelsProps & { period: Period }): ReactElement {
  const palette = useMapPalette();
  return (
    <G {...FONT_PROPS} fontSize={13} fontWeight={STRONG_WEIGHT}>
      {labels.map(
        ({ key, zone, x, y, height }) =>
          zone && (
            <ZoneBadge
              key={key}
              zoneId={zone.id}
              {...toDrawingPoint(frame, { x, y: y - height / 2 })}
              {...getZoneStyle(zone, period, palette).badge}
            />
          ),
      )}
    </G>
  );
}

function ClusterBadge({ text }: { text: string }): ReactElement {
  const { x, y, height } = CLUSTER_BADGE;
  const width = 6 * text.length + 6;
  return (
    <>
      <Rect
        x={x - width / 2}
        y={y - height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={MARKER_INK}
        stroke={MARKER_SLATE}
        strokeWidth={0.6}
      />
      <Text x={x} y={y + 3.4} fill={MARKER_SLATE}>
        {text}
      </Text>
    </>
  );
}

const Pin = memo(function Pin({
  symbol,
  clusterText,
  x,
  y,
}: Point & { symbol: PinSymbol; clusterText: string | null }): ReactElement {
  return (
    <G testID={`pin-${symbol}`} transform={getPlacement(x, y)}>
      <PinShape symbol={symbol} />
      {clusterText !== null && <ClusterBadge text={clusterText} />}
    </G>
  );
});

export const PinLayer = memo(function PinLayer({
  pins,
  frame,
}: {
  pins: ScenePin[];
  frame: DrawingFrame;
}): ReactElement {
  return (
    <G {...FONT_PROPS} fontSize={10} fontWeight={STRONG_WEIGHT}>
      {[...pins].reverse().map((pin) => (
        <Pin
          key={pin.id}
          symbol={pin.symbol}
          clusterText={getClusterText(pin)}
          {...toDrawingPoint(frame, pin)}
        />
      ))}
    </G>
  );
});
