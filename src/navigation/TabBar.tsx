import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import ListTree from 'lucide-react-native/icons/list-tree';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Icon, Tappable, Text, useLayout, useTheme } from '@/ui';

import type { WorkspaceRoutes } from './routes';

const icons = { Editor: SquareTerminal, Explorer: ListTree, History: Clock, Favorites: Star, Info };

/** A bar at the bottom of a phone, hidden under the keyboard; a rail at the left of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();
  const { hasRail, isShort } = useLayout();
  const keyboardOpen = useKeyboardState((keyboard) => keyboard.isVisible);
  if (keyboardOpen && !hasRail) return null;

  const rail = { width: isShort ? 72 : 84, borderRightWidth: 1 };
  const bar = { flexDirection: 'row' as const, borderTopWidth: 1 };
  return (
    <View
      role="tablist"
      aria-label="Workspace"
      className="border-border bg-bar"
      style={[hasRail ? rail : bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map(({ key, name }, index) => {
        const selected = index === state.index;
        const tone = selected ? 'accent' : 'dim';
        const inRail = {
          flexBasis: 64,
          flexShrink: 1,
          borderLeftWidth: 2,
          borderLeftColor: selected ? colors.accent : 'transparent',
        };
        return (
          <Tappable
            key={key}
            role="tab"
            aria-selected={selected}
            onPress={() => navigation.navigate(name)}
            className="items-center justify-center gap-1"
            style={hasRail ? inRail : { flex: 1, minHeight: 56 }}
          >
            <Icon
              icon={icons[name as keyof WorkspaceRoutes]}
              size={hasRail ? 22 : 20}
              tone={tone}
            />
            <Text
              size="label"
              weight="medium"
              tone={tone}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
            >
              {name}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}
