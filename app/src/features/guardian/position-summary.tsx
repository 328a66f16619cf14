import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { mapMessages } from '../../i18n/map';
import { useAppContext } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { describeFixIfLoaded } from '../../state/position-description';
import { useFreshFix } from '../../state/use-recent-fix';
import { Text } from '../../ui/text';

/** What she can read to the operator. Nothing is shown for an old fix. */
export function PositionSummary(): ReactElement | null {
  const { youAreHere } = useMessages(mapMessages);
  const lang = useLang();
  const atlas = useAtlas();
  const fix = useFreshFix();
  const context = useAppContext();
  const description = atlas && fix && describeFixIfLoaded(context, fix);
  if (!description) return null;
  return (
    <View testID="position-summary" accessible>
      <Text variant="detail">{youAreHere}</Text>
      <Text variant="bodyStrong">{description[lang]}</Text>
    </View>
  );
}
