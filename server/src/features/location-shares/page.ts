import { getFixAgeMs } from '@travel-safety/domain/geo/fix-quality';
import type { Lang } from '@travel-safety/domain/language';
import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import { MINUTE_MS } from '@travel-safety/domain/time/units';
import { html } from 'ghtml';
import { renderPositionCard } from '../../http/contact-page/position-card';
import type { ContactPage } from '../../http/contact-page/register-contact-page';
import { buildCallStep, buildPoliceStep, renderSteps } from '../../http/contact-page/steps';
import { sharePageMessages } from './messages';
import type { Share } from './queries';
import { hasShareEnded } from './service';

const STALE_POSITION_AGE_MS = 3 * MINUTE_MS;

export function buildSharePage(share: Share | undefined, now: Date, lang: Lang): ContactPage {
  const { badge, ...messages } = sharePageMessages[lang];
  const stepsHtml = renderSteps([buildCallStep(lang), buildPoliceStep(lang)], lang);
  // The SMS can arrive before the phone's first request does, so the page of an unknown token keeps refreshing.
  if (!share)
    return {
      status: 404,
      isLive: true,
      banner: { tone: 'neutral', badge, ...messages.unknown },
      bodyHtml: stepsHtml,
    };
  if (hasShareEnded(share, now)) {
    return {
      status: 410,
      isLive: false,
      banner: { tone: 'neutral', badge, ...messages.ended },
      bodyHtml: stepsHtml,
    };
  }

  const isStale = share.position && getFixAgeMs(share.position, now) > STALE_POSITION_AGE_MS;
  const noticeHtml = isStale ? html`<p class="notice">${messages.stale}</p>` : '';
  return {
    status: 200,
    isLive: true,
    banner: {
      tone: 'alert',
      badge,
      title: share.traveller_name ? messages.title(share.traveller_name) : messages.untitled,
      summary: messages.summary(formatGeorgiaTime(share.ends_at, lang)),
    },
    bodyHtml: noticeHtml + renderPositionCard(share, now, lang) + stepsHtml,
  };
}
