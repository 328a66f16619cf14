import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonMessages } from '../i18n/common';
import { useMessages } from '../i18n/language-context';
import { type ColorRole, useTheme } from './theme';

export function Spinner({ color = 'primary' }: { color?: ColorRole }): ReactElement {
  const t = useMessages(commonMessages);
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={t.loading} color={colors[color]} />;
}
