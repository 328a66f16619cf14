import type { ReactElement, ReactNode } from 'react';
import { useAppStore } from '../../state/app-context';
import { createLayoutStore } from '../../state/layout-store';
import { createSosStore } from '../../state/sos-store';
import { OverlayHost } from '../../ui/overlay-host';
import { RegisterSheetContext } from '../../ui/sheet';
import { SosButton } from './sos-button';
import { SosSheet } from './sos-sheet';

/** Draws the SOS button and its sheet above `children`. The sheet is not a route, so it opens without navigation. */
export function SosLayer({ children }: { children: ReactNode }): ReactElement {
  const isSheetOpen = useAppStore(createSosStore, (sos) => sos.isSheetOpen);
  const registerSheet = useAppStore(createLayoutStore, (layout) => layout.registerSheet);
  return (
    <OverlayHost overlay={isSheetOpen ? <SosSheet /> : null}>
      <RegisterSheetContext value={registerSheet}>{children}</RegisterSheetContext>
      {!isSheetOpen && <SosButton />}
    </OverlayHost>
  );
}
