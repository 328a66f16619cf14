import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { ContourLines } from '../../ui/contour-lines';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, radii, spacing } from '../../ui/theme';
import { useAnnouncement } from '../../ui/use-announcement';

interface HeroPanelProps {
  caption: string;
  isDanger?: boolean;
  children: ReactNode;
}

export function HeroPanel({ caption, isDanger, children }: HeroPanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.panel, isDanger && styles.danger]}>
      {!isDanger && <ContourLines />}
      {children}
      <Text color={isDanger ? 'onDanger' : 'onHeader'} style={styles.centred}>
        {caption}
      </Text>
    </View>
  );
}

interface StatusPanelProps extends Omit<HeroPanelProps, 'children'> {
  icon: LucideIcon;
  title: string;
}

export function StatusPanel({ icon, title, ...panelProps }: StatusPanelProps): ReactElement {
  const styles = useStyles();
  const color = panelProps.isDanger ? 'onDanger' : 'onHeader';
  useAnnouncement(title);
  return (
    <HeroPanel {...panelProps}>
      <Icon glyph={icon} size={48} color={color} />
      <Text role="heading" aria-level={2} variant="display" color={color} style={styles.centred}>
        {title}
      </Text>
    </HeroPanel>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: radii.lg,
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  danger: { backgroundColor: colors.danger },
  centred: { textAlign: 'center' },
}));
