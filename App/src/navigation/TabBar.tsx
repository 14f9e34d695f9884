import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import ListIcon from 'lucide-react-native/icons/list';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Strong } from '@/components/Text';
import type { TabRoutes } from './routes';

const TABS: [keyof TabRoutes, LucideIcon][] = [
  ['Home', House],
  ['Trends', ChartLine],
  ['History', ListIcon],
];

export function TabBar({ state, navigation }: BottomTabBarProps): ReactNode {
  function open(name: string, target?: string): void {
    // A list listens for this, to return to its top when its tab is tapped again.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
  }
  return (
    <View className="rounded-t-3xl bg-surface px-safe pb-safe shadow-surface">
      <View role="tablist" className="w-full max-w-[560px] flex-row self-center px-2">
        {TABS.map(([name, icon], index) => {
          const selected = state.index === index;
          const tone = selected ? 'default' : 'muted';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              className="flex-1 items-center gap-1 pt-3 pb-2.5 active:opacity-60"
              onPress={() => open(name, state.routes[index]?.key)}
            >
              <Icon icon={icon} tone={tone} size={26} strokeWidth={selected ? 2.6 : 1.8} />
              <Strong
                tone={tone}
                maxFontSizeMultiplier={1.5}
                className="text-xs web:text-[min(0.75rem,18px)]"
              >
                {name}
              </Strong>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
