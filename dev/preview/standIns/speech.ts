import type { SpeechService } from '../../../platform/device';
import { showSystemBanner } from './systemBanner';

const DURATION_PER_CHARACTER_MS = 150;

/** Shows the utterance as a caption, because a headless browser has no voice. */
export function createSpeechService(): SpeechService {
  let endUtterance: (() => void) | undefined;
  return {
    async speakText(text) {
      const hideBanner = showSystemBanner('Speaking', text);
      await new Promise<void>((resolve) => {
        endUtterance = resolve;
        setTimeout(resolve, text.length * DURATION_PER_CHARACTER_MS);
      });
      hideBanner();
    },
    stopSpeaking: () => endUtterance?.(),
  };
}
