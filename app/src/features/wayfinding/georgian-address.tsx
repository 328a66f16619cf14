import { formatCoordinates } from '@travel-safety/domain/geo/coordinates';
import { type Lang, mapLanguages } from '@travel-safety/domain/language';
import { formatDistance } from '@travel-safety/domain/text/format';
import type { Viewpoint } from '@travel-safety/domain/wayfinding/bearing';
import {
  describePosition,
  type MeasuredPosition,
  type PositionDescription,
} from '@travel-safety/domain/wayfinding/describe-position';
import { formatDescription, getDescriptionLines } from '@travel-safety/domain/wayfinding/description-text';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLang, useMessages } from '../../i18n/language-context';
import { whereAmIMessages } from '../../i18n/where-am-i';
import { useAppContext } from '../../state/app-context';
import { useAtlas } from '../../state/atlas-loader';
import { IconButton } from '../../ui/icon-button';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { Spinner } from '../../ui/spinner';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { ReadingAids } from './reading-aids';
import { StreetSign } from './street-sign';

interface GeorgianAddressProps {
  position: MeasuredPosition;
  viewpoint: Viewpoint;
  /** What she says before the address. */
  getIntroduction(lang: Lang): string;
  /** Her own text, such as a house number. */
  label?: string;
  /** Shown directly below the sign. */
  children?: ReactNode;
}

function DescribedAddress({
  description,
  position,
  viewpoint,
  getIntroduction,
  label,
  children,
}: GeorgianAddressProps & { description: PositionDescription }): ReactElement {
  const t = useMessages(whereAmIMessages);
  const lines = mapLanguages((lang) => {
    const { address, landmarks } = getDescriptionLines(description, lang, viewpoint);
    // Far from any street or zone, the nearest landmark is the address.
    const [headline = '', ...sublines] = address.length > 0 ? address : landmarks.slice(0, 1);
    return {
      main: label ? [headline, label, ...sublines] : [headline, ...sublines],
      footnotes: landmarks.filter((landmark) => landmark !== headline),
    };
  });
  return (
    <>
      <StreetSign
        overline={`${getIntroduction('ka')}:`}
        lines={lines.ka.main}
        footnotes={[...lines.ka.footnotes, formatCoordinates(position)]}
      />
      {children}
      <ReadingAids
        text={mapLanguages((lang) => `${getIntroduction(lang)}: ${lines[lang].main.join(', ')}`)}
        footnotes={mapLanguages((lang) => lines[lang].footnotes)}
      />
      {description.kind === 'mapped' && !description.street && <Notice tone="info" body={t.noStreet} />}
    </>
  );
}

/** A position in large Georgian, with its translation, pronunciation and coordinates. */
export function GeorgianAddress(props: GeorgianAddressProps): ReactElement {
  const { position } = props;
  const t = useMessages(whereAmIMessages);
  const lang = useLang();
  const { system } = useAppContext();
  const atlas = useAtlas();
  const description = useMemo(() => atlas && describePosition(atlas, position), [atlas, position]);
  const coordinates = formatCoordinates(position);

  async function copyAddress(): Promise<void> {
    await system.copyText(
      description ? `${formatDescription(description, lang)}\n${coordinates}` : coordinates,
    );
    showToast(t.copied, 'success');
  }

  return (
    <>
      {description ? <DescribedAddress {...props} description={description} /> : <Spinner />}
      <Section title={t.coordinates}>
        <View style={styles.row}>
          <View style={styles.texts}>
            <Text variant="title" selectable>
              {coordinates}
            </Text>
            {typeof position.accuracyM === 'number' && (
              <Text variant="detail" color="textMuted">
                {t.accuracy(formatDistance(position.accuracyM, lang))}
              </Text>
            )}
          </View>
          <IconButton icon={Copy} label={t.copy} color="primary" onPress={copyAddress} />
        </View>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
