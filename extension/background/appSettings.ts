import { browser } from 'wxt/browser';
import { DEFAULT_FURIGANA_SETTINGS, type FuriganaSettings } from '../../engine/furigana/gradeFilter';
import { loadFuriganaSettings, saveFuriganaSettings } from '../common/settings';

const APPLICATION_ID = 'app.soegana';

/**
 * Safari only: copies the app's settings from the app group into extension storage, which notifies
 * open pages. The stored values stay in force when the native handler is unavailable.
 */
export async function importAppSettings(): Promise<void> {
  const appSettings: Partial<FuriganaSettings> | undefined = await browser.runtime
    .sendNativeMessage(APPLICATION_ID, { type: 'getFuriganaSettings' })
    .catch(() => undefined);
  if (!appSettings) {
    return;
  }
  const { furiganaOn, furiganaMinGrade } = { ...DEFAULT_FURIGANA_SETTINGS, ...appSettings };
  const stored = await loadFuriganaSettings();
  // Pages request the settings after every storage event, so an unconditional write would loop.
  if (furiganaOn !== stored.furiganaOn || furiganaMinGrade !== stored.furiganaMinGrade) {
    await saveFuriganaSettings({ furiganaOn, furiganaMinGrade });
  }
}
