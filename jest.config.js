const transpile = (...packages) => [
  `/node_modules/(?!(.*/node_modules/)?(${packages.join('|')}))`,
];

const ESM_ONLY = [
  '@noble/',
  '@scure/',
  '@exodus/',
  'htmlparser2/',
  'domhandler/',
  'domutils/',
  'domelementtype/',
  'dom-serializer/',
  'entities/',
];

module.exports = {
  testTimeout: 60_000,
  // On two cores the default is one worker.
  maxWorkers: 2,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{core,server,src,scripts,test}/**/*.test.ts'],
      transform: {
        '\\.[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: transpile(
        ...ESM_ONLY,
        'jose/',
        'cookie/',
        'p-queue/',
        'p-timeout/',
      ),
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: [
        '<rootDir>/{src,test}/**/*.test.tsx',
        '<rootDir>/device/**/*.test.{ts,tsx}',
      ],
      setupFiles: ['<rootDir>/test/support/nativeModules.js'],
      transformIgnorePatterns: transpile(
        ...ESM_ONLY,
        '@?react-native',
        '@react-navigation',
        '@reduxjs',
        'react-redux',
        'immer',
        'uuid',
      ),
    },
  ],
};
