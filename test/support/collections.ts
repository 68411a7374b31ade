import { readFileSync } from 'node:fs';
import { inRepository } from '@urjapath/dev-server/launch/paths';
import ts from 'typescript';

interface ServerCollection {
  /** The path, with an asterisk for each parent document id. */
  path: string;
  fieldNames: string[];
}

/** Null for a path of type `string`, which refers to a collection that is declared elsewhere. */
function getPathPattern(argument: ts.Expression, checker: ts.TypeChecker): string | null {
  if (ts.isTemplateExpression(argument)) {
    const parts = [argument.head, ...argument.templateSpans.map((span) => span.literal)];
    return parts.map((part) => part.text).join('*');
  }
  const type = checker.getTypeAtLocation(argument);
  return type.isStringLiteral() ? type.value : null;
}

/** Every `collection<Doc>(path)` declaration in the server's source. */
export function findServerCollections(): ServerCollection[] {
  const program = ts.createProgram([inRepository('functions/src/index.ts')], {
    module: ts.ModuleKind.Preserve,
    types: [],
  });
  const checker = program.getTypeChecker();
  const collections: ServerCollection[] = [];

  function visitNode(node: ts.Node): void {
    if (ts.isCallExpression(node) && node.expression.getText() === 'collection') {
      const documentType = checker.getTypeFromTypeNode(node.typeArguments![0]!);
      const fieldNames = documentType.getProperties().map(({ name }) => name);
      const path = getPathPattern(node.arguments[0]!, checker);
      if (path) collections.push({ path, fieldNames });
    }
    ts.forEachChild(node, visitNode);
  }

  for (const file of program.getSourceFiles()) {
    if (file.fileName.startsWith(inRepository('functions/src'))) visitNode(file);
  }
  return collections;
}

/** The path pattern of every collection that has a `match` block in firestore.rules. */
export function findRuleCollections(): string[] {
  const source = readFileSync(inRepository('firestore.rules'), 'utf8');
  const ancestors: string[] = [];
  return [...source.matchAll(/^ {4}( *)match \/([^/\s]+)/gm)].map(([, indent, name]) => {
    ancestors.splice(indent!.length / 2, Infinity, name!);
    return ancestors.join('/*/');
  });
}
