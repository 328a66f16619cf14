import { type ComponentType, lazy } from 'react';

/** The router and every screen. Jest has neither `import()` nor `require.context`, so it replaces this module. */
export const LazyRouter: ComponentType = lazy(() => import('./router-root'));
