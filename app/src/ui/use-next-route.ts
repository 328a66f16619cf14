import { useLocalSearchParams } from 'expo-router';

// A deep link can set `next`, and the router would open any other URL outside the app.
const APP_PATH_PATTERN = /^\/(?![/\\])/;

/** Returns the route's `next` parameter if it is a path inside the app. */
export function useNextRoute(): string | undefined {
  const { next } = useLocalSearchParams();
  return typeof next === 'string' && APP_PATH_PATTERN.test(next) ? next : undefined;
}
