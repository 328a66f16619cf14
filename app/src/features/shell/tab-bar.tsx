import type { BottomTabBarProps } from 'expo-router/js-tabs';
import BookOpen from 'lucide-react-native/icons/book-open';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import MapIcon from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, View, type ViewProps } from 'react-native';
import { commonMessages } from '../../i18n/common';
import { useMessages } from '../../i18n/language-context';
import { useAppStore } from '../../state/app-context';
import { createLayoutStore } from '../../state/layout-store';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { createStyleHook, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsKeyboardVisible } from '../../ui/use-bottom-inset';

const TABS = [
  { routeName: 'index', labelKey: 'map', icon: MapIcon },
  { routeName: 'help', labelKey: 'help', icon: LifeBuoy },
  { routeName: 'guardian', labelKey: 'guardian', icon: MessageCircle },
  { routeName: 'guides', labelKey: 'guides', icon: BookOpen },
  { routeName: 'profile', labelKey: 'profile', icon: CircleUserRound },
] as const;

// iOS has no trait for `tab` or `tablist`. VoiceOver announces the buttons inside a `tabbar` as tabs.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface TabButtonProps extends Pick<BottomTabBarProps, 'navigation'> {
  tab: (typeof TABS)[number];
  isSelected: boolean;
}

const TabButton = memo(function TabButton({ tab, isSelected, navigation }: TabButtonProps): ReactElement {
  const label = useMessages(commonMessages).tabs[tab.labelKey];
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role={TAB_ROLE}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      aria-selected={isSelected}
      onPress={() => navigation.navigate(tab.routeName)}
      style={[styles.tab, isSelected && styles.selectedTab]}
    >
      <Icon glyph={tab.icon} size={24} color={color} />
      <Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touchable>
  );
});

interface TabBarProps extends BottomTabBarProps {
  /** Status banners, shown above the tabs on every tab. */
  children?: ReactNode;
}

export function TabBar({ state, navigation, insets, children }: TabBarProps): ReactElement {
  const styles = useStyles();
  const isKeyboardVisible = useIsKeyboardVisible();
  const setTabBarHeight = useAppStore(createLayoutStore, (layout) => layout.setTabBarHeight);

  return (
    <View onLayout={(event) => setTabBarHeight(event.nativeEvent.layout.height)}>
      {children}
      {!isKeyboardVisible && (
        <View {...TAB_LIST_PROPS} collapsable={false} style={[styles.bar, { paddingBottom: insets.bottom }]}>
          {TABS.map((tab) => (
            <TabButton
              key={tab.routeName}
              tab={tab}
              isSelected={state.routes[state.index]?.name === tab.routeName}
              navigation={navigation}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.rule,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingBottom: spacing.sm,
    borderTopWidth: 2,
    borderTopColor: 'transparent',
  },
  selectedTab: { borderTopColor: colors.primary, backgroundColor: colors.primarySoft },
}));
