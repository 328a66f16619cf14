import { OUTLINE_UNIT_ZOOM } from '@travel-safety/domain/map/scene/outline';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import { getZoneScore, hasLittleInformation, SCORES } from '@travel-safety/domain/map/score';
import type { Period } from '@travel-safety/domain/time/period';
import { type ReactElement, useId } from 'react';
import { ClipPath, G, Path } from 'react-native-svg';
import type { MapPalette } from '../../ui/map-theme';
import { getZoneEdgeScale, getZoneStyle, type ZoneStyle } from '../map-style';
import { buildSvgPath, type SvgPath } from './svg-path';

const BAND_TO_EDGE_WIDTH_RATIO = 3.5;

/** All the zones that have one style. */
interface ZoneGroup {
  key: string;
  path: SvgPath;
  style: ZoneStyle;
}

export function groupZones({ zones, viewport }: Scene, period: Period, palette: MapPalette): ZoneGroup[] {
  return SCORES.flatMap((score) =>
    [true, false].flatMap((isUncertain) => {
      const outlines = zones.filter(
        ({ area }) => getZoneScore(area, period) === score && hasLittleInformation(area) === isUncertain,
      );
      if (!outlines[0]) return [];
      const batches = outlines.map((outline) => [outline]);
      return {
        key: `${score}-${isUncertain}`,
        path: buildSvgPath(batches, OUTLINE_UNIT_ZOOM, viewport, true),
        style: getZoneStyle(outlines[0].area, period, palette),
      };
    }),
  );
}

export function ZoneFillLayer({ groups }: { groups: ZoneGroup[] }): ReactElement {
  return (
    <G testID="zone-fills">
      {groups.map(({ key, path, style }) => (
        <Path key={key} d={path.data} transform={path.transform} fill={style.fill} />
      ))}
    </G>
  );
}

/** The strokes are clipped to the zones, so each side of a shared border has the colour of its own score. */
function ZoneEdge({ group: { path, style }, zoom }: { group: ZoneGroup; zoom: number }): ReactElement {
  const clipId = useId();
  // Doubled, because the clip removes the outer half.
  const strokeWidth = (2 * style.edgeWidth * getZoneEdgeScale(zoom)) / path.scale;
  const pathProps = { d: path.data, transform: path.transform, clipPath: `url(#${clipId})` };
  return (
    <>
      <ClipPath id={clipId}>
        <Path d={path.data} />
      </ClipPath>
      {style.band && (
        <Path {...pathProps} stroke={style.band} strokeWidth={BAND_TO_EDGE_WIDTH_RATIO * strokeWidth} />
      )}
      <Path {...pathProps} stroke={style.edge} strokeWidth={strokeWidth} />
    </>
  );
}

export function ZoneEdgeLayer({ groups, zoom }: { groups: ZoneGroup[]; zoom: number }): ReactElement {
  return (
    <G fill="none" strokeLinejoin="round">
      {groups.map((group) => (
        <ZoneEdge key={group.key} group={group} zoom={zoom} />
      ))}
    </G>
  );
}
