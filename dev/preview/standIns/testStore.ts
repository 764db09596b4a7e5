import type { TestStoreRepository } from '../../fakes/testStoreState';
import { getPreviewDevice, updatePreviewDevice } from '../previewDevice';

export const testStore: TestStoreRepository = {
  readState: async () => getPreviewDevice(),
  updateState: async (changes) => updatePreviewDevice(changes),
};
