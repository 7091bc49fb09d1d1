import { defineUnlistedScript } from 'wxt/utils/define-unlisted-script';
import { startFrameController } from '../page/frameController';

// The content script, registered in manifest.ts. `defineContentScript` is avoided because its runtime
// posts a window message containing the extension ID to every page.
export default defineUnlistedScript(() => {
  startFrameController();
});
