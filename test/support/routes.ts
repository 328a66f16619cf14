import { readdirSync } from 'node:fs';
import { REPOSITORY_ROOT } from './run-expo';

/** Returns the pattern of each route file, such as `/scams/[id]`. */
export function listRoutes() {
  return readdirSync(`${REPOSITORY_ROOT}app/src/app`, { recursive: true })
    .filter((path) => path.endsWith('.tsx') && !/[_+]/.test(path))
    .map((path) => `/${path.replace('(tabs)/', '').replace(/(\/?index)?\.tsx$/, '')}`);
}

/** Returns the route that `href` opens. As in Expo Router, a static route wins over one with a parameter. */
export function findRoute(routes: string[], href: string) {
  const [pathname] = href.split('?');
  if (routes.includes(pathname)) return pathname;
  return routes.find((route) => new RegExp(`^${route.replace(/\[\w+\]/g, '[^/]+')}$`).test(pathname));
}
