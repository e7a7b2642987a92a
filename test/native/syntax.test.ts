import { readFileSync } from 'node:fs';
import { Language, Parser } from 'web-tree-sitter';
import { listFiles, readTextFile } from './projectFiles';

const LANGUAGES = [
  { name: 'swift', pathPattern: /\.swift$/, brokenSource: 'struct Reading { let id: }' },
  { name: 'kotlin', pathPattern: /\.kt$/, brokenSource: 'class Reading { fun getId( }' },
];

function listSyntaxErrors(node) {
  if (!node.hasError) return [];
  const childErrors = node.children.flatMap(listSyntaxErrors);
  return childErrors.length > 0
    ? childErrors
    : [`Line ${node.startPosition.row + 1}: ${node.text}`];
}

beforeAll(() => Parser.init());

describe.each(LANGUAGES)('$name', ({ name, pathPattern, brokenSource }) => {
  const filePaths = ['modules', 'targets'].flatMap((directory) =>
    listFiles(directory, pathPattern),
  );
  let parser;

  beforeAll(async () => {
    const grammarPath = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
    parser = new Parser().setLanguage(await Language.load(readFileSync(grammarPath)));
  });

  test.each(filePaths)('parses %s', (filePath) => {
    expect(listSyntaxErrors(parser.parse(readTextFile(filePath)).rootNode)).toEqual([]);
  });

  test('rejects a broken file', () => {
    expect(listSyntaxErrors(parser.parse(brokenSource).rootNode)).not.toEqual([]);
  });
});
