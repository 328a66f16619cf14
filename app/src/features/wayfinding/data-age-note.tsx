import { formatDate } from '@travel-safety/domain/text/format';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { useAtlas } from '../../state/atlas-loader';
import { Text } from '../../ui/text';

export function DataAgeNote(): ReactElement | null {
  const t = useMessages(mapMessages);
  const lang = useLang();
  const atlas = useAtlas();
  if (!atlas) return null;
  const { manifest } = atlas.mapPack;
  return (
    <Text variant="detail" color="textMuted">
      {manifest ? t.mapDataDate(formatDate(manifest.asOf, lang)) : t.noMapData}
    </Text>
  );
}
