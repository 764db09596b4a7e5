import { Alert } from 'react-native';
import { changePhone } from './launchApp';

const showAlert = jest.spyOn(Alert, 'alert').mockImplementation(() => undefined);

export function pressDialogButton(label: string) {
  const [, , buttons] = showAlert.mock.lastCall;
  return changePhone(() => buttons.find(({ text }) => text === label).onPress?.());
}
