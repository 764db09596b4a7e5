import { phone } from '../support/phone';

export const getNetworkStateAsync = async () => ({ isConnected: phone.isConnected });
export const addNetworkStateListener = (listener) => ({
  remove: phone.addListener('network', (isConnected) => listener({ isConnected })),
});
