import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { DevicePanel } from './device-panel';
import './panel.css';

const MIN_DESKTOP_WIDTH = 800;

/** In a wide window, shows the app at phone size beside the panel. In a narrow one, the app fills the window. */
export function DesktopFrame({ children }: { children: ReactNode }): ReactElement {
  const isDesktop = useWindowDimensions().width >= MIN_DESKTOP_WIDTH;
  return (
    <div className={isDesktop ? 'frame desktop' : 'frame'}>
      <main className="phone">{children}</main>
      {isDesktop && <DevicePanel />}
    </div>
  );
}
