import { speak, stop } from 'expo-speech';
import type { SpeechService } from '../device';

export const speech: SpeechService = {
  speakText: (text) =>
    new Promise((resolve, reject) => {
      // The sentence is English whatever the phone's language. The system's audio session ducks other audio.
      speak(text, {
        language: 'en',
        useApplicationAudioSession: false,
        onDone: () => resolve(),
        onStopped: () => resolve(),
        onError: reject,
      });
    }),
  stopSpeaking: () => void stop(),
};
