import type { PopupState } from './popupState';

export interface StatusMessage {
  tone: 'active' | 'neutral' | 'error';
  title: string;
  detail: string;
  canRetry?: boolean;
}

export function getStatusMessage(state: PopupState): StatusMessage {
  if (state.hasSaveFailed) {
    return {
      tone: 'error',
      title: 'Couldn’t save that change',
      detail: 'Free up some storage and try again.',
    };
  }
  if (state.site === undefined) {
    return {
      tone: 'neutral',
      title: 'Soegana can’t read this page',
      detail: 'If it’s a website, allow Soegana to access it in your browser’s settings, then reload it.',
    };
  }
  if (!state.frameStatus) {
    return { tone: 'neutral', title: 'This page isn’t in Japanese', detail: 'Soegana leaves it as it is.' };
  }
  if (!state.furiganaOn) {
    const detail = import.meta.env.SAFARI
      ? 'Turn them on in the Soegana app.'
      : 'Turn on Furigana below to see readings.';
    return { tone: 'neutral', title: 'Furigana are off for all sites', detail };
  }
  if (!state.isSiteEnabled) {
    return {
      tone: 'neutral',
      title: 'Furigana are off for this site',
      detail: 'They stay off until you turn them on.',
    };
  }
  if (state.frameStatus === 'failed') {
    return {
      tone: 'error',
      title: 'Couldn’t add furigana',
      detail: 'The dictionary didn’t load. If this keeps happening, restart your browser.',
      canRetry: true,
    };
  }
  return { tone: 'active', title: 'Furigana are on', detail: 'Readings appear above the kanji.' };
}
