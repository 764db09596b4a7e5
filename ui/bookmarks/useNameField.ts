import { useState } from 'react';
import { bookmarkNameSchema } from '../../core/bookmarks/bookmark';
import { useServices } from '../../platform/ServicesContext';

export interface NameFieldState {
  text: string;
  setText: (text: string) => void;
  errorMessage: string | undefined;
  /** Returns the trimmed name. For an invalid one it returns undefined and shows the error. */
  submitName: () => string | undefined;
}

export function useNameField(initialName: string): NameFieldState {
  const { haptics } = useServices();
  const [text, setText] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const result = bookmarkNameSchema.safeParse(text);
  // An empty field is not an error until the user tries to save it.
  const isErrorVisible = wasSubmitted || text.trim() !== '';

  function submitName(): string | undefined {
    setWasSubmitted(true);
    if (!result.success) {
      haptics.playEffect('warning');
    }
    return result.data;
  }

  return {
    text,
    setText,
    errorMessage: isErrorVisible ? result.error?.issues[0]?.message : undefined,
    submitName,
  };
}
