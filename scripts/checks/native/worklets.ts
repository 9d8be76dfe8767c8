// A browser runs worklets as ordinary functions. On a phone, a worklet that calls an ordinary
// function, or one defined later in its module, crashes the UI thread.
import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import ts from 'typescript';

/** Calls whose function arguments the Babel plugin converts to worklets. */
const WORKLET_HOOK_PATTERN = /^use(Animated(Style|Props|Reaction)|DerivedValue)$/;
const GESTURE_CALLBACK_PATTERN = /^Gesture\.[^]*\.on[A-Z]\w+$/;

function isWorklet(node: ts.Node): boolean {
  if (!ts.isFunctionLike(node) || !('body' in node)) return false;
  if (node.body && ts.isBlock(node.body) && node.body.statements[0]?.getText() === "'worklet';")
    return true;
  const callee = ts.isCallExpression(node.parent) ? node.parent.expression.getText() : '';
  return WORKLET_HOOK_PATTERN.test(callee) || GESTURE_CALLBACK_PATTERN.test(callee);
}

/** Returns the function of the app's own source that `identifier` names, if there is one. */
function findAppFunction(identifier: ts.Identifier, checker: ts.TypeChecker): ts.Node | undefined {
  const declaration = checker.getTypeAtLocation(identifier).getCallSignatures()[0]?.declaration;
  const isAppSource = declaration && !declaration.getSourceFile().isDeclarationFile;
  return isAppSource && 'body' in declaration ? declaration : undefined;
}

test('worklets refer only to worklets that are already defined', () => {
  const { options } = ts.parseJsonConfigFileContent(
    { extends: './tsconfig.json', files: ['index.ts'], include: [] },
    ts.sys,
    process.cwd(),
  );
  const program = ts.createProgram(['index.ts'], options);
  const checker = program.getTypeChecker();
  const violations: string[] = [];
  let referenceCount = 0;

  function checkReference(identifier: ts.Identifier, worklet: ts.Node): void {
    const target = findAppFunction(identifier, checker);
    if (!target || ts.findAncestor(target, (ancestor) => ancestor === worklet)) return;
    referenceCount += 1;
    const file = worklet.getSourceFile();
    if (
      !isWorklet(target) ||
      (target.getSourceFile() === file &&
        target.pos > worklet.pos &&
        target.parent === worklet.parent)
    ) {
      violations.push(`${path.relative('.', file.fileName)}: ${identifier.text}`);
    }
  }

  function visitNode(node: ts.Node, outerWorklet?: ts.Node): void {
    const worklet = outerWorklet ?? (isWorklet(node) ? node : undefined);
    if (worklet && ts.isIdentifier(node) && ts.isCallExpression(node.parent)) {
      const isScheduled = /^(scheduleOnRN|runOnJS)$/.test(node.parent.expression.getText());
      if (!isScheduled) checkReference(node, worklet);
    }
    node.forEachChild((child) => visitNode(child, worklet));
  }

  for (const file of program.getSourceFiles()) {
    // Gestures with `runOnJS(true)` never run on the UI thread.
    if (!file.fileName.includes('node_modules') && !file.text.includes('.runOnJS(true)'))
      visitNode(file);
  }
  assert.ok(referenceCount > 0);
  assert.deepEqual(violations, []);
});
