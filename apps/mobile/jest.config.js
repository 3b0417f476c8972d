process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';
process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@iconify-icons',
  '@shopify/flash-list',
  'lucide-react-native',
  'pretendard',
  'standard-navigation',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = preset.transform['\\.[jt]sx?$'];
  return {
    ...preset,
    displayName: platform,
    transform: { ...preset.transform, '\\.mjs$': [transformer, babelOptions] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // The package's own Jest setup mocks its source files, not its build output.
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/testing/native-module-mocks.ts',
    ],
    clearMocks: true,
  };
}

// The first test of a file loads the whole app, which is slow while the transform cache is cold.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
