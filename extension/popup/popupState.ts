import { browser } from 'wxt/browser';
import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';
import { sendToBackground, type FrameRequest, type FrameStatus, type TabSettings } from '../common/messages';
import { loadFuriganaSettings, loadSiteEnabled } from '../common/settings';
import { loadPreviewRuby } from './preview';

export interface PopupState extends TabSettings {
  /** Undefined when the content script is not running in the active tab. */
  site: string | undefined;
  /** Undefined when no frame of the active tab is Japanese. */
  frameStatus: FrameStatus | undefined;
  hasSaveFailed: boolean;
}

/** Resolves to undefined when no frame responds. */
async function sendToActiveTab<Response>(
  request: FrameRequest,
  options: { frameId?: number } = {},
): Promise<Response | undefined> {
  const [tab] = await browser.tabs.query({ active: true, currentWindow: true });
  return tab?.id === undefined
    ? undefined
    : browser.tabs.sendMessage(tab.id, request, options).catch(() => undefined);
}

export async function loadPopupState(): Promise<PopupState> {
  const [site, frameStatus, settings] = await Promise.all([
    sendToActiveTab<string>({ type: 'getSite' }, { frameId: 0 }),
    sendToActiveTab<FrameStatus>({ type: 'getFrameStatus' }),
    sendToBackground({ type: 'getSettings' }).catch(loadFuriganaSettings),
  ]);
  const isSiteEnabled = site !== undefined && (await loadSiteEnabled(site));
  return { ...settings, site, frameStatus, isSiteEnabled, hasSaveFailed: false };
}

/** Restarts the active tab's frames if the analyzer now works; otherwise their status stays `failed`. */
export async function retryActiveTab(settings: FuriganaSettings): Promise<void> {
  if ((await loadPreviewRuby(settings)) !== null) {
    await sendToActiveTab({ type: 'retry' });
  }
}
