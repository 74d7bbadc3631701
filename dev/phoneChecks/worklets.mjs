// Finds mistakes in worklets that the preview and Jest accept, because both run worklets on the JavaScript thread.
import { relative } from 'node:path';
import ts from 'typescript';

/** The Babel plugin turns the function arguments of these calls into worklets. */
const WORKLET_CALLS =
  /^(useAnimated(Style|Props|Reaction|ScrollHandler)|useDerivedValue|useFrameCallback|with(Timing|Spring|Decay|Repeat)|(run|schedule)OnUI(Sync)?|use(Tap|Pan|Pinch|Rotation|Fling|LongPress|Hover|Native|Manual)Gesture)$/;
/** Their first argument runs on the JavaScript thread. */
const JAVASCRIPT_THREAD_CALLS = /^(scheduleOnRN|runOnJS)$/;
const WORKLET_PACKAGES =
  /node_modules\/(typescript|react-native-(reanimated|worklets|gesture-handler)|@shopify\/react-native-skia)\//;
const JAVASCRIPT_THREAD_SOURCES = /\/src\/(runtime|platform|audio)\//;

function visitNodes(node, visit) {
  visit(node);
  ts.forEachChild(node, (child) => visitNodes(child, visit));
}

function containsNode(outer, inner) {
  return ts.findAncestor(inner, (node) => node === outer) !== undefined;
}

function hasWorkletDirective(body) {
  return body?.statements?.[0]?.expression?.text === 'worklet';
}

function findDeclaration(checker, node) {
  const symbol = ts.isShorthandPropertyAssignment(node.parent)
    ? checker.getShorthandAssignmentValueSymbol(node.parent)
    : checker.getSymbolAtLocation(node);
  const target = symbol && symbol.flags & ts.SymbolFlags.Alias ? checker.getAliasedSymbol(symbol) : symbol;
  return target?.valueDeclaration ?? target?.declarations?.[0];
}

/** The function that a declaration defines, directly or through useCallback. */
function getDeclaredFunction(declaration) {
  if (!declaration || ts.isFunctionDeclaration(declaration)) return declaration;
  if (!ts.isVariableDeclaration(declaration) || !declaration.initializer) return undefined;
  const value = declaration.initializer;
  const callback =
    ts.isCallExpression(value) && value.expression.getText() === 'useCallback' ? value.arguments[0] : value;
  return ts.isFunctionLike(callback) ? callback : undefined;
}

/** The functions of one argument that the plugin converts. It follows a name only within its own file. */
function listCallbacks(checker, node) {
  if (ts.isFunctionLike(node)) return [node];
  if (ts.isIdentifier(node)) {
    const callback = getDeclaredFunction(findDeclaration(checker, node));
    return callback?.getSourceFile() === node.getSourceFile() && !ts.isCallExpression(callback.parent)
      ? [callback]
      : [];
  }
  if (!ts.isObjectLiteralExpression(node) || /\brunOnJS: true/.test(node.getText())) return [];
  return node.properties.flatMap((property) =>
    listCallbacks(
      checker,
      ts.isShorthandPropertyAssignment(property) ? property.name : (property.initializer ?? property),
    ),
  );
}

function findWorklets(checker, sourceFiles) {
  const worklets = new Set();
  for (const sourceFile of sourceFiles) {
    if (hasWorkletDirective(sourceFile))
      sourceFile.statements.filter(ts.isFunctionDeclaration).forEach((node) => worklets.add(node));
    visitNodes(sourceFile, (node) => {
      if (ts.isFunctionLike(node) && hasWorkletDirective(node.body)) worklets.add(node);
      if (!ts.isCallExpression(node) || !WORKLET_CALLS.test(node.expression.getText())) return;
      node.arguments
        .flatMap((argument) => listCallbacks(checker, argument))
        .forEach((callback) => worklets.add(callback));
    });
  }
  return worklets;
}

/** Returns what is wrong with the use of `identifier` inside `worklet`, if anything. */
function describeProblem(checker, worklets, worklet, identifier) {
  const { parent } = identifier;
  const declaration = findDeclaration(checker, identifier);
  if (!declaration || containsNode(worklet, declaration) || ts.findAncestor(identifier, ts.isTypeNode))
    return undefined;
  if (WORKLET_PACKAGES.test(declaration.getSourceFile().fileName)) return undefined;
  if (ts.isCallExpression(parent) && JAVASCRIPT_THREAD_CALLS.test(parent.expression.getText()))
    return undefined;

  const isMember = ts.isPropertyAccessExpression(parent) && parent.name === identifier;
  const isVariable =
    !isMember && (ts.isVariableDeclaration(declaration) || ts.isFunctionDeclaration(declaration));
  if (isVariable && worklet.parameters.some((parameter) => containsNode(parameter, identifier))) {
    return 'is a default value, which is read before the closure is unpacked';
  }
  const isSameScope =
    ts.findAncestor(declaration.parent, ts.isFunctionLike) ===
    ts.findAncestor(worklet.parent, ts.isFunctionLike);
  if (
    isVariable &&
    isSameScope &&
    declaration.getSourceFile() === worklet.getSourceFile() &&
    declaration.pos > worklet.pos
  ) {
    return 'is defined below the worklet, which captures it as undefined';
  }
  const declaredFunction = getDeclaredFunction(declaration);
  if (declaredFunction) return worklets.has(declaredFunction) ? undefined : 'is not a worklet';

  const call = isMember ? parent.parent : parent;
  if (!ts.isCallExpression(call) || call.expression !== (isMember ? parent : identifier)) return undefined;
  const origin = checker.getResolvedSignature(call)?.declaration?.getSourceFile().fileName ?? '';
  const isForeign = origin.includes('node_modules/') && !WORKLET_PACKAGES.test(origin);
  return isForeign || JAVASCRIPT_THREAD_SOURCES.test(origin) ? 'belongs to the JavaScript thread' : undefined;
}

export function checkWorklets() {
  const { fileNames, options } = ts.getParsedCommandLineOfConfigFile('tsconfig.json', {}, ts.sys);
  const program = ts.createProgram(fileNames, options);
  const checker = program.getTypeChecker();
  const worklets = findWorklets(
    checker,
    fileNames.map((name) => program.getSourceFile(name)),
  );
  const problems = new Set();
  for (const worklet of worklets) {
    const sourceFile = worklet.getSourceFile();
    visitNodes(worklet, (node) => {
      const problem = ts.isIdentifier(node) && describeProblem(checker, worklets, worklet, node);
      if (!problem) return;
      const { line } = sourceFile.getLineAndCharacterOfPosition(node.getStart());
      problems.add(
        `${relative('.', sourceFile.fileName)}:${line + 1}: in a worklet, ${node.text} ${problem}`,
      );
    });
  }
  return [...problems];
}
