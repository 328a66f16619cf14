import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contributionMessages } from '../../i18n/contributions';
import { useMessages } from '../../i18n/language-context';
import type { Draft } from '../../state/contributions/draft-store';
import type { Entry } from '../../state/contributions/entries';
import { Icon } from '../../ui/icon';
import { useIsLargeText } from '../../ui/large-text';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CATEGORY_ICONS } from './category-icons';
import { Photo, PhotoFrame } from './photos/photo';
import { Rating } from './rating';
import { SyncBadge } from './sync-status';
import { useSubject } from './use-entries';

export const EntryRow = memo(function EntryRow({ entry }: { entry: Entry }): ReactElement {
  const { id, content } = entry;
  const { name } = useSubject(content);
  const isLargeText = useIsLargeText();
  const [photoId] = content.photoIds;
  const icon = content.kind === 'place' ? CATEGORY_ICONS[content.category] : MessageSquareText;
  return (
    <Touchable onPress={() => router.push(`/my-places/${id}`)} style={styles.row}>
      {!isLargeText && (
        <View aria-hidden style={styles.picture}>
          {photoId ? (
            <Photo key={photoId} contributionId={id} photoId={photoId} size="thumbnail" />
          ) : (
            <PhotoFrame>
              <Icon glyph={icon} size={26} color="primary" />
            </PhotoFrame>
          )}
        </View>
      )}
      <View style={styles.texts}>
        <Text variant="bodyStrong">{name}</Text>
        <View style={styles.facts}>
          <Rating rating={content.rating} />
          <SyncBadge entry={entry} />
        </View>
      </View>
      <Icon glyph={ChevronRight} size={20} color="outline" />
    </Touchable>
  );
});

export function DraftRow({ formRoute, draft }: { formRoute: string; draft: Draft }): ReactElement {
  const t = useMessages(contributionMessages);
  const { name } = useSubject(draft);
  return (
    <ListRow icon={PencilLine} title={name} detail={t.draftDetail} onPress={() => router.push(formRoute)} />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  picture: { width: 60, height: 60 },
  texts: { flex: 1, gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
