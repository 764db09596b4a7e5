import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useServices } from '../../platform/ServicesContext';

/** Closes the picker once `isSaved`. Until then, leaving it with a typed name asks first. */
export function usePickerExit({ isSaved, hasTypedName }: { isSaved: boolean; hasTypedName: boolean }): void {
  const navigation = useNavigation();
  const { showConfirmation } = useServices();

  usePreventRemove(hasTypedName && !isSaved, ({ data }) =>
    showConfirmation({
      title: 'Discard this place?',
      message: "It hasn't been saved yet.",
      confirmLabel: 'Discard',
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );

  useEffect(() => {
    if (isSaved) {
      router.back();
    }
  }, [isSaved]);
}
