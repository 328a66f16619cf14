import { pack } from '@travel-safety/content/pack';
import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { guideMessages } from '../../i18n/guides';
import { useLang, useMessages } from '../../i18n/language-context';
import { GuidanceNote } from '../../ui/guidance-note';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { SourceNote } from '../../ui/source-note';
import { ArticleTitle, PhraseSection, PointList } from './article-parts';
import { ADVICE_ICONS } from './guide-icons';

export function AdviceScreen({ adviceId }: { adviceId: string }): ReactElement {
  const t = useMessages(guideMessages);
  const lang = useLang();
  const article = pack.advice.find(({ id }) => id === adviceId);
  if (!article) return <Redirect href="/guides" />;

  return (
    <Screen title={t.beforeYouGo}>
      <ArticleTitle icon={ADVICE_ICONS[article.icon]} title={article.title[lang]} />
      <Notice tone={article.icon === 'restricted' ? 'danger' : 'info'} title={article.summary[lang]} />
      <PointList points={article.points} />
      <PhraseSection phraseId={article.phraseId} />
      <GuidanceNote />
      <SourceNote sourceIds={article.sourceIds} />
    </Screen>
  );
}
