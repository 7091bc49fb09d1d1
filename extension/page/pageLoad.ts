/** A slow advertisement or image delays the first ruby by no more than this. */
const LOAD_TIMEOUT_MS = 2000;
const IDLE_TIMEOUT_MS = 500;

/**
 * Resolves once the page's scripts have had the chance to hydrate server-rendered markup, which
 * they compare with the DOM.
 */
export async function waitForPageLoad(): Promise<void> {
  if (document.readyState !== 'complete') {
    await new Promise(resolve => {
      window.addEventListener('load', resolve, { once: true });
      setTimeout(resolve, LOAD_TIMEOUT_MS);
    });
  }
  // Safari has no idle callbacks.
  if ('requestIdleCallback' in window) {
    await new Promise(resolve => window.requestIdleCallback(resolve, { timeout: IDLE_TIMEOUT_MS }));
  }
}
