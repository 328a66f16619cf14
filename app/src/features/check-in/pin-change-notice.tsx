import { formatGeorgiaDateTime } from '@travel-safety/domain/text/format';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { pinMessages } from '../../i18n/pin';
import { useAppStore } from '../../state/app-context';
import { createPinStore } from '../../state/check-in/pin-store';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

/** Cannot be dismissed, or whoever changed the PIN would dismiss it. */
export function PinChangeNotice(): ReactElement | null {
  const t = useMessages(pinMessages);
  const lang = useLang();
  const hasPin = useAppStore(createPinStore, (state) => state.hasPin);
  const changedAtMs = useAppStore(createPinStore, (state) => state.getRecentChangeMs());
  if (changedAtMs === null) return null;
  return (
    <Notice
      tone="warning"
      icon={KeyRound}
      title={hasPin ? t.replacedTitle : t.removed}
      body={t.recentChangeBody(formatGeorgiaDateTime(new Date(changedAtMs), lang))}
    >
      <Button
        variant="secondary"
        label={hasPin ? t.change : t.set}
        onPress={() => router.push('/check-in-pin')}
      />
    </Notice>
  );
}
