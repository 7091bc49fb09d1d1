import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';
import type { RubySpan } from '../../engine/token';
import { sendToBackground } from '../common/messages';
import { createRubyNodes, createWrapper } from '../page/wrapper';
import { PREVIEW_TEXT } from './previewText';

let latestRenderId = 0;

/** Resolves to null when the analyzer is unavailable. */
export function loadPreviewRuby(settings: FuriganaSettings): Promise<RubySpan[] | null> {
  return sendToBackground({ type: 'getRuby', texts: [PREVIEW_TEXT], settings }).then(
    ([spans]) => spans,
    () => null,
  );
}

export async function renderPreview(container: Element, settings: FuriganaSettings): Promise<void> {
  const renderId = ++latestRenderId;
  const spans = (await loadPreviewRuby(settings)) ?? [];
  if (renderId !== latestRenderId) {
    return;
  }
  container.replaceChildren(
    createWrapper(createRubyNodes(PREVIEW_TEXT, { start: 0, end: PREVIEW_TEXT.length }, spans)),
  );
}
