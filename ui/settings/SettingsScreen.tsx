import { router } from 'expo-router';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { AdRemovalCard } from '../ads/AdRemovalCard';
import { SyncNotices } from '../alerts/SyncNotices';
import { Card } from '../components/Card';
import { LinkRow } from '../components/ListRow';
import { Screen, ScreenScrollView } from '../components/Screen';
import { AlertsSection } from './AlertsSection';
import { MapSection } from './MapSection';
import { SettingIcon } from './SettingIcon';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <SyncNotices />
      <ScreenScrollView>
        <AlertsSection />
        <MapSection />
        <AdRemovalCard />
        <Card>
          <LinkRow
            icon={<SettingIcon glyph={InfoIcon} />}
            title="About Raintree"
            subtitle="Version, privacy and credits"
            onPress={() => router.navigate('/about')}
          />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
