import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import type { Clock } from '../../core/time/clock';
import { getPreviewDevice, updatePreviewDevice } from './previewDevice';
import { TestStoreControls } from './TestStoreControls';

const TOGGLES = [
  { key: 'isAirplaneModeOn', label: 'Airplane mode' },
  { key: 'isLocationBlocked', label: 'Block location' },
  { key: 'areNotificationsBlocked', label: 'Block notifications' },
  { key: 'isStorageFull', label: 'Storage full' },
] as const;

function DevicePanel({ clock }: { clock: Clock }): ReactElement {
  return (
    <aside className="device-panel">
      <strong>Simulated phone</strong>
      {TOGGLES.map(({ key, label }) => (
        <label key={key}>
          <input
            type="checkbox"
            defaultChecked={getPreviewDevice()[key]}
            onChange={({ target }) => updatePreviewDevice({ [key]: target.checked })}
          />{' '}
          {label}
        </label>
      ))}
      <TestStoreControls clock={clock} />
    </aside>
  );
}

/** The body is the phone's screen, so the panel is mounted beside it. */
export function mountDevicePanel(clock: Clock): void {
  createRoot(document.documentElement.appendChild(document.createElement('div'))).render(
    <DevicePanel clock={clock} />,
  );
}
