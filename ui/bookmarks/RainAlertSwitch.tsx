import { BellRingingIcon } from 'phosphor-react-native/src/icons/BellRinging';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';
import { Icon } from '../components/Icon';
import { SwitchRow } from '../components/SwitchRow';

interface RainAlertSwitchProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  bookmarkName?: string;
}

export function RainAlertSwitch({ isOn, onChange, bookmarkName }: RainAlertSwitchProps): ReactElement {
  return (
    <SwitchRow
      title="Rain alert"
      accessibilityLabel={bookmarkName && `Rain alert for ${bookmarkName}`}
      icon={
        isOn ? (
          <Icon glyph={BellRingingIcon} color="textAccent" />
        ) : (
          <Icon glyph={BellSlashIcon} color="textSecondary" />
        )
      }
      isOn={isOn}
      onChange={onChange}
    />
  );
}
