import { memo, type ReactElement, useId, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { getBackgroundColor } from '../map-style';
import type { MapViewProps } from '../map-view-props';
import { OccupiedLayer, RouteLayer } from './area-layers';
import { GroundLayers, NetworkLayers } from './base-layers';
import { getDrawingFrame } from './drawing-frame';
import { LabelLayer, PinLayer, ScoreBadgeLayer } from './symbol-layers';
import { groupZones, ZoneEdgeLayer, ZoneFillLayer } from './zone-layers';

/** Extends beyond its parent by the scene's margin, which a gesture then reveals. */
export const SceneDrawing = memo(function SceneDrawing({
  scene,
  period,
  route,
}: Pick<MapViewProps, 'scene' | 'period' | 'route'>): ReactElement {
  const palette = useMapPalette();
  const backgroundColor = getBackgroundColor(scene, palette);
  const { margin, viewport, layers, labels } = scene;
  const frame = useMemo(() => getDrawingFrame(viewport), [viewport]);
  const zoneGroups = groupZones(scene.zones, frame, period, palette, useId());
  const width = viewport.width + 2 * margin;
  const height = viewport.height + 2 * margin;
  return (
    <View style={{ position: 'absolute', left: -margin, top: -margin, width, height, backgroundColor }}>
      <Svg width={width} height={height} viewBox={`${-margin} ${-margin} ${width} ${height}`}>
        {/* A change of `viewBox` would lay out every element again. */}
        <G transform={[1, 0, 0, 1, frame.offset.x, frame.offset.y]}>
          <GroundLayers layers={layers} frame={frame} />
          <ZoneFillLayer groups={zoneGroups} />
          <NetworkLayers layers={layers} frame={frame} />
          <ZoneEdgeLayer groups={zoneGroups} />
          <OccupiedLayer scene={scene} frame={frame} />
          {route && <RouteLayer route={route} viewport={viewport} frame={frame} />}
          <LabelLayer labels={labels} frame={frame} />
          <ScoreBadgeLayer labels={labels} frame={frame} period={period} />
          <PinLayer pins={scene.pins} frame={frame} />
        </G>
      </Svg>
    </View>
  );
});
