import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { ContourLines } from './contour-lines';
import { Icon } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  /** Says what to do next. */
  body: string;
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, children }: EmptyStateProps): ReactElement {
  return (
    <Card>
      <ContourLines color="surfaceMuted" />
      <Icon glyph={icon} size={32} color="primary" />
      <View>
        <Text variant="heading">{title}</Text>
        <Text color="textMuted">{body}</Text>
      </View>
      {children}
    </Card>
  );
}
