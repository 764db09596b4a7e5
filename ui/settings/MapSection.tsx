import { RulerIcon } from 'phosphor-react-native/src/icons/Ruler';
import { SpeakerHighIcon } from 'phosphor-react-native/src/icons/SpeakerHigh';
import { TextAaIcon } from 'phosphor-react-native/src/icons/TextAa';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListRow } from '../components/ListRow';
import { Section } from '../components/Section';
import { SwitchRow } from '../components/SwitchRow';
import { DefaultLayerRow } from './DefaultLayerRow';
import { SettingIcon } from './SettingIcon';
import { useSettings } from './useSettings';

export function MapSection(): ReactElement {
  const [settings, changeSettings] = useSettings();
  return (
    <Section title="Map">
      <DefaultLayerRow
        selectedLayer={settings.defaultLayer}
        onChange={(defaultLayer) => changeSettings({ defaultLayer })}
      />
      <SwitchRow
        icon={<SettingIcon glyph={TextAaIcon} />}
        title="Marquee"
        subtitle="Weather line above the map"
        isOn={settings.marquee}
        onChange={(marquee) => changeSettings({ marquee })}
      />
      <SwitchRow
        icon={<SettingIcon glyph={SpeakerHighIcon} />}
        title="Text-to-speech"
        subtitle="Reads the weather aloud"
        isOn={settings.tts}
        onChange={(tts) => changeSettings({ tts })}
      />
      <View accessible>
        <ListRow icon={<SettingIcon glyph={RulerIcon} />} title="Units" value="°C, km/h" />
      </View>
    </Section>
  );
}
