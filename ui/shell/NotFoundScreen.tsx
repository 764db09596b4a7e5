import { router } from 'expo-router';
import { IslandIcon } from 'phosphor-react-native/src/icons/Island';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { MessageScreen } from './MessageScreen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon={IslandIcon}
      title="Page not found"
      message="That link doesn't lead anywhere in Raintree."
    >
      <Button label="Open the map" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
