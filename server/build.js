import { readFileSync } from 'node:fs';
import { build } from 'esbuild';

const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: {
    main: 'src/main.ts',
    importRegion: 'src/geo/importCommand.ts',
    resetSync: 'src/sync/resetCommand.ts',
  },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Otherwise the domain's files take the app's, which needs React Native installed.
  tsconfig: 'tsconfig.json',
  // The domain package is TypeScript source, so it is compiled in.
  external: Object.keys(dependencies).filter(
    name => name !== '@doorpost/domain',
  ),
});
