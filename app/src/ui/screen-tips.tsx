import { pack } from '@travel-safety/content/pack';
import type { Tip } from '@travel-safety/domain/content/article';
import { memo, type ReactElement } from 'react';
import { useLang } from '../i18n/language-context';
import { Notice } from './notice';
import { SourceNote } from './source-note';

/** The editor's sourced notes for `screen`. */
export const ScreenTips = memo(function ScreenTips({ screen }: { screen: Tip['screen'] }): ReactElement[] {
  const lang = useLang();
  return pack.tips
    .filter((tip) => tip.screen === screen)
    .map((tip) => (
      <Notice key={tip.id} tone="info" title={tip.title[lang]} body={tip.body[lang]}>
        <SourceNote sourceIds={tip.sourceIds} />
      </Notice>
    ));
});
