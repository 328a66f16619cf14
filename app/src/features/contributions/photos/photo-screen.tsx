import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contributionMessages } from '../../../i18n/contributions';
import { useMessages } from '../../../i18n/language-context';
import { Screen, scrollContentStyles } from '../../../ui/screen';
import { spacing } from '../../../ui/theme';
import { Photo, type PhotoKey } from './photo';

export function PhotoScreen(photoKey: PhotoKey): ReactElement {
  const t = useMessages(contributionMessages);
  return (
    <Screen title={t.photo} isScrollable={false}>
      <View style={[styles.content, scrollContentStyles.sosClearance]}>
        <Photo key={photoKey.photoId} {...photoKey} size="full" />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, padding: spacing.sm } });
