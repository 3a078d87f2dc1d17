import typescript from 'typescript';
import { expect, it } from 'vitest';

import { resources } from '@/lib/i18n/resources';

const APP_DIRECTORY = 'apps/mobile';
const PLURAL_SUFFIX = /_(zero|one|other)$/;

function listKeys(node, prefix) {
  return Object.entries(node).flatMap(([name, child]) =>
    typeof child === 'string' ? [prefix + name.replace(PLURAL_SUFFIX, '')] : listKeys(child, `${prefix}${name}.`),
  );
}

function createAppProgram() {
  const { config } = typescript.readConfigFile(`${APP_DIRECTORY}/tsconfig.json`, typescript.sys.readFile);
  const directory = typescript.sys.resolvePath(APP_DIRECTORY);
  const { fileNames, options } = typescript.parseJsonConfigFileContent(config, typescript.sys, directory);
  return typescript.createProgram(fileNames, options);
}

function listStringValues(type) {
  return (type.isUnion() ? type.types : [type]).map(({ value }) => value);
}

/** The types give every value of a computed key, and the default namespace of each `t`. */
function listKeysOfCall(checker, call) {
  const brand = checker.getTypeAtLocation(call.expression).getProperty('$TFunctionBrand');
  if (!brand) return [];
  const [namespace] = listStringValues(checker.getTypeOfSymbol(brand));
  const keys = listStringValues(checker.getTypeAtLocation(call.arguments[0]));
  return keys.map((key) => (key?.includes(':') ? key : `${namespace}:${key}`));
}

function findUsedKeys() {
  const program = createAppProgram();
  const checker = program.getTypeChecker();
  const usedKeys = new Set();

  function visitNode(node) {
    if (typescript.isCallExpression(node) && /(^|\.)t$/.test(node.expression.getText())) {
      for (const key of listKeysOfCall(checker, node)) usedKeys.add(key);
    }
    node.forEachChild(visitNode);
  }

  for (const fileName of program.getRootFileNames()) visitNode(program.getSourceFile(fileName));
  return usedKeys;
}

it('uses every translation key', { timeout: 600_000 }, () => {
  const usedKeys = findUsedKeys();
  const definedKeys = Object.entries(resources.en).flatMap(([namespace, texts]) => listKeys(texts, `${namespace}:`));

  expect(definedKeys.filter((key) => !usedKeys.has(key))).toEqual([]);
});
