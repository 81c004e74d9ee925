import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { codegenConfig } from '../../package.json';
import {
  findCaptures,
  findFiles,
  PROJECT_DIRECTORY,
  readAllText,
  readText,
} from './support/sourceFiles';

const SPEC_NAMES = findFiles('src/modules/Native*.ts').map(filePath =>
  path.basename(filePath, '.ts'),
);
const IOS_SPEC_NAMES = SPEC_NAMES.filter(name => !name.endsWith('Android'));
const KOTLIN_TYPES = { void: 'Unit', double: 'Double', boolean: 'Boolean' };

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'unlatch-codegen-'));

function runNodeScript(...scriptArguments) {
  execFileSync(process.execPath, scriptArguments, { cwd: PROJECT_DIRECTORY });
}

// The React Native Gradle plugin runs these two scripts. `react-native codegen` ignores javaPackageName.
beforeAll(() => {
  const schemaPath = path.join(outputDirectory, 'schema.json');
  runNodeScript(
    'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
    schemaPath,
    codegenConfig.jsSrcsDir,
  );
  for (const platform of ['android', 'ios']) {
    runNodeScript(
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${platform}`,
      `--schemaPath=${schemaPath}`,
      `--outputDir=${outputDirectory}`,
      `--libraryName=${codegenConfig.name}`,
      `--libraryType=${codegenConfig.type}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    );
  }
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

function findSourceContaining(pattern, text) {
  const source = findFiles(pattern)
    .map(readText)
    .find(candidate => candidate.includes(text));
  if (source === undefined) {
    throw new Error(`No file that matches ${pattern} contains "${text}"`);
  }
  return source;
}

describe.each(SPEC_NAMES)('%s on Android', specName => {
  const { javaPackageName } = codegenConfig.android;
  const kotlinSource = findSourceContaining(
    'android/app/src/**/*.kt',
    `: ${specName}Spec(`,
  );

  /** Converts `void run(String id)` to `run(id: String): Unit`. */
  function convertJavaSignature(signature) {
    const [, returnType, name, parameters] = /(\w+) (\w+)\((.*)\)/.exec(
      signature,
    );
    const convertType = type => KOTLIN_TYPES[type] ?? type;
    const kotlinParameters = parameters.replace(
      /(\w+) (\w+)/g,
      (_match, type, parameterName) => `${parameterName}: ${convertType(type)}`,
    );
    return `${name}(${kotlinParameters}): ${convertType(returnType)}`;
  }

  test('the module overrides each generated method with the same signature', () => {
    const javaSource = readText(
      path.join(
        outputDirectory,
        'java',
        ...javaPackageName.split('.'),
        `${specName}Spec.java`,
      ),
    );
    const expectedSignatures = findCaptures(
      javaSource,
      /public abstract (.+\));/g,
    ).map(convertJavaSignature);
    const signatures = findCaptures(
      kotlinSource,
      /override fun (\w+\(.*?\)(?:: \w+)?)/g,
    ).map(signature =>
      signature.endsWith(')') ? `${signature}: Unit` : signature,
    );
    expect(expectedSignatures).not.toEqual([]);
    expect(signatures).toEqual(expect.arrayContaining(expectedSignatures));
  });

  test('the module imports the generated class', () => {
    expect(kotlinSource).toContain(`import ${javaPackageName}.${specName}Spec`);
  });

  test('UnlatchPackage registers the module', () => {
    const [className] = findCaptures(kotlinSource, /^class (\w+Module)/gm);
    expect(readAllText('android/app/src/**/UnlatchPackage.kt')).toContain(
      `${specName}Spec.NAME to ::${className}`,
    );
  });
});

describe.each(IOS_SPEC_NAMES)('%s on iOS', specName => {
  const source = findSourceContaining(
    'ios/**/*.mm',
    `: ${specName}SpecBase <${specName}Spec`,
  );
  const [moduleName] = findCaptures(
    readText(`src/modules/${specName}.ts`),
    /getEnforcing<Spec>\(\s*'(\w+)'/g,
  );

  function findMethodSignatures(text) {
    return findCaptures(text, /^- ([^;{]+)/gm).map(signature =>
      signature.replace(/\s+/g, ' ').trim(),
    );
  }

  test('the module implements each generated method with the same signature', () => {
    const header = readText(
      path.join(outputDirectory, codegenConfig.name, `${codegenConfig.name}.h`),
    );
    const [protocol] = findCaptures(
      header,
      new RegExp(`@protocol ${specName}Spec (.*?)@end`, 'gs'),
    );
    const expectedSignatures = findMethodSignatures(protocol);
    expect(expectedSignatures).not.toEqual([]);
    expect(findMethodSignatures(source)).toEqual(
      expect.arrayContaining(expectedSignatures),
    );
  });

  test('the module returns its name and its generated JSI class', () => {
    expect(source).toContain(`return @"${moduleName}";`);
    expect(source).toContain(`<facebook::react::${specName}SpecJSI>`);
  });

  test('codegenConfig registers the module', () => {
    const [className] = findCaptures(source, /@implementation (\w+)/g);
    expect(codegenConfig.ios.modulesProvider[moduleName]).toBe(className);
  });
});

describe('event names', () => {
  const expectedNames = findCaptures(
    readText('src/services/native/nativeEvents.ts'),
    /'([a-z]+[A-Z]\w+)'/g,
  );

  test('Kotlin declares those of TypeScript', () => {
    expect(
      findCaptures(
        readAllText('android/app/src/**/EventQueue.kt'),
        /\("(\w+)"\)/g,
      ),
    ).toEqual(expectedNames);
  });

  test('Swift declares those of TypeScript', () => {
    expect(
      findCaptures(readText('ios/Shared/EventQueue.swift'), /case (\w+)/g),
    ).toEqual(expectedNames);
  });
});
