import { router } from 'expo-router';
import { CloudRainIcon } from 'phosphor-react-native/src/icons/CloudRain';
import { FaceMaskIcon } from 'phosphor-react-native/src/icons/FaceMask';
import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import type { ReactElement } from 'react';
import { HOTSPOT_ALERT_THRESHOLD } from '../../core/alerts/hotspotAlert';
import { PSI_ALERT_THRESHOLD } from '../../core/alerts/psiAlert';
import type { QuietHours } from '../../core/alerts/quietHours';
import { getQuietHours } from '../../core/settings/settings';
import { selectBookmarks } from '../../state/bookmarks/bookmarksSlice';
import { useAppSelector } from '../../state/hooks';
import { LinkRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { SwitchRow } from '../components/SwitchRow';
import { QuietHoursEditor } from './QuietHoursEditor';
import { SettingIcon } from './SettingIcon';
import { useSettings } from './useSettings';

const INITIAL_QUIET_HOURS: QuietHours = { start: '22:00', end: '07:00' };

function formatRainAlertCount(bookmarkCount: number): string {
  if (bookmarkCount === 0) {
    return 'Off';
  }
  return bookmarkCount === 1 ? '1 place' : `${bookmarkCount} places`;
}

export function AlertsSection(): ReactElement {
  const [settings, changeSettings] = useSettings();
  const rainAlertCount = useAppSelector(selectBookmarks).filter(({ rainAlert }) => rainAlert).length;
  const quietHours = getQuietHours(settings);

  function saveQuietHours(nextQuietHours: QuietHours | null): void {
    changeSettings({ quietStart: nextQuietHours?.start ?? null, quietEnd: nextQuietHours?.end ?? null });
  }

  return (
    <Section title="Alerts">
      <LinkRow
        icon={<SettingIcon glyph={CloudRainIcon} />}
        title="Rain alerts"
        value={formatRainAlertCount(rainAlertCount)}
        onPress={() => router.navigate('/bookmarks')}
      />
      <SwitchRow
        icon={<SettingIcon glyph={FaceMaskIcon} />}
        title="PSI haze alert"
        subtitle={`When 24-hour PSI is above ${PSI_ALERT_THRESHOLD}`}
        isOn={settings.psiAlert}
        onChange={(psiAlert) => changeSettings({ psiAlert })}
      />
      <SwitchRow
        icon={<SettingIcon glyph={FireIcon} />}
        title="Hotspot alert"
        subtitle={`Over ${HOTSPOT_ALERT_THRESHOLD} hotspots in Sumatra`}
        isOn={settings.hotspotAlert}
        onChange={(hotspotAlert) => changeSettings({ hotspotAlert })}
      />
      <SwitchRow
        icon={<SettingIcon glyph={MoonIcon} />}
        title="Quiet hours"
        subtitle="Haze and hotspot alerts wait; rain alerts are skipped"
        isOn={quietHours !== null}
        onChange={(isOn) => saveQuietHours(isOn ? INITIAL_QUIET_HOURS : null)}
      />
      {quietHours && <QuietHoursEditor quietHours={quietHours} onChange={saveQuietHours} />}
    </Section>
  );
}
