import { Tabs } from 'expo-router/js-tabs';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { TabBar } from '../../features/shell';

const TABS = [
  { name: 'index', title: 'Cases', Glyph: FolderOpen },
  { name: 'practice', title: 'Practice', Glyph: GraduationCap },
  { name: 'settings', title: 'Settings', Glyph: Settings },
];

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, Glyph }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title, tabBarIcon: ({ color, size }) => <Glyph color={color} size={size} /> }}
        />
      ))}
    </Tabs>
  );
}
