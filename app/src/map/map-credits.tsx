import type { MapManifest } from '@travel-safety/domain/map/pack/map-pack';
import { formatDate } from '@travel-safety/domain/text/format';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../i18n/language-context';
import { mapMessages } from '../i18n/map';
import { Text } from '../ui/text';

// The editor's places take their positions from OpenStreetMap, so it is credited even without map data.
const MINIMUM_ATTRIBUTION = '© OpenStreetMap contributors (ODbL)';

export function MapCredits({ manifest }: { manifest: MapManifest | null }): ReactElement {
  const t = useMessages(mapMessages);
  const lang = useLang();
  return (
    <>
      <Text variant="detail">{manifest ? t.mapDataDate(formatDate(manifest.asOf, lang)) : t.noMapData}</Text>
      <Text variant="caption" color="textMuted" selectable>
        {manifest ? [manifest.attribution, ...manifest.licenceUrls].join('\n') : MINIMUM_ATTRIBUTION}
      </Text>
    </>
  );
}
