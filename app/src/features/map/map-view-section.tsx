import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { useAppContext, useAppStore } from '../../state/app-context';
import { createMapViewStore } from '../../state/map-view-store';
import { ListCard } from '../../ui/card';
import { Section } from '../../ui/section';
import { ToggleRow } from '../../ui/toggle-row';

/** Profile's switch between the two map views. Absent when the build has only the drawn one. */
export function MapViewSection(): ReactElement | null {
  const t = useMessages(mapMessages);
  const { tabs } = useMessages(commonMessages);
  const { mapViews } = useAppContext();
  const { prefersGoogle, hasGoogleLoaded, setPrefersGoogle } = useAppStore(
    createMapViewStore,
    (state) => state,
  );
  if (!mapViews.google) return null;
  return (
    <Section
      title={tabs.map}
      footnote={prefersGoogle && !hasGoogleLoaded ? t.googlePending : t.useGoogleDetail}
    >
      <ListCard>
        <ToggleRow
          role="switch"
          icon={MapIcon}
          title={t.useGoogle}
          isChecked={prefersGoogle}
          onChange={setPrefersGoogle}
        />
      </ListCard>
    </Section>
  );
}
