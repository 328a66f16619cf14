import { askQuestionEndpoint, ENGINE_TIMEOUT_MS } from '@travel-safety/domain/api/assistant';
import { SECOND_MS } from '@travel-safety/domain/time/units';
import type { ApiResult } from '../../api/send-request';
import type { AppContext } from '../app-context';
import { createLocationStore } from '../location-store';
import { describeFixIfLoaded } from '../position-description';
import { createSettingsStore } from '../settings-store';
import { selectRecentFix } from '../use-recent-fix';
import { type Exchange, listRecentTurns } from './chat-history';

// Longer than the server's own timeout, so that a reply it has counted is not abandoned on the way.
const REQUEST_TIMEOUT_MS = ENGINE_TIMEOUT_MS + 2 * SECOND_MS;

export function sendQuestion(
  context: AppContext,
  { id, text }: Exchange,
  exchanges: Exchange[],
): Promise<ApiResult<typeof askQuestionEndpoint>> {
  const { api, clock, getStore } = context;
  const { lang, nationality } = getStore(createSettingsStore).getState();
  const fix = selectRecentFix(getStore(createLocationStore).getState().lastFix, clock.now());
  const history = listRecentTurns(exchanges, clock.now());
  const position = fix && { lat: fix.lat, lng: fix.lng, description: describeFixIfLoaded(context, fix) };
  const body = { questionId: id, text, lang, nationality, history, ...position };
  return api.request(askQuestionEndpoint, { body }, { timeoutMs: REQUEST_TIMEOUT_MS });
}
