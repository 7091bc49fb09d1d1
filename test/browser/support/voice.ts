import type { Page } from 'playwright-core';

/** Headless Chromium has no voices. This one records to `window.voiceLog` and speaks until cancelled. */
export function installRecordingVoice(page: Page) {
  return page.addInitScript(() => {
    let currentUtterance = null;
    window.voiceLog = [];
    window.finishUtterance = () => {
      const utterance = currentUtterance;
      currentUtterance = null;
      utterance.onend();
    };
    window.SpeechSynthesisUtterance = function (text) {
      this.text = text;
    };
    speechSynthesis.getVoices = () => [
      { lang: 'ja-JP', localService: false, name: 'remote' },
      { lang: 'ja-JP', localService: true, name: 'local' },
    ];
    speechSynthesis.speak = utterance => {
      currentUtterance = utterance;
      window.voiceLog.push(`${utterance.voice.name} ${utterance.lang}: ${utterance.text}`);
    };
    speechSynthesis.cancel = () => {
      if (currentUtterance) {
        window.voiceLog.push('cancelled');
        currentUtterance.onerror({ error: 'interrupted' });
        currentUtterance = null;
      }
    };
  });
}
