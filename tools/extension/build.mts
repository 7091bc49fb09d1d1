import { build } from 'wxt';
import { BROWSER_NAMES, EXTENSION_SOURCE_DIRECTORY } from './paths';

// WXT keeps its configuration in module state, so the builds cannot run concurrently.
for (const browser of BROWSER_NAMES) {
  await build({ root: EXTENSION_SOURCE_DIRECTORY, browser });
}
