import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { Button } from '../components/Button';
import { MessageScreen } from './MessageScreen';

interface UnreadableDataScreenProps {
  isRetrying: boolean;
  onRetry: () => void;
  onReset: () => void;
}

export function UnreadableDataScreen({
  isRetrying,
  onRetry,
  onReset,
}: UnreadableDataScreenProps): ReactElement {
  const { showConfirmation } = useServices();

  function confirmReset(): void {
    showConfirmation({
      title: 'Start afresh?',
      message: "This erases your saved places and settings, and turns their alerts off. It can't be undone.",
      confirmLabel: 'Erase',
      onConfirm: onReset,
    });
  }

  return (
    <MessageScreen
      icon={BookmarkSimpleIcon}
      title="Couldn't open your saved places"
      message="Nothing has been changed or deleted. Try again, or restart your phone."
    >
      <Button label="Retry" isBusy={isRetrying} onPress={onRetry} />
      {!isRetrying && <Button label="Start afresh" variant="plain" onPress={confirmReset} />}
    </MessageScreen>
  );
}
