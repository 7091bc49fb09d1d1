import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { XMLValidator } from 'fast-xml-parser';
import { KOTLIN_MODULE_DIRECTORY, listFiles, readText, SWIFT_MODULE_DIRECTORY } from './projectFiles';

const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Soegana',
  'ios/SoeganaExtension',
  KOTLIN_MODULE_DIRECTORY,
  SWIFT_MODULE_DIRECTORY,
];

registerDynamicLanguage({ kotlin, swift });

function listSources(pathPattern: RegExp) {
  return SOURCE_DIRECTORIES.flatMap(directory => listFiles(directory, pathPattern));
}

/** The parser marks unexpected text with an ERROR node and a missing token with an empty leaf. */
function findErrorLines(node: SgNode): number[] {
  const isError = node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '');
  return isError ? [node.range().start.line + 1] : node.children().flatMap(findErrorLines);
}

describe.each([
  { language: 'swift', pathPattern: /\.swift$/, invalidSource: 'func read( {' },
  { language: 'kotlin', pathPattern: /\.kt$/, invalidSource: 'fun read() { print(1 }' },
])('$language syntax', ({ language, pathPattern, invalidSource }) => {
  test('the check detects invalid source', () => {
    expect(findErrorLines(parse(language, invalidSource).root())).toContain(1);
  });

  test.each(listSources(pathPattern))('%s is valid', path => {
    expect(findErrorLines(parse(language, readText(path)).root())).toEqual([]);
  });
});

test.each(listSources(/\.(entitlements|plist|storyboard|xcprivacy|xml)$/))('%s is well-formed XML', path => {
  expect(XMLValidator.validate(readText(path))).toBe(true);
});
