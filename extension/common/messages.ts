import { browser } from 'wxt/browser';
import type { FuriganaSettings } from '../../engine/furigana/gradeFilter';
import type { RubySpan } from '../../engine/token';

export interface TabSettings extends FuriganaSettings {
  /** Whether furigana are on for the site in the address bar of the sender's tab. */
  isSiteEnabled: boolean;
}

export type BackgroundRequest =
  { type: 'getSettings' } | { type: 'getRuby'; texts: string[]; settings: FuriganaSettings };

interface BackgroundResults {
  getSettings: TabSettings;
  /** The spans of each of `texts`, after the grade filter. */
  getRuby: RubySpan[][];
}

export type BackgroundResponse<Result = unknown> = { result: Result } | { error: string };

/** Sent by the popup. The top frame answers `getSite`; only Japanese frames answer `getFrameStatus`. */
export type FrameRequest = { type: 'getSite' | 'getFrameStatus' | 'retry' };

export type FrameStatus = 'japanese' | 'failed';

const RETRY_DELAYS_MS = [100, 400, 1500];

/** Retries while there is no response, which is how a background that is shutting down behaves. */
export async function sendToBackground<Request extends BackgroundRequest>(
  request: Request,
): Promise<BackgroundResults[Request['type']]> {
  const send = (): Promise<BackgroundResponse<BackgroundResults[Request['type']]> | undefined> =>
    browser.runtime.sendMessage(request).catch(() => undefined);

  let response = await send();
  for (const delay of RETRY_DELAYS_MS) {
    response ??= await new Promise(resolve => setTimeout(resolve, delay)).then(send);
  }
  if (!response || 'error' in response) {
    throw new Error(`Background request ${request.type} failed: ${response?.error ?? 'no response'}`);
  }
  return response.result;
}
