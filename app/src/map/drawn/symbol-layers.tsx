import type { SceneLabel } from '@travel-safety/domain/map/scene/label-layout';
import { LABEL_FONTS, LINE_HEIGHT_RATIO } from '@travel-safety/domain/map/scene/label-text';
import { CLUSTER_BADGE, type ScenePin } from '@travel-safety/domain/map/scene/pins';
import { SCORE_BADGE_SIZE } from '@travel-safety/domain/map/scene/area-labels';
import type { Period } from '@travel-safety/domain/time/period';
import { memo, type ReactElement } from 'react';
import { G, Rect, Text } from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { radii, typography } from '../../ui/theme';
import { getClusterText, getLabelColor, getZoneStyle } from '../map-style';
import { MARKER_INK, MARKER_SLATE } from '../pin-artwork';
import { PinShape } from '../pin-icon';
import type { Matrix } from './svg-path';

// From the middle of a line of text down to its baseline, in em.
const BASELINE_OFFSET = 0.34;

const FONT_PROPS = { fontFamily: typography.body.fontFamily, textAnchor: 'middle' } as const;
const STRONG_WEIGHT = typography.label.fontWeight;

function getPlacement(x: number, y: number, angle = 0): Matrix {
  const radians = (angle * Math.PI) / 180;
  return [Math.cos(radians), Math.sin(radians), -Math.sin(radians), Math.cos(radians), x, y];
}

function renderLabel({ key, kind, lines, x, y, angle, height }: SceneLabel, fill?: string): ReactElement[] {
  const { fontSize, isStrong } = LABEL_FONTS[kind];
  // Counted from the bottom of the box, because a zone's box starts with its badge.
  const getBaseline = (index: number): number =>
    height / 2 - fontSize * ((lines.length - index - 0.5) * LINE_HEIGHT_RATIO - BASELINE_OFFSET);
  return lines.map((line, index) => (
    <Text
      key={`${key}:${index}`}
      transform={getPlacement(x, y, angle)}
      y={getBaseline(index)}
      fontSize={fontSize}
      fontWeight={isStrong ? STRONG_WEIGHT : undefined}
      fill={fill}
    >
      {line}
    </Text>
  ));
}

/** Draws each label twice, halo first: react-native-svg has no `paint-order`. */
export const LabelLayer = memo(function LabelLayer({ labels }: { labels: SceneLabel[] }): ReactElement {
  const palette = useMapPalette();
  return (
    <G {...FONT_PROPS}>
      <G stroke={palette.halo} strokeWidth={3} strokeOpacity={0.9} strokeLinejoin="round">
        {labels.flatMap((label) => renderLabel(label, 'none'))}
      </G>
      {labels.flatMap((label) => renderLabel(label, getLabelColor(label.kind, palette)))}
    </G>
  );
});

export function ScoreBadgeLayer({ labels, period }: { labels: SceneLabel[]; period: Period }): ReactElement {
  const palette = useMapPalette();
  const size = SCORE_BADGE_SIZE - 1;
  return (
    <G {...FONT_PROPS} fontSize={13} fontWeight={STRONG_WEIGHT}>
      {labels.map(({ key, zone, x, y, height }) => {
        if (!zone) return null;
        const { text, fill, ink, outline } = getZoneStyle(zone, period, palette).badge;
        return (
          <G key={key} testID={`score-${zone.id}`} transform={getPlacement(x, y - height / 2)}>
            <Rect
              x={-size / 2}
              width={size}
              height={size}
              rx={radii.sm}
              fill={fill}
              stroke={outline}
              strokeWidth={1.5}
            />
            <Text y={14} fill={ink}>
              {text}
            </Text>
          </G>
        );
      })}
    </G>
  );
}

const ClusterBadge = memo(function ClusterBadge({ text }: { text: string }): ReactElement {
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
});

export const PinLayer = memo(function PinLayer({ pins }: { pins: ScenePin[] }): ReactElement {
  return (
    <G {...FONT_PROPS} fontSize={10} fontWeight={STRONG_WEIGHT}>
      {[...pins].reverse().map((pin) => {
        const clusterText = getClusterText(pin);
        return (
          <G key={pin.id} testID={`pin-${pin.symbol}`} transform={getPlacement(pin.x, pin.y)}>
            <PinShape symbol={pin.symbol} />
            {clusterText !== null && <ClusterBadge text={clusterText} />}
          </G>
        );
      })}
    </G>
  );
});
