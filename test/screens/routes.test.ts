import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import ts from 'typescript';
import { expect, test } from 'vitest';

function nodesIn(folder: string, files: RegExp): ts.Node[] {
  const nodes: ts.Node[] = [];
  const collect = (node: ts.Node): void => void (nodes.push(node) && node.forEachChild(collect));
  const root = join(import.meta.dirname, folder);
  for (const name of readdirSync(root, { recursive: true, encoding: 'utf8' })) {
    if (!files.test(name)) continue;
    const source = readFileSync(join(root, name), 'utf8');
    collect(ts.createSourceFile(name, source, ts.ScriptTarget.Latest, true));
  }
  return nodes;
}

// `see` fails unless the navigator is at the route that it names, so naming one is visiting it.
test('the tours visit every route of the navigators', () => {
  const ofFeatures = nodesIn('../../app/src/features', /\bscreens\.ts$/)
    .filter((node) => ts.isPropertyAssignment(node) || ts.isShorthandPropertyAssignment(node))
    .map(({ name }) => name.getText());
  const ofNavigators = nodesIn('../../app/src/navigation', /\.tsx$/)
    .filter(ts.isJsxOpeningLikeElement)
    .flatMap((element) => /^<\w+\.Screen\s+name="(\w+)"/.exec(element.getText())?.[1] ?? []);
  const visited = nodesIn('.', /\.spec\.ts$/)
    .filter(ts.isCallExpression)
    .filter(({ expression }) => expression.getText() === 'see')
    .map((call) => (call.arguments[0] as ts.StringLiteral).text);

  const routes = [...ofFeatures, ...ofNavigators].filter((name) => name !== 'Home');
  expect(routes).toEqual(expect.arrayContaining(['SignIn', 'Questions', 'Room']));
  expect(routes.filter((name) => !visited.includes(name))).toEqual([]);
});
