import type { PhotoSize } from '@travel-safety/domain/api/contributions';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { contributionMessages } from '../../../i18n/contributions';
import { useMessages } from '../../../i18n/language-context';
import { useAppStore } from '../../../state/app-context';
import { createPhotoStore } from '../../../state/contributions/photo-store';
import { createNetworkStore } from '../../../state/network-store';
import { Icon } from '../../../ui/icon';
import { Spinner } from '../../../ui/spinner';
import { Text } from '../../../ui/text';
import { createStyleHook, radii, spacing } from '../../../ui/theme';

export interface PhotoKey {
  contributionId: string;
  photoId: string;
}

/** Returns `undefined` while loading and `null` after a failure. A reconnect tries again. */
function usePhotoUri({ contributionId, photoId }: PhotoKey, size: PhotoSize): string | null | undefined {
  const loadPhotoUri = useAppStore(createPhotoStore, (state) => state.loadPhotoUri);
  const isOnline = useAppStore(createNetworkStore, (state) => state.isOnline);
  const [uri, setUri] = useState<string | null>();
  const isLoaded = Boolean(uri);
  useEffect(() => {
    if (isLoaded) return;
    void loadPhotoUri(contributionId, photoId, size).then((loadedUri) =>
      setUri((current) => current ?? loadedUri),
    );
  }, [loadPhotoUri, contributionId, photoId, size, isOnline, isLoaded]);
  return uri;
}

/** Fills its parent and centres `children`. */
export function PhotoFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().frame}>{children}</View>;
}

/** Loads once, so give it `photoId` as its key. */
export function Photo({ size, ...photoKey }: PhotoKey & { size: PhotoSize }): ReactElement {
  const t = useMessages(contributionMessages);
  const styles = useStyles();
  const uri = usePhotoUri(photoKey, size);
  return (
    <PhotoFrame>
      {uri === undefined && <Spinner />}
      {uri === null && <Icon glyph={ImageOff} color="textMuted" />}
      {uri === null && size === 'full' && <Text style={styles.message}>{t.photoUnavailable}</Text>}
      {typeof uri === 'string' && (
        <Image
          aria-label={t.photo}
          source={{ uri }}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      )}
    </PhotoFrame>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.surfaceMuted,
  },
  message: { padding: spacing.lg, textAlign: 'center' },
}));
