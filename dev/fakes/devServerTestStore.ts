import { type TestStoreRepository, type TestStoreState, testStoreStateSchema } from './testStoreState';

/** Keeps the test store on the dev server, because uninstalling erases all of an Android app's storage. */
export function createDevServerTestStore(apiUrl: string): TestStoreRepository {
  const url = `${apiUrl}/dev/store`;

  async function readState(): Promise<TestStoreState> {
    const response = await fetch(url);
    return testStoreStateSchema.parse(await response.json());
  }

  return {
    readState,
    async updateState(changes) {
      const body = JSON.stringify({ ...(await readState()), ...changes });
      await fetch(url, { method: 'PUT', headers: { 'Content-Type': 'application/json' }, body });
    },
  };
}
