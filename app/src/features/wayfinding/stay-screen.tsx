import type { LatLng } from '@travel-safety/domain/geo/coordinates';
import { isWithinMapLimits, NORTH_WEST_LIMIT, SOUTH_EAST_LIMIT } from '@travel-safety/domain/map/camera';
import { cleanPastedText } from '@travel-safety/domain/text/normalize';
import { getOriginRefusal } from '@travel-safety/domain/wayfinding/walk';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { wayBackMessages } from '../../i18n/way-back';
import { useAppStore } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { createStayStore, type Stay } from '../../state/stay-store';
import { useRecentFix } from '../../state/use-recent-fix';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { useIsKeyboardVisible } from '../../ui/use-bottom-inset';
import { useDiscardGuard } from '../../ui/use-discard-guard';
import { MapPanel } from './map-panel';
import { RouteMap } from './route-map';
import { useAddress } from './use-address';

const MAX_LABEL_LENGTH = 60;

export function StayScreen(): ReactElement {
  const t = useMessages(wayBackMessages);
  const common = useMessages(commonMessages);
  const atlas = useAtlas();
  const fix = useRecentFix();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { stay, draft, saveStay } = useAppStore(createStayStore, (state) => state);
  const initialLabel = (draft ?? stay)?.label ?? '';
  const [label, setLabel] = useState(initialLabel);
  // A tap on the map replaces the whole value, which drops `searchedNames`.
  const [position, setPosition] = useState<Omit<Stay, 'label'> | null>(draft ?? stay);
  const [initialView] = useState((): [LatLng, ...LatLng[]] => {
    const centre = position ?? fix;
    return centre && isWithinMapLimits(centre) ? [centre] : [NORTH_WEST_LIMIT, SOUTH_EAST_LIMIT];
  });
  const address = useAddress(position);
  const isOutOfBounds = Boolean(atlas && position && getOriginRefusal(atlas, position));

  const releaseGuard = useDiscardGuard(label !== initialLabel);

  function submitStay(): void {
    if (!position) return;
    saveStay({ ...position, label: cleanPastedText(label) });
    releaseGuard();
    router.dismissTo('/way-back');
  }

  return (
    <Screen
      title={t.stay}
      isScrollable={false}
      footer={
        <Button label={common.save} isDisabled={!atlas || !position || isOutOfBounds} onPress={submitStay} />
      }
    >
      <RouteMap positions={initialView} markedPosition={position} maxZoom={16.5} onPress={setPosition} />
      <MapPanel heightRatio={isKeyboardVisible ? 4 : 0.75}>
        {isOutOfBounds && <Notice tone="danger" body={t.outOfBounds} isAnnounced />}
        {!isKeyboardVisible && (
          <View>
            {position && <Text variant="heading">{address}</Text>}
            <Text color="textMuted">{t.mapHint}</Text>
          </View>
        )}
        <TextField
          label={t.label}
          value={label}
          onChangeText={setLabel}
          maxLength={MAX_LABEL_LENGTH}
          returnKeyType="done"
        />
      </MapPanel>
    </Screen>
  );
}
