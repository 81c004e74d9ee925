import swiftGrammar from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { spawnSync } from 'node:child_process';
import which from 'which';
import {
  findFiles,
  PROJECT_DIRECTORY,
  readPlist,
  readText,
  readXml,
} from './support/sourceFiles';

registerDynamicLanguage({ swift: swiftGrammar });

/** tree-sitter marks invalid source with an ERROR node, and a missing token with an empty leaf. */
function findErrorNodes(node) {
  const isMissingToken = node.isLeaf() && node.text() === '';
  if (node.kind() === 'ERROR' || isMissingToken) {
    return [`line ${node.range().start.line + 1}: ${node.kind()}`];
  }
  return node.children().flatMap(findErrorNodes);
}

const findSwiftErrors = source => findErrorNodes(parse('swift', source).root());

test.each(['func run() { print(1 }', 'func run() { print(1)'])(
  'the Swift check rejects `%s`',
  source => {
    expect(findSwiftErrors(source)).not.toEqual([]);
  },
);

test.each(findFiles('ios/**/*.swift'))('%s parses as Swift', filePath => {
  expect(findSwiftErrors(readText(filePath))).toEqual([]);
});

test('ktlint accepts the Kotlin sources', () => {
  const { status, stdout } = spawnSync(
    which.sync('ktlint'),
    [
      '--relative',
      '--log-level=error',
      ...findFiles('android/app/src/**/*.kt'),
    ],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
    },
  );
  expect({ status, stdout }).toEqual({ status: 0, stdout: '' });
});

test.each(findFiles('{android/app/src/**/*.xml,ios/**/*.xcscheme}'))(
  '%s is well-formed XML',
  filePath => {
    expect(() => readXml(filePath)).not.toThrow();
  },
);

test.each(findFiles('ios/**/*.{plist,entitlements,xcprivacy}'))(
  '%s is a property list',
  filePath => {
    expect(Object.keys(readPlist(filePath))).not.toEqual([]);
  },
);
