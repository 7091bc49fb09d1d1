import { browser } from 'wxt/browser';
import { sendToBackground, type FrameRequest, type FrameStatus } from '../common/messages';
import { getSite } from '../common/settings';
import { detectJapanese, monitorLanguage } from './languageMonitor';
import { PageAnnotator } from './pageAnnotator';
import { waitForPageLoad } from './pageLoad';

/** Turns annotation of this frame on and off as its language and the settings change. */
export function startFrameController(): void {
  const annotator = new PageAnnotator(handleFailure);
  let isJapanese = false;
  let status: FrameStatus = 'japanese';
  let latestUpdateId = 0;

  function handleFailure(error: unknown): void {
    console.warn('Soegana stopped annotating this frame.', error);
    status = 'failed';
    annotator.stop();
  }

  async function applySettings(): Promise<void> {
    const updateId = ++latestUpdateId;
    status = 'japanese';
    // A frame in another language never wakes the background.
    const settings = isJapanese ? await sendToBackground({ type: 'getSettings' }) : null;
    if (updateId !== latestUpdateId) {
      return;
    }
    if (settings?.furiganaOn && settings.isSiteEnabled) {
      annotator.start(settings);
    } else {
      annotator.stop();
    }
  }

  function updateAnnotator(): void {
    applySettings().catch(handleFailure);
  }

  browser.runtime.onMessage.addListener((request: FrameRequest, _sender, sendResponse) => {
    if (request.type === 'getSite') {
      sendResponse(getSite(location.href));
    } else if (request.type === 'getFrameStatus' && detectJapanese(isJapanese)) {
      sendResponse(status);
    } else if (request.type === 'retry') {
      updateAnnotator();
    }
  });
  browser.storage.onChanged.addListener(updateAnnotator);
  // No event reports settings changed in the iOS app, or while the page was in the back-forward cache.
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) {
      updateAnnotator();
    }
  });

  waitForPageLoad().then(() =>
    monitorLanguage(isNowJapanese => {
      isJapanese = isNowJapanese;
      updateAnnotator();
    }),
  );
}
