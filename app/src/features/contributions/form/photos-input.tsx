import { MAX_PHOTO_COUNT } from '@travel-safety/domain/contributions/contribution';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { contributionFormMessages } from '../../../i18n/contribution-form';
import { useMessages } from '../../../i18n/language-context';
import { Icon } from '../../../ui/icon';
import { Spinner } from '../../../ui/spinner';
import { createStyleHook, radii, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { Photo } from '../photos/photo';
import { photoRowStyles } from '../photos/photo-row';
import type { ContributionForm } from './use-contribution-form';

export function PhotosInput({ form }: { form: ContributionForm }): ReactElement {
  const t = useMessages(contributionFormMessages);
  const styles = useStyles();
  const { photoIds } = form.draft;
  return (
    <View style={photoRowStyles.row}>
      {photoIds.map((photoId, index) => (
        <View key={photoId} style={photoRowStyles.cell}>
          <Photo contributionId={form.contributionId} photoId={photoId} size="thumbnail" />
          <Touchable
            aria-label={t.removePhoto(index + 1)}
            onPress={() => form.updateDraft({ photoIds: photoIds.filter((id) => id !== photoId) })}
            style={styles.removeTarget}
          >
            <View style={styles.removeBadge}>
              <Icon glyph={X} size={18} color="onHeader" />
            </View>
          </Touchable>
        </View>
      ))}
      {photoIds.length < MAX_PHOTO_COUNT && (
        <Touchable
          aria-label={t.addPhotos}
          disabled={form.isPickingPhotos}
          onPress={form.addPhotos}
          style={[photoRowStyles.cell, styles.add]}
        >
          {form.isPickingPhotos ? <Spinner /> : <Icon glyph={ImagePlus} size={28} color="primary" />}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  removeTarget: { position: 'absolute', top: 0, right: 0, alignItems: 'flex-end', padding: spacing.xs },
  removeBadge: { padding: spacing.xs, borderRadius: radii.full, backgroundColor: colors.header },
}));
