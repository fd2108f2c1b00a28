import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  build,
  createServer,
  mergeConfig,
  preview,
  type HttpServer,
} from 'vite';
import { SettingsError } from '../../server/src/settings';
import type { BackendUrls } from '../builders/members';
import { viteConfig } from './viteConfig';

interface Preview {
  url: string;
  close(): Promise<void>;
}

const urlOf = (server: HttpServer | null): string =>
  `http://127.0.0.1:${(server?.address() as AddressInfo).port}`;

/** Follows the source as it is edited. */
export async function serveLivePreview(
  backend: BackendUrls,
  port: number,
): Promise<Preview> {
  const server = await createServer(
    mergeConfig(viteConfig(backend), { server: { port } }),
  );
  await server.listen().catch(async (error: Error) => {
    await server.close();
    throw new SettingsError(
      `Cannot serve the preview (${error.message}). Set PREVIEW_PORT to a free port.`,
    );
  });
  return { url: urlOf(server.httpServer), close: () => server.close() };
}

/** Bundled once and served on a free port, so that pages load fast and no edit reloads a test. */
export async function serveBuiltPreview(
  backend: BackendUrls,
): Promise<Preview> {
  const outDir = await mkdtemp(join(tmpdir(), 'doorpost-preview-'));
  const removeBundle = (): Promise<void> => rm(outDir, { recursive: true });
  const config = mergeConfig(viteConfig(backend), {
    build: { outDir },
    preview: { port: 0 },
  });
  try {
    await build(config);
    const server = await preview(config);
    return {
      url: urlOf(server.httpServer),
      close: () => server.close().finally(removeBundle),
    };
  } catch (error) {
    await removeBundle();
    throw error;
  }
}
