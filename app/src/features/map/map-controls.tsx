import { MAX_ZOOM, type Size, stepZoom } from '@travel-safety/domain/map/camera';
import type { LabelBox } from '@travel-safety/domain/map/scene/label-layout';
import { SCORES, scoreWords } from '@travel-safety/domain/map/score';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { MapFootnote } from '../../map/map-footnote';
import type { MapCamera } from '../../map/use-map-camera';
import { IconButton } from '../../ui/icon-button';
import { SCORE_COLORS } from '../../ui/map-theme';
import { Text } from '../../ui/text';
import { createStyleHook, FLOATING_SHADOW, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

// On a lower map the zoom buttons would cover the category chips.
const MIN_HEIGHT_FOR_ZOOM_BUTTONS = 330;
// Likewise the other buttons, when banners and large text leave only a strip of the map.
const MIN_HEIGHT_FOR_BUTTONS = 180;

// Each includes its distance from the corner of the map.
const LEFT_COLUMN_SIZE: Size = { width: 200, height: 74 };
const RIGHT_COLUMN_SIZE: Size = { width: 60, height: 178 };

/** Lists the parts of a map of `size` that the controls cover. */
export function listControlBoxes({ width, height }: Size, topInset: number): LabelBox[] {
  return [
    { x: width / 2, y: topInset / 2, width, height: topInset },
    { x: LEFT_COLUMN_SIZE.width / 2, y: height - LEFT_COLUMN_SIZE.height / 2, ...LEFT_COLUMN_SIZE },
    {
      x: width - RIGHT_COLUMN_SIZE.width / 2,
      y: height - RIGHT_COLUMN_SIZE.height / 2,
      ...RIGHT_COLUMN_SIZE,
    },
  ];
}

const LegendButton = memo(function LegendButton({ onPress }: { onPress(): void }): ReactElement {
  const t = useMessages(mapMessages);
  const words = useMessages(scoreWords);
  const styles = useStyles();
  return (
    <Touchable aria-label={t.legend} onPress={() => onPress()} style={[styles.floating, styles.legend]}>
      <View style={styles.steps}>
        {SCORES.map((score) => (
          <Text
            key={score}
            variant="caption"
            maxFontSizeMultiplier={1}
            style={[
              styles.step,
              { backgroundColor: SCORE_COLORS[score].fill, color: SCORE_COLORS[score].ink },
            ]}
          >
            {score}
          </Text>
        ))}
      </View>
      <View style={styles.scaleEnds}>
        {[words[1], words[5]].map((word) => (
          <Text key={word} variant="caption" color="textMuted" maxFontSizeMultiplier={1}>
            {word}
          </Text>
        ))}
      </View>
    </Touchable>
  );
});

interface CameraButtonsProps extends Pick<MapCamera, 'getViewport' | 'moveTo'> {
  hasZoomButtons: boolean;
  canZoomIn: boolean;
  onLocate(): void;
}

const CameraButtons = memo(function CameraButtons({
  getViewport,
  moveTo,
  hasZoomButtons,
  canZoomIn,
  onLocate,
}: CameraButtonsProps): ReactElement {
  const t = useMessages(mapMessages);
  const styles = useStyles();

  function changeZoom(delta: number): void {
    const viewport = getViewport();
    if (viewport) moveTo(stepZoom(viewport, delta));
  }

  return (
    <View style={styles.rightColumn}>
      {hasZoomButtons && (
        <View style={styles.floating}>
          <IconButton icon={Plus} label={t.zoomIn} isDisabled={!canZoomIn} onPress={() => changeZoom(1)} />
          <View style={styles.rule} />
          <IconButton icon={Minus} label={t.zoomOut} onPress={() => changeZoom(-1)} />
        </View>
      )}
      <IconButton
        icon={LocateFixed}
        label={t.myLocation}
        color="primary"
        onPress={onLocate}
        style={styles.floating}
      />
    </View>
  );
});

interface MapControlsProps extends Pick<MapCamera, 'viewport' | 'getViewport' | 'moveTo'> {
  onLocate(): void;
  onOpenLegend(): void;
}

/** The legend, the scale and the camera buttons, along the bottom of the map. */
export const MapControls = memo(function MapControls({
  viewport,
  onOpenLegend,
  ...buttonProps
}: MapControlsProps): ReactElement | null {
  const styles = useStyles();
  if (!viewport) return null;
  if (viewport.height < MIN_HEIGHT_FOR_BUTTONS) {
    return (
      <View style={styles.leftColumn}>
        <MapFootnote viewport={viewport} />
      </View>
    );
  }
  return (
    <>
      <View style={styles.leftColumn}>
        <LegendButton onPress={onOpenLegend} />
        <MapFootnote viewport={viewport} />
      </View>
      <CameraButtons
        {...buttonProps}
        hasZoomButtons={viewport.height >= MIN_HEIGHT_FOR_ZOOM_BUTTONS}
        canZoomIn={viewport.zoom < MAX_ZOOM}
      />
    </>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  leftColumn: {
    position: 'absolute',
    left: spacing.md,
    bottom: spacing.xs,
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  rightColumn: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.xl,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  floating: {
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  rule: { height: 1, marginHorizontal: spacing.sm, backgroundColor: colors.rule },
  legend: {
    minWidth: 148,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.sm,
    paddingTop: spacing.xs,
  },
  steps: { flexDirection: 'row', gap: 1, borderRadius: radii.sm, overflow: 'hidden' },
  step: { flex: 1, textAlign: 'center' },
  scaleEnds: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
}));
