import { browser } from 'wxt/browser';
import { defineBackground } from 'wxt/utils/define-background';
import { handleRequest } from '../background/handleRequest';
import type { BackgroundRequest, BackgroundResponse } from '../common/messages';

export default defineBackground(() => {
  browser.runtime.onMessage.addListener(
    (request: BackgroundRequest, sender, sendResponse: (response: BackgroundResponse) => void) => {
      handleRequest(request, sender.tab?.url).then(
        result => sendResponse({ result }),
        error => sendResponse({ error: String(error) }),
      );
      // Keeps the message channel open for the asynchronous response.
      return true;
    },
  );
});
