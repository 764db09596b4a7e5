import { Alert } from 'react-native';
import type { Confirmation } from '../views';

export function showConfirmation({ title, message, confirmLabel, onConfirm }: Confirmation): void {
  Alert.alert(title, message, [
    { text: 'Cancel', style: 'cancel' },
    { text: confirmLabel, style: 'destructive', onPress: onConfirm },
  ]);
}
