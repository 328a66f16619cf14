import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { ContourLines } from './contour-lines';
import { IconButton } from './icon-button';
import { FixedArea } from './large-text';
import { navigateBack } from './navigate-back';
import { Text } from './text';
import { createStyleHook, spacing } from './theme';

// Keeps the overline and the subtitle smaller than the title, which grows less than body text.
const SECONDARY_MAX_FONT_SCALE = 1.5;

interface HeaderProps {
  title: string;
  /** A control on the right, in the `onHeader` colour. */
  headerAction?: ReactNode;
}

export const NavigationHeader = memo(function NavigationHeader({
  title,
  headerAction,
}: HeaderProps): ReactElement {
  const t = useMessages(commonMessages);
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.navigation]}>
      <ContourLines />
      <IconButton icon={ArrowLeft} label={t.back} color="onHeader" onPress={navigateBack} />
      <FixedArea>
        <Text role="heading" variant="heading" color="onHeader" style={styles.texts}>
          {title}
        </Text>
        {headerAction}
      </FixedArea>
    </View>
  );
});

export interface LargeHeaderProps extends HeaderProps {
  overline?: string;
  subtitle?: string;
  /** Takes the free height, which moves the content down within reach of a thumb. */
  isExpanded?: boolean;
}

export function LargeHeader({
  title,
  overline,
  subtitle,
  headerAction,
  isExpanded,
}: LargeHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.header, styles.large, isExpanded && styles.expanded]}>
      <ContourLines />
      <View style={styles.texts}>
        {overline !== undefined && (
          <Text variant="label" color="onHeaderMuted" maxFontSizeMultiplier={SECONDARY_MAX_FONT_SCALE}>
            {overline}
          </Text>
        )}
        <Text role="heading" variant="display" color="onHeader">
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text color="onHeaderMuted" maxFontSizeMultiplier={SECONDARY_MAX_FONT_SCALE}>
            {subtitle}
          </Text>
        )}
      </View>
      {headerAction}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  header: { flexDirection: 'row', gap: spacing.xs, backgroundColor: colors.header },
  navigation: { alignItems: 'center', minHeight: 56, padding: spacing.xs },
  large: { alignItems: 'flex-end', padding: spacing.lg, paddingTop: spacing.xl },
  expanded: { flexGrow: 1, paddingBottom: spacing.xl },
  texts: { flex: 1, gap: spacing.xs },
}));
