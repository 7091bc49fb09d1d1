import { browser } from 'wxt/browser';
import { DEFAULT_FURIGANA_SETTINGS, type FuriganaSettings } from '../../engine/furigana/gradeFilter';

export function loadFuriganaSettings(): Promise<FuriganaSettings> {
  return browser.storage.local.get<FuriganaSettings>(DEFAULT_FURIGANA_SETTINGS);
}

export function saveFuriganaSettings(settings: Partial<FuriganaSettings>): Promise<void> {
  return browser.storage.local.set(settings);
}

/** Returns the host name of `url` without a leading `www.`. */
export function getSite(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}

/** One key per site, so that concurrent writes for different sites cannot overwrite each other. */
function getDisabledSiteKey(site: string): string {
  return `disabledSite:${site}`;
}

export async function loadSiteEnabled(site: string): Promise<boolean> {
  const key = getDisabledSiteKey(site);
  return !(key in (await browser.storage.local.get(key)));
}

export function saveSiteEnabled(site: string, isEnabled: boolean): Promise<void> {
  const key = getDisabledSiteKey(site);
  return isEnabled ? browser.storage.local.remove(key) : browser.storage.local.set({ [key]: true });
}
