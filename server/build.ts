import { build } from 'esbuild';

// Workspace packages are TypeScript source, so they are bundled. Registry packages stay in node_modules.
await build({
  entryPoints: ['src/main.ts', 'src/moderate.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  plugins: [
    {
      name: 'external-registry-packages',
      setup(bundler) {
        bundler.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
          kind === 'entry-point' || path.startsWith('@travel-safety/') ? undefined : { external: true },
        );
      },
    },
  ],
});
