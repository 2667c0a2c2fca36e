import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '../components/CountBadge';
import { Icon } from '../components/Icon';
import { Logo } from '../components/Logo';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { corner, space } from '../constants/theme';
import { useIsWide } from '../hooks/useIsWide';
import { useUnreadTotal } from '../hooks/useUnreadTotal';
import { useFormatter, usePalette } from '../providers/contexts';
import type { TabRootName } from './screenParams';
import { TABS } from './tabs';

interface TabBarProps extends BottomTabBarProps {
  roots: TabRootName[];
}

/** A bottom bar on a phone and a side rail on a wide screen. */
export function TabBar({ roots, state, navigation, insets }: TabBarProps) {
  const { t } = useFormatter();
  const palette = usePalette();
  const isWide = useIsWide();
  const unreadTotal = useUnreadTotal();

  function selectTab(index: number): void {
    // The tab's stack listens for this event, and pops to its root when already selected.
    navigation.emit({
      type: 'tabPress',
      target: state.routes[index]?.key,
      canPreventDefault: true,
    });
    if (index !== state.index) {
      navigation.navigate(`${roots[index]}Tab`);
    }
  }

  const surface = { backgroundColor: palette.card, borderColor: palette.line };
  const layout = isWide
    ? [styles.rail, { paddingTop: insets.top + space.sm }]
    : [styles.bar, { paddingBottom: insets.bottom }];
  return (
    <View style={[layout, surface]}>
      {isWide && <Logo size={48} />}
      <View role="tablist" style={isWide ? styles.railTabs : styles.barTabs}>
        {roots.map((root, index) => {
          const isSelected = index === state.index;
          const tone = isSelected ? 'brand' : 'quiet';
          return (
            <Touchable
              key={root}
              role="tab"
              aria-label={t(TABS[root].labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(index)}
              style={[styles.tab, !isWide && styles.barTab]}
            >
              <View
                style={[styles.indicator, isSelected && { backgroundColor: palette.brandTint }]}
              >
                <Icon name={TABS[root].icon} tone={tone} />
                <View style={styles.badge}>
                  <CountBadge count={root === 'Inbox' ? unreadTotal : 0} />
                </View>
              </View>
              <Text variant="label" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
                {t(TABS[root].labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1 },
  rail: { width: 96, alignItems: 'center', gap: space.md, borderRightWidth: 1 },
  railTabs: { alignSelf: 'stretch', gap: space.sm },
  tab: { alignItems: 'center', paddingVertical: 6 },
  indicator: { paddingHorizontal: space.md, paddingVertical: 3, borderRadius: corner.pill },
  badge: { position: 'absolute', top: -3, left: 32 },
});
