import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';

export type PhonePlatform = 'ios' | 'android';

export interface System {
  readonly platform: PhonePlatform;
  hideSplashScreen(): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Writes `settings` to the app group that the Safari extension reads. No effect on Android. */
  shareFuriganaSettings(settings: FuriganaSettings): void;
}
