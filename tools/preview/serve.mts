// Builds the preview for production, serves it on a free port and sends its URL to the parent process.
import { fileURLToPath } from 'node:url';
import { build, preview, type InlineConfig } from 'vite';

const config: InlineConfig = {
  configFile: fileURLToPath(new URL('../../dev/vite.config.mts', import.meta.url)),
  logLevel: 'error',
  preview: { port: 0 },
};

await build(config);
const server = await preview(config);
process.on('disconnect', () => process.exit());
process.send?.(server.resolvedUrls?.local[0]);
