// Serves the preview on a free port and sends its URL to the parent process.
import { fileURLToPath } from 'node:url';
import { build, createServer, preview, type InlineConfig } from 'vite';

const config: InlineConfig = {
  configFile: fileURLToPath(new URL('../../dev/vite.config.mts', import.meta.url)),
  logLevel: 'error',
  preview: { port: 0 },
  server: { port: 0 },
};

const server =
  process.env.NODE_ENV === 'production'
    ? await build(config).then(() => preview(config))
    : await createServer(config).then(devServer => devServer.listen());
process.on('disconnect', () => process.exit());
process.send?.(server.resolvedUrls?.local[0]);
