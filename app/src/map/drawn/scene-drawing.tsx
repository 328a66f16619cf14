import { memo, type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { useMapPalette } from '../../ui/map-theme';
import { getBackgroundColor } from '../map-style';
import type { MapViewProps } from '../map-view-props';
import { OccupiedLayer, RouteLayer } from './area-layers';
import { GroundLayers, NetworkLayers } from './base-layers';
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
  const zoneGroups = groupZones(scene, period, palette, useId());
  const { margin, viewport } = scene;
  const width = viewport.width + 2 * margin;
  const height = viewport.height + 2 * margin;
  return (
    <View style={{ position: 'absolute', left: -margin, top: -margin, width, height, backgroundColor }}>
      <Svg width={width} height={height} viewBox={`${-margin} ${-margin} ${width} ${height}`}>
        <GroundLayers scene={scene} />
        <ZoneFillLayer groups={zoneGroups} />
        <NetworkLayers scene={scene} />
        <ZoneEdgeLayer groups={zoneGroups} />
        <OccupiedLayer scene={scene} />
        {route && <RouteLayer route={route} viewport={viewport} />}
        <LabelLayer labels={scene.labels} />
        <ScoreBadgeLayer labels={scene.labels} period={period} />
        <PinLayer pins={scene.pins} />
      </Svg>
    </View>
  );
});
