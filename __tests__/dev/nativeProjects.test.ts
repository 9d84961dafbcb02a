import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { create as createFont } from 'fontkit';
import { FontFamily } from '../../src/theme';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

function readText(filePath) {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

function listFileNames(directory, pattern) {
  return readdirSync(path.join(PROJECT_DIRECTORY, directory), {
    recursive: true,
  })
    .map(filePath => path.basename(filePath))
    .filter(fileName => pattern.test(fileName))
    .sort();
}

function listMatches(text, pattern) {
  return [...text.matchAll(pattern)].map(match => match[1]).sort();
}

function listBuildPhaseFiles(phase) {
  const project = readText('ios/Emberfly.xcodeproj/project.pbxproj');
  return listMatches(project, new RegExp(`/\\* (\\S+) in ${phase} \\*/,`, 'g'));
}

const fontFileNames = listFileNames('src/assets/fonts', /\.ttf$/);

it('compiles every iOS source file', () => {
  expect(listBuildPhaseFiles('Sources')).toEqual(
    listFileNames('ios/Emberfly', /\.(swift|mm?)$/),
  );
});

it('names a scene delegate that exists in Info.plist', () => {
  const [className] = listMatches(
    readText('ios/Emberfly/Info.plist'),
    /\$\(PRODUCT_MODULE_NAME\)\.(\w+)/g,
  );

  expect(readText(`ios/Emberfly/${className}.swift`)).toContain(
    `class ${className}: UIResponder, UIWindowSceneDelegate`,
  );
});

it('copies every font into the iOS app', () => {
  expect(
    listBuildPhaseFiles('Resources').filter(name => name.endsWith('.ttf')),
  ).toEqual(fontFileNames);
});

it('registers every font and the icon font in Info.plist', () => {
  const registeredNames = listMatches(
    readText('ios/Emberfly/Info.plist'),
    /<string>(\S+\.ttf)</g,
  );

  expect(registeredNames).toEqual([...fontFileNames, 'Ionicons.ttf'].sort());
});

it.each(Object.values(FontFamily))(
  'has %s as both a file name (Android) and a PostScript name (iOS)',
  family => {
    const font = createFont(
      readFileSync(
        path.join(PROJECT_DIRECTORY, `src/assets/fonts/${family}.ttf`),
      ),
    );

    expect(font.postscriptName).toBe(family);
  },
);

it.each(['Billing', 'Device'])(
  'implements every method of the %s spec on both platforms',
  name => {
    const methodNames = listMatches(
      readText(`src/native/specs/Native${name}.ts`),
      /^ {2}(\w+)\(/gm,
    );
    const kotlin = readText(
      `android/app/src/main/java/app/emberfly/${name.toLowerCase()}/${name}Module.kt`,
    );
    const objectiveC = readText(`ios/Emberfly/${name}/RCTEmberfly${name}.mm`);

    expect(listMatches(objectiveC, /^- \(void\)(\w+)/gm)).toEqual(methodNames);
    expect(listMatches(kotlin, /override fun (\w+)/g)).toEqual(
      expect.arrayContaining(methodNames),
    );
  },
);

it('gives both platforms the version of package.json', () => {
  const { version } = JSON.parse(readText('package.json'));

  expect(readText('android/app/build.gradle')).toContain(
    `versionName "${version}"`,
  );
  expect(readText('ios/Emberfly.xcodeproj/project.pbxproj')).toContain(
    `MARKETING_VERSION = ${version};`,
  );
});
