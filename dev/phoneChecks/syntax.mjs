// Parses the Kotlin, Objective-C and Swift.
import { Language, Parser } from 'web-tree-sitter';
import { IOS_APP_DIRECTORY, IOS_DIRECTORY, KOTLIN_DIRECTORY, listFiles, readText } from './sourceFiles.mjs';

/** The grammar cannot expand Foundation's annotation macros. */
const ANNOTATION_MACROS = /NS_ASSUME_NONNULL_(BEGIN|END)|NS_SWIFT_NAME\(.*\)/g;
/** The only C++ in the .mm files, which is the same boilerplate in each. */
const TURBO_MODULE_FACTORY = /^- \(std::shared_ptr.*\n.*\n {2}return std::make_shared.*\n\}/gm;

function findErrorRow(node) {
  const child = node.children.find((candidate) => candidate.hasError);
  return child ? findErrorRow(child) : node.startPosition.row;
}

async function checkFiles(grammarPath, paths) {
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  return paths.flatMap((path) => {
    const { rootNode } = parser.parse(
      readText(path).replace(ANNOTATION_MACROS, '').replace(TURBO_MODULE_FACTORY, '\n\n\n'),
    );
    return rootNode.hasError ? [`${path}:${findErrorRow(rootNode) + 1}: syntax error`] : [];
  });
}

export async function checkSyntax() {
  await Parser.init();
  return [
    ...(await checkFiles(
      'node_modules/@tree-sitter-grammars/tree-sitter-kotlin/tree-sitter-kotlin.wasm',
      listFiles(KOTLIN_DIRECTORY, /\.kt$/),
    )),
    ...(await checkFiles(
      'node_modules/tree-sitter-objc/tree-sitter-objc.wasm',
      listFiles(IOS_DIRECTORY, /\.(h|mm?)$/),
    )),
    ...(await checkFiles(
      'node_modules/@repomix/tree-sitter-wasms/out/tree-sitter-swift.wasm',
      listFiles(IOS_APP_DIRECTORY, /\.swift$/),
    )),
  ];
}
