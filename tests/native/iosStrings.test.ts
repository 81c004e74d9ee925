import {
  findCaptures,
  findFiles,
  readAllText,
  readPlist,
  readText,
} from './support/sourceFiles';

/** String keys are the only snake_case literals in the Swift sources. */
const STRING_KEY_PATTERN = /"([a-z]+(?:_[a-z]+)+)"/g;

function readStrings(filePath) {
  const lines = readText(filePath).trim().split('\n');
  const entries = lines.map(line => {
    const match = /^"([^"]+)" = "([^"]+)";$/.exec(line);
    if (!match) {
      throw new Error(`${filePath} has a malformed line: ${line}`);
    }
    return [match[1], match[2]];
  });
  return Object.fromEntries(entries);
}

function readPlaceholders(filePath) {
  return Object.entries(readStrings(filePath)).map(([key, text]) => [
    key,
    findCaptures(text, /\$\{(\w+)\}/g),
  ]);
}

test.each(findFiles('ios/**/en.lproj/*.strings'))(
  'German has the keys and placeholders of %s',
  englishPath => {
    const germanPath = englishPath.replace('en.lproj', 'de.lproj');
    expect(readPlaceholders(germanPath)).toEqual(readPlaceholders(englishPath));
  },
);

test('Localizable.strings has exactly the keys of the Swift sources and the push payload', () => {
  const swiftKeys = findCaptures(
    readAllText('ios/**/*.swift'),
    STRING_KEY_PATTERN,
  );
  const pushKeys = findCaptures(
    readAllText('functions/src/**/*.ts'),
    /loc-key': '(.+?)'/g,
  );
  const strings = readStrings('ios/Shared/en.lproj/Localizable.strings');
  expect(new Set(Object.keys(strings))).toEqual(
    new Set([...swiftKeys, ...pushKeys]),
  );
});

test('AppShortcuts.strings has exactly the declared phrases', () => {
  const source = readText('ios/Unlatch/Intents/UnlatchShortcuts.swift');
  const phrases = findCaptures(source, /"(.*applicationName.*)"/g).map(phrase =>
    phrase.replace(/\\\(\W+(\w+)\)/g, (_match, name) => `\${${name}}`),
  );
  const strings = readStrings('ios/Unlatch/en.lproj/AppShortcuts.strings');
  expect(new Set(Object.keys(strings))).toEqual(new Set(phrases));
});

test.each(['Camera', 'FaceID', 'LocalNetwork'])(
  'the %s permission has a localized usage description',
  permission => {
    const key = `NS${permission}UsageDescription`;
    const description = readStrings('ios/Unlatch/en.lproj/InfoPlist.strings')[
      key
    ];
    expect(description).toBeDefined();
    expect(readPlist('ios/Unlatch/Info.plist')[key]).toBe(description);
  },
);
