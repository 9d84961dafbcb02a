/** From the top of the dependency order. A layer may import only the layers after it. */
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components'],
  ['src/hooks'],
  ['src/store'],
  ['src/services', 'src/localization'],
  ['src/laser', 'src/engine'],
  ['src/catalog'],
  ['src/theme', 'src/errors', 'schemas'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports must point down the layer order in docs/architecture.md.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['android', 'ios', 'build'],
  rules: {
    'no-bitwise': 'off',
    'react/react-in-jsx-scope': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...layerZones,
          {
            target: [...LAYERS.flat(), 'App.tsx'],
            from: 'src/native',
            message: 'Only the phone entry points import src/native.',
          },
          {
            target: ['src', 'schemas', 'server', 'App.tsx', 'index.js'],
            from: ['dev', '__tests__'],
            message: 'Shipped code must not import dev or __tests__.',
          },
          {
            target: 'server',
            from: 'src',
            message: 'The server shares only schemas with the app.',
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/engine/**', 'src/laser/**', 'src/catalog/**', 'schemas/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react', 'react-*', '@react-*', 'node:*', 'axios'] },
        ],
      },
    },
    { files: ['dev/**', 'server/**', '__tests__/**'], env: { node: true } },
    { files: ['__tests__/**'], env: { jest: true } },
  ],
};
