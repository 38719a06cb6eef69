import { listBundleViolations } from './listBundleViolations';

const ICON_FONT_DIRECTORY = '/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts';

function listPathViolations(path) {
  return listBundleViolations({ sizeBytes: 1, sourcePaths: [path] });
}

it('accepts a bundle of exactly 5,000,000 bytes', () => {
  expect(listBundleViolations({ sizeBytes: 5_000_000, sourcePaths: [] })).toEqual([]);
});

it('refuses a larger bundle', () => {
  expect(listBundleViolations({ sizeBytes: 5_000_001, sourcePaths: [] })).toEqual([
    'sizeBytes=5000001 exceeds 5000000',
  ]);
});

it.each(['/dev/preview/previewSecureStorage.ts', '/server/dev/seed/testLogins.ts', '/test/fakeApi.ts'])(
  'refuses the module %s',
  (path) => {
    expect(listPathViolations(path)).toEqual([`path=${path} is not release code`]);
  },
);

it.each(['/assets/fonts/Inter-Bold.ttf', `${ICON_FONT_DIRECTORY}/Feather.ttf`])(
  'refuses the font %s',
  (path) => {
    expect(listPathViolations(path)).toEqual([`path=${path} is a font that the app does not use`]);
  },
);

it.each([
  '/src/services/device/files.ts',
  '/node_modules/library/dev/index.js',
  '/assets/fonts/Inter-Medium.ttf',
  `${ICON_FONT_DIRECTORY}/Ionicons.ttf`,
])('accepts %s', (path) => {
  expect(listPathViolations(path)).toEqual([]);
});
