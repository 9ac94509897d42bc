import { router } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import type { Notation } from '../../domain';
import { useServices } from '../../services';
import {
  Banner,
  LargeTitleHeader,
  ListGroup,
  ListRow,
  LOW_STORAGE_ADVICE,
  Screen,
  SectionHeader,
} from '../../ui';
import { DataActions } from './DataActions';
import { NotationPicker } from './NotationPicker';
import { useSettings } from './SettingsProvider';

export function SettingsScreen(): ReactElement {
  const { haptics } = useServices();
  const { settings, hasSaveFailed, saveSettings } = useSettings();

  function handleNotationChange(notation: Notation): void {
    haptics.playFeedback('tap');
    void saveSettings({ notation });
  }

  const saveFailureBanner = hasSaveFailed && (
    <Banner
      message={`Your settings could not be saved. ${LOW_STORAGE_ADVICE}`}
      action={{ label: 'Retry', onPress: () => saveSettings() }}
    />
  );

  return (
    <Screen
      scrollable
      hasTabBar
      header={<LargeTitleHeader title="Settings" />}
      footer={saveFailureBanner}
    >
      <SectionHeader title="Tooth notation" />
      <NotationPicker value={settings.notation} onChange={handleNotationChange} />
      <SectionHeader title="Your data" />
      <DataActions />
      <ListGroup>
        <ListRow
          icon={Info}
          title="About and disclaimer"
          showChevron
          onPress={() => router.navigate('/about')}
        />
      </ListGroup>
    </Screen>
  );
}
