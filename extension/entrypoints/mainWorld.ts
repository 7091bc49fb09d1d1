import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';
import { TEXT_EMPTIED_EVENT } from '../common/textNodeEvents';
import { interceptNormalize, interceptTextEdits } from '../mainWorld/interceptTextEdits';

// Runs among the page's own scripts, without extension APIs. Registered in manifest.ts.
export default defineUnlistedScript({
  globalName: false,
  main() {
    window.addEventListener(TEXT_EMPTIED_EVENT, interceptNormalize, { capture: true, once: true });
    window.addEventListener(
      TEXT_EMPTIED_EVENT,
      event => interceptTextEdits(event.composedPath()[0] as Text, (event as CustomEvent<string>).detail),
      { capture: true },
    );
  },
});
