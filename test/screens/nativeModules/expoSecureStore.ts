import { phone } from '../support/phone';

export const getItemAsync = (key) => phone.services.secureStorage.getItem(key);
export const setItemAsync = (key, value) => phone.services.secureStorage.setItem(key, value);
