import path from 'node:path';
import {
  findCaptures,
  findFiles,
  readAllText,
  readText,
  readXml,
} from './support/sourceFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const PACKAGE_DIRECTORY = `${MAIN_DIRECTORY}/java/app/unlatch/mobile`;
const KOTLIN_FILES = findFiles(`${PACKAGE_DIRECTORY}/**/*.kt`);
const COMPONENT_CLASS_PATTERN =
  /^class \w+ :\s+\w*(Application|Activity|Service|WidgetProvider)\(\)/m;

const manifest = readXml(`${MAIN_DIRECTORY}/AndroidManifest.xml`);
const getElements = (...tagNames) =>
  tagNames.flatMap(tagName => [...manifest.getElementsByTagName(tagName)]);
const getName = element => element.getAttribute('android:name');
const components = getElements(
  'application',
  'activity',
  'service',
  'receiver',
);

/** Returns names such as `string/app_name`. Only unqualified directories apply to every phone. */
function findDefinedResources() {
  const fileResources = findFiles(
    `${MAIN_DIRECTORY}/res/{drawable,layout,mipmap-anydpi,xml}/*.xml`,
  ).map(filePath =>
    filePath.replace(/.*\/([a-z]+)(?:-anydpi)?\/(\w+)\.xml/, '$1/$2'),
  );
  const valueResources = findFiles(`${MAIN_DIRECTORY}/res/values/*.xml`)
    .flatMap(filePath => [...readXml(filePath).documentElement.childNodes])
    .filter(node => node.nodeType === node.ELEMENT_NODE)
    .map(node => `${node.tagName}/${node.getAttribute('name')}`);
  const viewIds = findCaptures(
    readAllText(`${MAIN_DIRECTORY}/res/layout/*.xml`),
    /@\+(id\/\w+)/g,
  );
  return [...fileResources, ...valueResources, ...viewIds];
}

function findReferencedResources() {
  const xmlReferences = findCaptures(
    readAllText(`${MAIN_DIRECTORY}/**/*.xml`),
    /@(\w+\/\w+)/g,
  );
  const kotlinReferences = findCaptures(
    readAllText(`${PACKAGE_DIRECTORY}/**/*.kt`),
    /(?<!android\.)\bR\.(\w+\.\w+)/g,
  );
  return [
    ...xmlReferences,
    ...kotlinReferences.map(name => name.replace('.', '/')),
  ];
}

/** Maps the name of each translatable string to its format specifiers. */
function readFormatSpecifiers(valuesDirectory) {
  const strings = readXml(
    `${MAIN_DIRECTORY}/res/${valuesDirectory}/strings.xml`,
  );
  return Object.fromEntries(
    [...strings.getElementsByTagName('string')]
      .filter(element => element.getAttribute('translatable') !== 'false')
      .map(element => [
        element.getAttribute('name'),
        findCaptures(element.textContent, /(%\S+)/g),
      ]),
  );
}

test.each(KOTLIN_FILES)('%s is in the directory of its package', filePath => {
  const [packageName] = findCaptures(readText(filePath), /^package (.+)/gm);
  expect(path.posix.dirname(filePath)).toBe(
    `${MAIN_DIRECTORY}/java/${packageName.replaceAll('.', '/')}`,
  );
});

test('the manifest declares exactly the component classes', () => {
  const classNames = KOTLIN_FILES.filter(filePath =>
    COMPONENT_CLASS_PATTERN.test(readText(filePath)),
  ).map(filePath =>
    filePath
      .replace(PACKAGE_DIRECTORY, '')
      .replace('.kt', '')
      .replaceAll('/', '.'),
  );
  expect(new Set(components.map(getName))).toEqual(new Set(classNames));
});

test('the referenced resources are exactly the defined ones', () => {
  expect(new Set(findReferencedResources())).toEqual(
    new Set(findDefinedResources()),
  );
});

test('German has each string with the same format specifiers', () => {
  expect(readFormatSpecifiers('values-de')).toEqual(
    readFormatSpecifiers('values'),
  );
});

test('the widget names a declared configuration activity', () => {
  const widgetInfo = readXml(
    `${MAIN_DIRECTORY}/res/xml/computer_widget_info.xml`,
  ).documentElement;
  const activityNames = getElements('activity').map(
    activity => `app.unlatch.mobile${getName(activity)}`,
  );
  expect(activityNames).toContain(widgetInfo.getAttribute('android:configure'));
});

test('MainApplication registers UnlatchPackage', () => {
  expect(readText(`${PACKAGE_DIRECTORY}/MainApplication.kt`)).toContain(
    'UnlatchPackage()',
  );
});

test.each([
  'CAMERA',
  'HIDE_OVERLAY_WINDOWS',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'USE_BIOMETRIC',
])('the manifest requests the permission %s', permission => {
  expect(getElements('uses-permission').map(getName)).toContain(
    `android.permission.${permission}`,
  );
});

test('backup is disabled', () => {
  const [application] = getElements('application');
  expect(application.getAttribute('android:allowBackup')).toBe('false');
});

test('only TrustedEntryActivity enqueues a trusted URL', () => {
  expect(
    KOTLIN_FILES.filter(filePath =>
      readText(filePath).includes('EventName.TRUSTED_URL'),
    ),
  ).toEqual([`${PACKAGE_DIRECTORY}/events/TrustedEntryActivity.kt`]);
});

test('another app cannot start TrustedEntryActivity', () => {
  const activity = components.find(
    component => getName(component) === '.events.TrustedEntryActivity',
  );
  expect(activity.getAttribute('android:exported')).toBe('false');
  expect(getElements('activity-alias')).toEqual([]);
});

test('debug builds load the phone development entry point', () => {
  const [entryPath] = findCaptures(
    readText('android/app/src/debug/res/values/strings.xml'),
    /js_entry_path.*>(.+)</g,
  );
  expect(findFiles(`${entryPath}.*`)).toEqual(['dev/phone/index.tsx']);
});
