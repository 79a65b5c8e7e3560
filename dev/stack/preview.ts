import path from 'node:path';
import {build, createServer, preview, type InlineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {LOOPBACK_HOST} from '../ports';
import {getLocalUrl, getPortOffset, getStackPorts} from '../server/environment';

function createViteConfig(): InlineConfig {
  const serverOptions = {
    host: LOOPBACK_HOST,
    port: getStackPorts().preview,
    strictPort: true,
    proxy: {
      '/control': {
        target: getLocalUrl('control'),
        rewrite: (url: string) => url.replace('/control', ''),
      },
    },
  };
  return {
    configFile: false,
    logLevel: 'warn',
    root: path.resolve('dev/preview'),
    cacheDir: path.resolve('node_modules/.cache/vite'),
    plugins: [rnw({babel: {plugins: ['react-native-worklets/plugin']}})],
    resolve: {tsconfigPaths: true},
    define: {'import.meta.env.PORT_OFFSET': getPortOffset()},
    server: {...serverOptions, warmup: {clientFiles: ['./device/main.tsx']}},
    preview: serverOptions,
    build: {
      outDir: path.resolve(`build/preview-${getPortOffset()}`),
      emptyOutDir: true,
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        input: ['index', 'device'].map(name => path.resolve(`dev/preview/${name}.html`)),
      },
    },
  };
}

export async function startPreviewDevServer(): Promise<void> {
  const server = await createServer(createViteConfig());
  // Outside its root Vite watches single files, and loses one that an editor or git replaces.
  server.watcher.add(['src', 'domain', 'dev'].map(directory => path.resolve(directory)));
  await server.listen();
}

/** Serves a minified production build, which loads much faster than the dev server's modules. */
export async function serveProductionPreview(): Promise<void> {
  await build(createViteConfig());
  await preview(createViteConfig());
}
