import { PLACE_CATEGORIES, type PlaceCategory } from '@travel-safety/domain/content/place-category';
import { CATEGORY_NAMES } from '@travel-safety/domain/map/places';
import { memo, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useLang } from '../../i18n/language-context';
import { PinIcon } from '../../map/pin-icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface CategoryChipsProps {
  selectedCategories: PlaceCategory[];
  onChange(categories: PlaceCategory[]): void;
}

/** Each chip carries its pin, so the row is also the key to the map's symbols. */
export const CategoryChips = memo(function CategoryChips({
  selectedCategories,
  onChange,
}: CategoryChipsProps): ReactElement {
  const lang = useLang();
  const styles = useStyles();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.row}>
      {PLACE_CATEGORIES.map((category) => {
        const isSelected = selectedCategories.includes(category);
        const otherCategories = selectedCategories.filter((other) => other !== category);
        return (
          <Touchable
            key={category}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onChange(isSelected ? otherCategories : [...otherCategories, category])}
            style={styles.target}
          >
            <View style={[styles.chip, isSelected && styles.selected]}>
              <PinIcon symbol={category} size={24} />
              <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
                {CATEGORY_NAMES[category][lang]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollView>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  row: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
  target: { justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: 36,
    paddingLeft: spacing.xs + 2,
    paddingRight: spacing.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
