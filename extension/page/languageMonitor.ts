import { isExcluded } from './elements';
import { isJapanesePage } from './language';
import { isElement, isText } from './nodeTypes';
import { isWrapper } from './wrapper';

const SAMPLE_LENGTH = 6000;
const RECHECK_DELAY_MS = 500;

/** Returns the first `SAMPLE_LENGTH` characters of the page's prose, open shadow roots included. */
function samplePageText(): string {
  let sample = '';
  function visitChildren(parent: Node | null): void {
    for (let node = parent?.firstChild; node && sample.length < SAMPLE_LENGTH; node = node.nextSibling) {
      if (isText(node) || isWrapper(node)) {
        sample += node.textContent?.trim();
      } else if (isElement(node) && !isExcluded(node)) {
        visitChildren(node.shadowRoot);
        visitChildren(node);
      }
    }
  }
  visitChildren(document.body);
  return sample.slice(0, SAMPLE_LENGTH);
}

export function detectJapanese(wasJapanese: boolean): boolean {
  const languageTag = document.body?.closest('[lang]')?.getAttribute('lang') ?? '';
  return isJapanesePage({ languageTag, text: samplePageText(), wasJapanese });
}

/** Calls `onChange` whenever the document becomes Japanese or stops being so. */
export function monitorLanguage(onChange: (isJapanese: boolean) => void): void {
  let isJapanese = false;
  // Disconnecting between checks costs a busy page one callback per check, not one per mutation.
  const observer = new MutationObserver(() => {
    observer.disconnect();
    setTimeout(checkLanguage, RECHECK_DELAY_MS);
  });

  function checkLanguage(): void {
    observer.observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
      attributeFilter: ['lang'],
    });
    if (detectJapanese(isJapanese) !== isJapanese) {
      isJapanese = !isJapanese;
      onChange(isJapanese);
    }
  }

  checkLanguage();
}
