import react from '@vitejs/plugin-react';
import { join } from 'node:path';
import type { InlineConfig, ProxyOptions } from 'vite';
import type { BackendUrls } from '../builders/members';

// Some libraries ship a .web twin of a file. The app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

const forwardTo = (target: string): ProxyOptions => ({
  target,
  rewrite: path => path.replace(/^\/\w+/, ''),
});

export function viteConfig({ apiUrl, mailboxUrl }: BackendUrls): InlineConfig {
  return {
    configFile: false,
    root: __dirname,
    appType: 'mpa',
    logLevel: 'error',
    plugins: [react()],
    define: { __DEV__: 'true', global: 'globalThis' },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    build: {
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: {
        input: [join(__dirname, 'index.html'), join(__dirname, 'phone.html')],
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: {
      host: '127.0.0.1',
      strictPort: true,
      proxy: { '/api/': forwardTo(apiUrl), '/mailbox/': forwardTo(mailboxUrl) },
    },
  };
}
