import type { ErrorBoundaryProps } from 'expo-router';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { MessageScreen } from './MessageScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon={WarningCircleIcon}
      title="Something went wrong"
      message="Your saved places and alerts are safe."
    >
      <Button label="Retry" onPress={retry} />
    </MessageScreen>
  );
}
