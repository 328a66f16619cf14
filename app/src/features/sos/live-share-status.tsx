import { formatGeorgiaTime } from '@travel-safety/domain/text/format';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';
import { useLang, useMessages } from '../../i18n/language-context';
import { liveShareMessages } from '../../i18n/live-share';
import { useAppStore } from '../../state/app-context';
import { createLiveShareStore, isShareStopped, type LiveShare } from '../../state/live-share-store';
import { createSosStore } from '../../state/sos-store';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { StatusBanner } from '../../ui/status-banner';
import type { Tone } from '../../ui/tone';

const STATUS_TONES: Record<LiveShare['status'], Tone> = {
  starting: 'info',
  unregistered: 'warning',
  live: 'success',
  interrupted: 'warning',
  stopping: 'info',
  'stop-failed': 'warning',
};

export function LiveShareNotice(): ReactElement | null {
  const t = useMessages(liveShareMessages);
  const lang = useLang();
  const { shares, stopShare } = useAppStore(createLiveShareStore, (state) => state);
  const share = shares.at(-1);
  if (!share) return null;

  const { title, body } = t.statuses[share.status];
  const ending = t.endsAt(formatGeorgiaTime(new Date(share.endsAtMs), lang));
  return (
    <Notice tone={STATUS_TONES[share.status]} icon={Radio} title={title} body={`${body} ${ending}`}>
      {!isShareStopped(share) && <Button variant="secondary" label={t.stopSharing} onPress={stopShare} />}
    </Notice>
  );
}

export function LiveShareBanner(): ReactElement | null {
  const t = useMessages(liveShareMessages);
  const openSheet = useAppStore(createSosStore, (state) => state.openSheet);
  const { shares, stopShare } = useAppStore(createLiveShareStore, (state) => state);
  const share = shares.at(-1);
  if (!share) return null;

  return (
    <StatusBanner
      tone={STATUS_TONES[share.status]}
      icon={Radio}
      title={t.statuses[share.status].title}
      detail={share.status === 'live' ? t.whileOpen : undefined}
      action={!isShareStopped(share) && <Button variant="plain" label={t.stop} onPress={stopShare} />}
      onPress={openSheet}
    />
  );
}
