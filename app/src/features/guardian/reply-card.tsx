import type { ReplyAction } from '@travel-safety/domain/assistant/reply-action';
import { formatGeorgiaDateTime } from '@travel-safety/domain/text/format';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import Flag from 'lucide-react-native/icons/flag';
import Languages from 'lucide-react-native/icons/languages';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { guardianMessages } from '../../i18n/guardian';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import type { Exchange, Reply } from '../../state/guardian/chat-history';
import { createChatStore } from '../../state/guardian/chat-store';
import { useDial } from '../../state/use-dial';
import { useConfirm } from '../../ui/confirm-dialog';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { createStyleHook, radii, sizes, spacing } from '../../ui/theme';
import { showToast } from '../../ui/toast';
import { Touchable } from '../../ui/touchable';
import { ReplyText } from './reply-text';

const ACTION_ICONS: Record<ReplyAction['kind'], LucideIcon> = {
  zone: MapIcon,
  place: MapPin,
  scam: BookOpen,
  advice: BookOpen,
  phrase: Languages,
  screen: ArrowUpRight,
  dial: Phone,
};

const ROUTE_PREFIXES = {
  zone: '/?zoneId=',
  place: '/?placeId=',
  scam: '/scams/',
  advice: '/advice/',
  phrase: '/phrases/',
  screen: '/',
};

export function ReplyCard({ exchange, reply }: { exchange: Exchange; reply: Reply }): ReactElement {
  const t = useMessages(guardianMessages);
  const lang = useLang();
  const styles = useStyles();
  const dialNumber = useDial();
  const confirm = useConfirm();
  const reportReply = useAppStore(createChatStore, (chat) => chat.reportReply);

  function runAction({ kind, target }: ReplyAction): void {
    if (kind === 'dial') dialNumber(target);
    else router.navigate(ROUTE_PREFIXES[kind] + encodeURIComponent(target));
  }

  async function confirmReport(): Promise<void> {
    if (!(await confirm({ title: t.reportTitle, body: t.reportBody, confirmLabel: t.reportConfirm }))) return;
    if (!(await reportReply(exchange))) showToast(t.reportFailed, 'error');
  }

  return (
    <View>
      <View style={styles.card}>
        <View style={styles.text}>
          <ReplyText text={reply.text} />
        </View>
        {reply.actions.map((action) => (
          <View key={action.kind + action.target} style={styles.action}>
            <ListRow
              icon={ACTION_ICONS[action.kind]}
              title={action.kind === 'dial' ? t.call(action.label) : action.label}
              onPress={() => runAction(action)}
            />
          </View>
        ))}
      </View>
      <View style={styles.footer}>
        <Text variant="caption" color="textMuted" style={styles.timestamp}>
          {formatGeorgiaDateTime(new Date(exchange.createdAtMs), lang)}
          {reply.isReported && ` · ${t.reported}`}
        </Text>
        {!reply.isReported && (
          <Touchable aria-label={t.report} onPress={confirmReport} style={styles.reportButton}>
            <Icon glyph={Flag} size={16} color="textMuted" />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: {
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radii.lg,
    borderTopLeftRadius: radii.sm,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  text: { padding: spacing.lg },
  action: { borderTopWidth: 1, borderTopColor: colors.rule },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.xs,
  },
  timestamp: { flex: 1 },
  reportButton: { alignItems: 'center', justifyContent: 'center' },
}));
