import { USER_PLACE_CATEGORY_NAMES } from '@travel-safety/domain/contributions/category-names';
import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { router, useFocusEffect } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { contributionMessages } from '../../i18n/contributions';
import { useLang, useMessages } from '../../i18n/language-context';
import type { Entry } from '../../state/contributions/entries';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { navigateBack } from '../../ui/navigate-back';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { EntryBody } from './entry-body';
import { PositionMap } from './position-map';
import { useEntries, useSubject } from './use-entries';
import { useEntryActions } from './use-entry-actions';

function EntryDetails({ entry }: { entry: Entry }): ReactElement {
  const t = useMessages(contributionMessages);
  const common = useMessages(commonMessages);
  const lang = useLang();
  const { content } = entry;
  const { name, position } = useSubject(content);
  const { editEntry, deleteEntry } = useEntryActions(entry);
  const mapParams = content.kind === 'place' ? content.position : { placeId: content.poiId };
  return (
    <Screen
      title={content.kind === 'place' ? t.yourPlace : t.yourReview}
      footer={<Button icon={Pencil} label={t.edit} onPress={editEntry} />}
    >
      {position && <PositionMap position={position} />}
      <Card>
        <View>
          <Text role="heading" aria-level={2} variant="title">
            {name}
          </Text>
          {content.kind === 'place' && (
            <Text color="textMuted">{USER_PLACE_CATEGORY_NAMES[content.category][lang]}</Text>
          )}
        </View>
        <EntryBody entry={entry} />
      </Card>
      <ListCard>
        {position && (
          <ListRow
            icon={MapIcon}
            title={t.showOnMap}
            detail={formatCoordinates(position)}
            onPress={() => router.dismissTo({ pathname: '/', params: mapParams })}
          />
        )}
        <ListRow icon={Trash} title={common.delete} onPress={deleteEntry} />
      </ListCard>
      <Text variant="detail" color="textMuted">
        {t.visibility[content.kind]}
      </Text>
    </Screen>
  );
}

/** Shows one of her places or reviews, with or without Premium. It closes once the entry is deleted. */
export function EntryScreen({ id }: { id: string }): ReactElement | null {
  const entry = useEntries().find((candidate) => candidate.id === id);
  const isMissing = entry === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isMissing) navigateBack();
    }, [isMissing]),
  );
  return entry ? <EntryDetails entry={entry} /> : null;
}
