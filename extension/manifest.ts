import type { UserManifest } from 'wxt';
import { version } from '../package.json';

const ALL_FRAMES = { matches: ['*://*/*'], all_frames: true, match_about_blank: true };

const SHARED_MANIFEST: UserManifest = {
  name: 'Soegana',
  description: 'Adds furigana to Japanese pages. Works offline and sends nothing anywhere.',
  version,
  permissions: ['storage'],
  content_scripts: [
    { ...ALL_FRAMES, js: ['page.js'], css: ['assets/ruby.css'] },
    { ...ALL_FRAMES, js: ['mainWorld.js'], world: 'MAIN', run_at: 'document_start' },
  ],
  // The browser itself refuses any request from the background or the popup that leaves the package.
  content_security_policy: { extension_pages: "default-src 'self'; script-src 'self'; font-src data:" },
};

const BROWSER_OVERRIDES: Record<string, object> = {
  firefox: {
    browser_specific_settings: {
      gecko: {
        id: 'extension@soegana.app',
        strict_min_version: '142.0',
        data_collection_permissions: { required: ['none'] },
      },
      gecko_android: { strict_min_version: '142.0' },
    },
  },
  safari: { permissions: ['storage', 'nativeMessaging'] },
};

export function createManifest(browserName: string): UserManifest {
  return { ...SHARED_MANIFEST, ...BROWSER_OVERRIDES[browserName] };
}
