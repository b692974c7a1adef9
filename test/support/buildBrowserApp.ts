import path from 'node:path';

export const VITE_CONFIG = path.join(__dirname, '../../dev/vite.config.mts');

export default async function buildBrowserApp() {
  const { build } = await import('vite');
  await build({ configFile: VITE_CONFIG });
}
