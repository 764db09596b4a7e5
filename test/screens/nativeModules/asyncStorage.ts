import { phone } from '../support/phone';

export default {
  getItem: (key) => phone.services.storage.getItem(key),
  setItem: (key, value) => phone.services.storage.setItem(key, value),
};
