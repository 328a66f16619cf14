import { OUTLINE_UNIT_ZOOM } from '@travel-safety/domain/map/scene/outline';
import type { Scene } from '@travel-safety/domain/map/scene/scene';
import { getZoneScore, hasLittleInformation, SCORES } from '@travel-safety/domain/map/score';
import type { Period } from '@travel-safety/domain/time/period';
import { Fragment, type ReactElement } from 'react';
import { ClipPath, G, Path } from 'react-native-svg';
import type { MapPalette } from '../../ui/map-theme';
import { getZoneEdgeScale, getZoneStyle, type ZoneStyle } from '../map-style';
import type { DrawingFrame } from './drawing-frame';
import { ScenePath } from './scene-path';
import { buildSvgPath, type SvgPath } from './svg-path';

const BAND_TO_EDGE_WIDTH_RATIO = 3.5;

/** All the zones that have one style. */
interface ZoneGroup {
  id: string;
  path: SvgPath;
  style: ZoneStyle;
  edgeStrokeWidth: number;
}

/** `idPrefix` keeps the clip paths of two mounted maps apart. */
export function groupZones(
  zones: Scene['zones'],
  frame: DrawingFrame,
  period: Period,
  palette: MapPalette,
  idPrefix: string,
): ZoneGroup[] {
  return SCORES.flatMap((score) =>
    [true, false].flatMap((isUncertain) => {
      const outlines = zones.filter(
        ({ area }) => getZoneScore(area, period) === score && hasLittleInformation(area) === isUncertain,
      );
      if (!outlines[0]) return [];
      const batches = outlines.map((outline) => [outline]);
      const path = buildSvgPath(batches, OUTLINE_UNIT_ZOOM, frame, true);
      const style = getZoneStyle(outlines[0].area, period, palette);
      // Doubled, because the clip removes the outer half.
      const edgeStrokeWidth = 2 * style.edgeWidth * getZoneEdgeScale(frame.zoom);
      return { id: `${idPrefix}-${score}-${isUncertain}`, path, style, edgeStrokeWidth };
    }),
  );
}

/** The stroke is clipped to the zones, so each side of a shared border has the colour of its own score. */
function renderInnerStroke({ id, path }: ZoneGroup, color: string, width: number): ReactElement {
  return <ScenePath key={id} {...path} clipPath={`url(#${id})`} stroke={color} strokeWidth={width} />;
}

/** Also defines the clip paths that `ZoneEdgeLayer` uses. */
export function ZoneFillLayer({ groups }: { groups: ZoneGroup[] }): ReactElement {
  return (
    <G testID="zone-fills" fill="none" strokeLinejoin="round">
      {groups.map((group) => {
        const { id, path, style, edgeStrokeWidth } = group;
        return (
          <Fragment key={id}>
            <ClipPath id={id}>
              <Path d={path.data} />
            </ClipPath>
            <ScenePath {...path} fill={style.fill} />
            {style.band && renderInnerStroke(group, style.band, BAND_TO_EDGE_WIDTH_RATIO * edgeStrokeWidth)}
          </Fragment>
        );
      })}
    </G>
  );
}

export function ZoneEdgeLayer({ groups }: { groups: ZoneGroup[] }): ReactElement {
  return (
    <G fill="none" strokeLinejoin="round">
      {groups.map((group) => renderInnerStroke(group, group.style.edge, group.edgeStrokeWidth))}
    </G>
  );
}
