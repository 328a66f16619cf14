import { pack } from '@travel-safety/content/pack';
import { createCountrySearch } from '@travel-safety/domain/help/country-search';
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { FlatList, View } from 'react-native';
import { embassyMessages } from '../../i18n/embassy';
import { useLang, useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createSettingsStore } from '../../state/settings-store';
import { EmptyState } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen, scrollContentStyles } from '../../ui/screen';
import { TextField } from '../../ui/text-field';
import { createStyleHook } from '../../ui/theme';
import { useStableCallback } from '../../ui/use-stable-callback';

const MAX_QUERY_LENGTH = 60;

interface CountryRowProps {
  code: string;
  name: string;
  isSelected: boolean;
  onChoose(code: string): void;
}

/** Memoised, because the list renders all its rows again for each batch that it adds. */
const CountryRow = memo(function CountryRow({
  code,
  name,
  isSelected,
  onChoose,
}: CountryRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <ListRow
        role="radio"
        aria-checked={isSelected}
        title={name}
        trailing={isSelected && <Icon glyph={Check} color="primary" />}
        onPress={() => onChoose(code)}
      />
    </View>
  );
});

export function NationalityScreen({ onChosen }: { onChosen?(): void }): ReactElement {
  const t = useMessages(embassyMessages);
  const lang = useLang();
  const { nationality, setSetting } = useAppStore(createSettingsStore, (settings) => settings);
  const [query, setQuery] = useState('');
  const searchCountries = useMemo(() => createCountrySearch(pack.countries, lang), [lang]);

  const chooseCountry = useStableCallback((code: string) => {
    setSetting('nationality', code);
    onChosen?.();
  });

  return (
    <Screen title={t.choose} isScrollable={false}>
      <View style={scrollContentStyles.content}>
        <TextField
          label={t.search}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          inputMode="search"
          clearButtonMode="while-editing"
        />
      </View>
      <FlatList
        // A new query starts at the top and renders only the first rows.
        key={query}
        data={searchCountries(query)}
        keyExtractor={({ code }) => code}
        initialNumToRender={14}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={scrollContentStyles.sosClearance}
        ListEmptyComponent={
          <View style={scrollContentStyles.content}>
            <EmptyState icon={SearchX} title={t.noMatchTitle} body={t.noMatchBody} />
          </View>
        }
        renderItem={({ item: { code, name } }) => (
          <CountryRow
            code={code}
            name={name[lang]}
            isSelected={code === nationality}
            onChoose={chooseCountry}
          />
        )}
      />
    </Screen>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  row: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.surface },
}));
