/** Text-to-speech restricted to Japanese voices that work offline. */
export interface Speaker {
  hasJapaneseVoice(): Promise<boolean>;
  /**
   * Speaks one utterance at `rate` (0.5–1.5), replacing the current one. Resolves when it ends or
   * is stopped. Rejects with `noVoice` if no Japanese voice is installed.
   */
  speak(text: string, rate: number): Promise<void>;
  stop(): void;
}
