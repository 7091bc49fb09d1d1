import type { Page } from 'playwright-core';

const MESSAGE_INTERCEPTOR = `{
  const { sendMessage } = chrome.runtime;
  chrome.runtime.sendMessage = async request => {
    const response = await sendMessage(request);
    if (request.type === 'getRuby') {
      document.dispatchEvent(new Event('analysis-response'));
    }
    return response;
  };
}`;

export async function evaluateInContentScript(page: Page, expression: string) {
  const session = await page.context().newCDPSession(page);
  const contentScriptContextId = new Promise<number>(resolve =>
    session.on('Runtime.executionContextCreated', ({ context }) => {
      if (context.origin.startsWith('chrome-extension:')) {
        resolve(context.id);
      }
    }),
  );
  await session.send('Runtime.enable');
  const contextId = await contentScriptContextId;
  const { exceptionDetails } = await session.send('Runtime.evaluate', { contextId, expression });
  expect(exceptionDetails).toBeUndefined();
}

/**
 * Fires `analysis-response` on the document just before the content script receives each analysis.
 * A listener can then change the page between a request and its rendering, whatever the timing.
 */
export function enableAnalysisEvents(page: Page) {
  return evaluateInContentScript(page, MESSAGE_INTERCEPTOR);
}
