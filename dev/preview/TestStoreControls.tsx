import type { ReactElement } from 'react';
import type { Clock } from '../../core/time/clock';
import { listAccountCommands, TEST_STORE_SETTINGS } from '../fakes/testStoreCommands';
import { getPreviewDevice, PREVIEW_DEVICE_STORAGE_KEY, updatePreviewDevice } from './previewDevice';
import { testStore } from './standIns/testStore';

/** Erases the app's data. The simulated phone and its store account remain. */
function reinstallApp(): void {
  const device = getPreviewDevice();
  localStorage.clear();
  localStorage.setItem(PREVIEW_DEVICE_STORAGE_KEY, JSON.stringify(device));
  window.location.assign('/');
}

export function TestStoreControls({ clock }: { clock: Clock }): ReactElement {
  return (
    <>
      <strong>Test store</strong>
      {TEST_STORE_SETTINGS.map(({ key, label, values }) => (
        <label key={key}>
          {label}{' '}
          <select
            defaultValue={getPreviewDevice()[key]}
            onChange={({ target }) => updatePreviewDevice({ [key]: target.value })}
          >
            {values.map((value) => (
              <option key={value}>{value}</option>
            ))}
          </select>
        </label>
      ))}
      {listAccountCommands(testStore, clock).map(({ label, runCommand }) => (
        <button key={label} onClick={runCommand}>
          {label}
        </button>
      ))}
      <button onClick={reinstallApp}>Reinstall app</button>
    </>
  );
}
