import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/** True for an attribute, property or variable such as className or contentContainerClassName. */
function isClassNameDeclaration(node: ts.Node): boolean {
  return (
    (ts.isJsxAttribute(node) ||
      ts.isPropertyAssignment(node) ||
      ts.isVariableDeclaration(node)) &&
    /className$/i.test(node.name.getText())
  );
}

function collectClassNames(node: ts.Node): string[] {
  if (!ts.isStringLiteral(node) && !ts.isTemplateLiteralToken(node)) {
    return node.getChildren().flatMap(collectClassNames);
  }
  const isComparisonOperand = ts.isBinaryExpression(node.parent);
  return !isComparisonOperand && ts.findAncestor(node, isClassNameDeclaration)
    ? node.text.split(/\s+/).filter(Boolean)
    : [];
}

/** Returns the distinct Tailwind classes of the components under sourceDirectory. */
export function listClassNames(sourceDirectory: string): string[] {
  const classNames = readdirSync(sourceDirectory, {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => fileName.endsWith('.tsx'))
    .flatMap(fileName =>
      collectClassNames(
        ts.createSourceFile(
          fileName,
          readFileSync(path.join(sourceDirectory, fileName), 'utf8'),
          ts.ScriptTarget.Latest,
          true,
        ),
      ),
    );
  return [...new Set(classNames)];
}
