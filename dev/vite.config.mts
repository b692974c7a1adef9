import path from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

const root = path.join(import.meta.dirname, 'browser');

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

/** Reanimated needs its Babel plugin in a browser too. */
const worklets = (): Plugin => ({
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /\.vite\// },
      code: /['"]worklet['"]|react-native-reanimated|react-native-worklets/,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        retainLines: true,
        presets: /\.tsx?$/.test(filename) ? ['@babel/preset-typescript'] : [],
        parserOpts: { plugins: filename.endsWith('.ts') ? [] : ['jsx'] },
        plugins: [
          ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
        ],
      });
      return { code: result?.code ?? code, map: null };
    },
  },
});

export default defineConfig(({ command }) => {
  const moduleTypes = { '.js': 'jsx' } as const;
  return {
    root,
    logLevel: 'error',
    plugins: [worklets(), react()],
    define: { __DEV__: String(command === 'serve'), global: 'globalThis' },
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        plugins: [worklets()],
      },
    },
    build: {
      outDir: path.join(root, '../../build/browser'),
      emptyOutDir: true,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes,
        input: ['index.html', 'app.html', 'storage.html'].map(page =>
          path.join(root, page),
        ),
      },
    },
  };
});
