import { pack } from '@travel-safety/content/pack';
import type { LocalizedText } from '@travel-safety/domain/language';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { guideMessages } from '../../i18n/guides';
import { useLang, useMessages } from '../../i18n/language-context';
import { Icon } from '../../ui/icon';
import { PhraseCard } from '../../ui/phrase-card';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';

export function ArticleTitle({ icon, title }: { icon: LucideIcon; title: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.title}>
      <View style={styles.symbol}>
        <Icon glyph={icon} size={28} color="primary" />
      </View>
      <Text role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </Text>
    </View>
  );
}

export function PointList({
  points,
  isNumbered,
}: {
  points: LocalizedText[];
  isNumbered?: boolean;
}): ReactElement {
  const lang = useLang();
  const styles = useStyles();
  return (
    <View role="list" style={styles.list}>
      {points.map((point, index) => (
        <View key={point.en} role="listitem" style={styles.point}>
          {isNumbered ? (
            <View style={styles.number}>
              <Text variant="label" color="onPrimary">
                {index + 1}
              </Text>
            </View>
          ) : (
            <Text aria-hidden variant="bodyStrong" color="primary">
              –
            </Text>
          )}
          <Text selectable style={styles.text}>
            {point[lang]}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function PhraseSection({ phraseId }: { phraseId?: string }): ReactElement | null {
  const t = useMessages(guideMessages);
  const phrase = pack.phrases.find(({ id }) => id === phraseId);
  if (!phrase) return null;
  return (
    <Section title={t.phraseToShow}>
      <PhraseCard phrase={phrase} />
    </Section>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  symbol: { padding: spacing.md, borderRadius: radii.md, backgroundColor: colors.primarySoft },
  list: { gap: spacing.md },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  number: {
    alignItems: 'center',
    minWidth: 24,
    padding: 2,
    borderRadius: radii.sm,
    backgroundColor: colors.primary,
  },
  text: { flex: 1 },
}));
