import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contributionMessages } from '../../../i18n/contributions';
import { useMessages } from '../../../i18n/language-context';
import { spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { Photo } from './photo';

export function PhotoRow({
  contributionId,
  photoIds,
}: {
  contributionId: string;
  photoIds: string[];
}): ReactElement | null {
  const t = useMessages(contributionMessages);
  if (photoIds.length === 0) return null;
  return (
    <View style={photoRowStyles.row}>
      {photoIds.map((photoId, index) => (
        <Touchable
          key={photoId}
          aria-label={t.openPhoto(index + 1)}
          onPress={() => router.push(`/photos/${contributionId}/${photoId}`)}
          style={photoRowStyles.cell}
        >
          <Photo contributionId={contributionId} photoId={photoId} size="thumbnail" />
        </Touchable>
      ))}
    </View>
  );
}

export const photoRowStyles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { width: '32%', flexShrink: 1, aspectRatio: 1 },
});
