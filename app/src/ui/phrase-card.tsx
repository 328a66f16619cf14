import type { Phrase } from '@travel-safety/domain/content/phrase';
import { router } from 'expo-router';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../i18n/language-context';
import { phraseMessages } from '../i18n/phrases';
import { Icon } from './icon';
import { Text } from './text';
import { createStyleHook, radii, spacing } from './theme';
import { Touchable } from './touchable';

/** A Georgian phrase with its translation. A tap shows it full screen. */
export function PhraseCard({ phrase }: { phrase: Phrase }): ReactElement {
  const t = useMessages(phraseMessages);
  const lang = useLang();
  const styles = useStyles();
  return (
    <Touchable
      accessibilityHint={t.showFullScreen}
      onPress={() => router.push(`/phrases/${phrase.id}`)}
      style={styles.card}
    >
      <View style={styles.texts}>
        <Text variant="title" accessibilityLanguage="ka">
          {phrase.ka}
        </Text>
        <Text color="textMuted">{phrase[lang === 'ka' ? 'en' : lang]}</Text>
      </View>
      <Icon glyph={Maximize2} size={18} color="primary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
