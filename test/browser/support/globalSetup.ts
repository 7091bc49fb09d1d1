import { startPreview } from '../../../tools/preview/startPreview';

/** Set PREVIEW_URL to test a running `npm run dev` instead of a fresh production build. */
export default async function setUpPreview() {
  if (process.env.PREVIEW_URL === undefined) {
    globalThis.previewServer = await startPreview('production');
    process.env.PREVIEW_URL = globalThis.previewServer.url;
  }
}
