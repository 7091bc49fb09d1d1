import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';
import type { Appearance } from '../store/types';

export type PhonePlatform = 'ios' | 'android';

export interface System {
  readonly platform: PhonePlatform;
  hideSplashScreen(): void;
  /** Applies the Appearance setting to system UI: the keyboard, pickers and the navigation bar. */
  setAppearance(appearance: Appearance): void;
  /** Opens this app's page in the system settings. */
  openAppSettings(): Promise<void>;
  /** Writes `settings` to the app group that the Safari extension reads. No effect on Android. */
  shareFuriganaSettings(settings: FuriganaSettings): void;
}
