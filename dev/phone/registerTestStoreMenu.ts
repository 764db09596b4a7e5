import { registerDevMenuItems } from 'expo-dev-client';
import type { Clock } from '../../core/time/clock';
import { listAccountCommands, TEST_STORE_SETTINGS } from '../fakes/testStoreCommands';
import type { TestStoreRepository } from '../fakes/testStoreState';

/** Adds the test store's controls to the development menu, which opens when the phone is shaken. */
export function registerTestStoreMenu(repository: TestStoreRepository, clock: Clock): Promise<void> {
  const settingItems = TEST_STORE_SETTINGS.flatMap(({ key, label, values }) =>
    values.map((value) => ({
      name: `${label}: ${value}`,
      callback: () => repository.updateState({ [key]: value }),
    })),
  );
  const accountItems = listAccountCommands(repository, clock).map(({ label, runCommand }) => ({
    name: `Store account: ${label}`,
    callback: runCommand,
  }));
  return registerDevMenuItems(
    [...settingItems, ...accountItems].map((item) => ({ ...item, shouldCollapse: true })),
  );
}
