import { browser } from 'wxt/browser';
import { createLazyAnalyzer } from '../../engine/analyzer/createLazyAnalyzer';
import { shouldShowFurigana, type FuriganaSettings } from '../../engine/furigana/gradeFilter';
import type { RubySpan } from '../../engine/token';
import type { BackgroundRequest, TabSettings } from '../common/messages';
import { getSite, loadFuriganaSettings, loadSiteEnabled } from '../common/settings';
import { importAppSettings } from './appSettings';

async function fetchLexicon(): Promise<ArrayBuffer> {
  const response = await fetch(browser.runtime.getURL('/lexicon.bin'));
  // `response.arrayBuffer()` buffers the body first, which doubles the lexicon's memory footprint.
  return (await response.blob()).arrayBuffer();
}

const analyzer = createLazyAnalyzer(fetchLexicon, browser.runtime.getManifest().version);

async function computeRuby(text: string, settings: FuriganaSettings): Promise<RubySpan[]> {
  const tokens = await analyzer.analyze(text);
  return tokens.filter(token => shouldShowFurigana(token, settings)).flatMap(token => token.ruby);
}

async function loadTabSettings(tabUrl: string | undefined): Promise<TabSettings> {
  if (import.meta.env.SAFARI) {
    await importAppSettings();
  }
  const isSiteEnabled = !tabUrl || (await loadSiteEnabled(getSite(tabUrl)));
  return { ...(await loadFuriganaSettings()), isSiteEnabled };
}

export function handleRequest(request: BackgroundRequest, tabUrl: string | undefined): Promise<unknown> {
  switch (request.type) {
    case 'getSettings':
      return loadTabSettings(tabUrl);
    case 'getRuby':
      return Promise.all(request.texts.map(text => computeRuby(text, request.settings)));
  }
}
