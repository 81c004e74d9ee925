import { MDNS_SERVICE_TYPE } from '@unlatch/protocol';
import path from 'node:path';
import {
  findCaptures,
  findFiles,
  readAllText,
  readPlist,
  readText,
} from './support/sourceFiles';
import {
  getBuildSettings,
  getPhaseFiles,
  getTarget,
  objectsById,
  PROJECT_SOURCE,
} from './support/xcodeProject';

const infoPlist = readPlist('ios/Unlatch/Info.plist');
const swiftSource = readAllText('ios/**/*.swift');

test('the project and its scheme refer only to defined objects', () => {
  const references = findCaptures(
    PROJECT_SOURCE + readAllText('ios/**/*.xcscheme'),
    /\b([0-9A-F]{24})\b/g,
  );
  expect(references).toEqual(Object.keys(objectsById).sort());
});

describe.each([
  ['Unlatch', 'app.unlatch.mobile'],
  ['UnlatchWidgets', 'app.unlatch.mobile.widgets'],
])('the target %s', (targetName, bundleId) => {
  const directories = `ios/{${targetName},Shared}`;
  const entitlementsPath = `${targetName}/${targetName}.entitlements`;

  test('compiles exactly its own and the shared sources', () => {
    expect(getPhaseFiles(targetName, 'PBXSourcesBuildPhase')).toEqual(
      findFiles(`${directories}/**/*.{swift,mm}`),
    );
  });

  test('copies exactly its own and the shared resources', () => {
    expect(getPhaseFiles(targetName, 'PBXResourcesBuildPhase')).toEqual(
      findFiles(`${directories}/**/*.{strings,xcassets,xcprivacy}`),
    );
  });

  test('has its identifier, Info.plist and entitlements in both configurations', () => {
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
      INFOPLIST_FILE: `${targetName}/Info.plist`,
      CODE_SIGN_ENTITLEMENTS: entitlementsPath,
    };
    expect(getBuildSettings(targetName)).toMatchObject([
      expectedSettings,
      expectedSettings,
    ]);
  });

  test('is entitled to the App Group that holds the snapshot', () => {
    const entitlements = readPlist(`ios/${entitlementsPath}`);
    expect(entitlements['com.apple.security.application-groups']).toEqual(
      findCaptures(swiftSource, /suiteName: "(.+?)"/g),
    );
  });
});

test('the app builds and embeds the widget extension', () => {
  const dependencyNames = getTarget('Unlatch').dependencies.map(
    id => objectsById[objectsById[id].target].name,
  );
  expect(dependencyNames).toEqual(['UnlatchWidgets']);
  expect(getPhaseFiles('Unlatch', 'PBXCopyFilesBuildPhase')).toEqual([
    'ios/UnlatchWidgets.appex',
  ]);
});

test('the widget bundle lists every widget and control', () => {
  const bundleSource = readText('ios/UnlatchWidgets/UnlatchWidgetBundle.swift');
  expect(findCaptures(bundleSource, /^ +(\w+)\(\)$/gm)).toEqual(
    findCaptures(swiftSource, /struct (\w+): (?:Control)?Widget \{/g),
  );
});

test('the scene manifest names the scene delegate class', () => {
  const [className] = findCaptures(
    swiftSource,
    /class (\w+):.*UIWindowSceneDelegate/g,
  );
  expect(
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations,
  ).toMatchObject({
    UIWindowSceneSessionRoleApplication: [
      { UISceneDelegateClassName: `$(PRODUCT_MODULE_NAME).${className}` },
    ],
  });
});

test('Info.plist declares the mDNS service type of the protocol', () => {
  expect(infoPlist.NSBonjourServices).toEqual([`_${MDNS_SERVICE_TYPE}._tcp`]);
});

test('Info.plist declares the icon font', () => {
  const fontPaths = findFiles(
    'node_modules/@react-native-vector-icons/*/fonts/*.ttf',
  );
  expect(infoPlist.UIAppFonts).toEqual(
    fontPaths.map(fontPath => path.basename(fontPath)),
  );
});

test.each([
  'aps-environment',
  'com.apple.developer.networking.multicast',
  'com.apple.developer.usernotifications.time-sensitive',
])('the app has the entitlement %s', entitlement => {
  expect(Object.keys(readPlist('ios/Unlatch/Unlatch.entitlements'))).toContain(
    entitlement,
  );
});

test.each(findFiles('ios/**/*.{appiconset,imageset}'))(
  '%s lists exactly its images',
  directory => {
    const { images } = JSON.parse(readText(`${directory}/Contents.json`));
    expect(
      images.map(({ filename }) => `${directory}/${filename}`).sort(),
    ).toEqual(findFiles(`${directory}/*.png`));
  },
);

test('the launch screen image is in the asset catalog', () => {
  expect(findFiles('ios/**/*.imageset')).toContain(
    `ios/Unlatch/Images.xcassets/${infoPlist.UILaunchScreen.UIImageName}.imageset`,
  );
});

test('the named colors are exactly those in the asset catalog', () => {
  const colorNames = findFiles('ios/**/*.colorset').map(directory =>
    path.basename(directory, '.colorset'),
  );
  expect(findCaptures(swiftSource, /Color\("(\w+)"\)/g)).toEqual(colorNames);
});

test('only SurfaceTapIntent enqueues a trusted URL', () => {
  expect(
    findFiles('ios/**/*.swift').filter(filePath =>
      readText(filePath).includes('.trustedUrl'),
    ),
  ).toEqual(['ios/Shared/SurfaceTapIntent.swift']);
});

test('a shortcut cannot contain SurfaceTapIntent', () => {
  expect(readText('ios/Shared/SurfaceTapIntent.swift')).toContain(
    'isDiscoverable: Bool = false',
  );
});

test('debug builds load the phone development entry point', () => {
  const [entryPath] = findCaptures(
    swiftSource,
    /#if DEBUG\s.*forBundleRoot: "(.+)"/g,
  );
  expect(findFiles(`${entryPath}.*`)).toEqual(['dev/phone/index.tsx']);
});

test('only debug builds embed the phone development entry point', () => {
  const [debugSettings, releaseSettings] = getBuildSettings('Unlatch');
  expect(debugSettings.ENTRY_FILE).toBe('dev/phone/index.tsx');
  expect(releaseSettings.ENTRY_FILE).toBeUndefined();
});

test('the pods have the deployment target of the project', () => {
  expect(
    findCaptures(readText('ios/Podfile'), /^deployment_target = '(.+)'/gm),
  ).toEqual(
    findCaptures(PROJECT_SOURCE, /IPHONEOS_DEPLOYMENT_TARGET = (.+);/g),
  );
});
