import { type ReactElement, useRef, useState } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { guardianMessages } from '../../i18n/guardian';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createChatStore } from '../../state/guardian/chat-store';
import { AfterFirstFocus } from '../../ui/after-first-focus';
import { Button } from '../../ui/button';
import { FixedArea, useIsLargeText } from '../../ui/large-text';
import { scrollContentStyles } from '../../ui/screen';
import { createStyleHook, spacing } from '../../ui/theme';
import { AccessBanner } from './access-banner';
import { ChatHeader } from './chat-header';
import { Composer } from './composer';
import { ExchangeView } from './exchange-view';
import { GuardianTasks } from './guardian-tasks';
import { useGuardianAccess } from './use-guardian-access';
import { Welcome } from './welcome';

const EXCHANGES_PER_PAGE = 6;

export function GuardianScreen(): ReactElement {
  const t = useMessages(guardianMessages);
  const styles = useStyles();
  const access = useGuardianAccess();
  const exchanges = useAppStore(createChatStore, (chat) => chat.exchanges);
  const [visibleCount, setVisibleCount] = useState(EXCHANGES_PER_PAGE);
  const scrollRef = useRef<ScrollView>(null);
  const visibleExchanges = exchanges.slice(-visibleCount);
  const latestExchange = exchanges.at(-1);
  const isLargeText = useIsLargeText();
  const hasEmergency = latestExchange?.reply?.isEmergency;
  // A fixed banner would cover an emergency's first steps, or most of a reply in large text.
  const isBannerInline = hasEmergency || isLargeText;
  const isLocked = access === 'exhausted' || access === 'unconfirmed';
  // In large text the button would cover the card that it has already opened.
  const hasDangerButton = isLocked && !(hasEmergency && isLargeText);

  /** Shows the latest exchange from its start, because a reply can be taller than the screen. */
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent): void {
    scrollRef.current?.scrollTo({ y: Math.max(0, nativeEvent.layout.y - spacing.md), animated: false });
  }

  return (
    <View style={styles.screen}>
      <AfterFirstFocus>
        <GuardianTasks />
      </AfterFirstFocus>
      <FixedArea>
        <ChatHeader isUnlimited={access === 'unlimited'} />
      </FixedArea>
      <ScrollView
        ref={scrollRef}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyles.content}
      >
        {!latestExchange && <Welcome isLocked={isLocked} />}
        {visibleExchanges.length < exchanges.length && (
          <Button
            label={t.showEarlier}
            variant="plain"
            onPress={() => setVisibleCount(visibleCount + EXCHANGES_PER_PAGE)}
          />
        )}
        {visibleExchanges.map((exchange) => (
          <View key={exchange.id} onLayout={exchange === latestExchange ? scrollToExchange : undefined}>
            <ExchangeView exchange={exchange} />
          </View>
        ))}
        {isBannerInline && <AccessBanner />}
      </ScrollView>
      {!isBannerInline && <AccessBanner />}
      <FixedArea>
        <Composer isLocked={isLocked} hasDangerButton={hasDangerButton} />
      </FixedArea>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
