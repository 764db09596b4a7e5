import type { Unsubscribe } from './unsubscribe';

export interface NetworkMonitor {
  isConnected(): Promise<boolean>;
  addListener(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
  isInForeground(): boolean;
  addListener(listener: (isInForeground: boolean) => void): Unsubscribe;
}

/** A cryptographically secure source. */
export interface RandomGenerator {
  createUuid(): string;
  createHexString(byteCount: number): string;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'warning';

export interface HapticsService {
  playEffect(effect: HapticEffect): void;
}

export interface SpeechService {
  /** Resolves when the utterance ends or is stopped, and rejects when the speech engine fails. */
  speakText(text: string): Promise<void>;
  stopSpeaking(): void;
}
