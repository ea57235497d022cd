import path from 'node:path';
import { parseSync, transformSync, traverse, type NodePath, type types } from '@babel/core';

const BABEL_CONFIG_PATH = path.resolve(__dirname, '../../babel.config.js');

/** One entry of a worklet's `__closure`. */
export interface Capture {
  name: string;
  /** The compiled expression that reads the value, or null when it is not in module scope. */
  moduleExpression: string | null;
  /** True when the variable is still unassigned at the time the worklet is created. */
  isDeclaredBelow: boolean;
  /** True for a function that is declared without the directive inside a hook or component. */
  isPlainLocalFunction: boolean;
  /** True when the worklet only passes the value to `scheduleOnRN`, which accepts any function. */
  isOnlyScheduled: boolean;
}

export interface CompiledModule {
  code: string;
  captures: Capture[];
  /** The compiled source of each worklet. */
  workletSources: string[];
  /** The keys of the object literals' properties whose value is a function without the directive. */
  plainMethodNames: string[];
}

function isScheduleArgument({ key, parent }: NodePath): boolean {
  return (
    key === 0 && parent.type === 'CallExpression' && 'name' in parent.callee && parent.callee.name === 'scheduleOnRN'
  );
}

/** A compiled worklet is the result of a call, so it never matches. */
function declaresPlainFunction(declaration: NodePath): boolean {
  return declaration.isVariableDeclarator()
    ? declaration.get('init').isFunction()
    : declaration.isFunctionDeclaration();
}

function isWorkletFactory(node: NodePath): node is NodePath<types.FunctionExpression> {
  return node.isFunctionExpression() && node.node.id?.name.endsWith('Factory') === true;
}

/** Excludes a method created inside a worklet, which is on the UI thread already, and the getter of a re-export. */
function isPlainMethod(member: NodePath<types.ObjectMember>): boolean {
  if (member.isObjectProperty() && !member.get('value').isFunction()) return false;
  const call = member.parentPath.parentPath;
  const isReexport = call?.isCallExpression() === true && call.get('callee').matchesPattern('Object.defineProperty');
  return !isReexport && member.findParent(isWorkletFactory) === null;
}

/** When `value` is a parameter of a named function, returns the variables that the module's calls pass for it. */
function listPassedArguments(value: NodePath, variableName: string): NodePath[] {
  const parameter = value.scope.getBinding(variableName)?.path;
  if (parameter?.listKey !== 'params' || parameter.parent.type !== 'FunctionDeclaration') return [];
  const references = value.scope.getBinding(parameter.parent.id?.name ?? '')?.referencePaths ?? [];
  return references
    .filter(({ key }) => key === 'callee')
    .flatMap(({ parentPath }) => (parentPath?.get('arguments') as NodePath[])[Number(parameter.key)] ?? [])
    .filter((argument) => argument.isIdentifier() || argument.isMemberExpression());
}

function describeCapture(factory: NodePath, name: string, argument: NodePath, expression: string): Capture {
  // Excludes the reference in `worklet.__closure = [...]`.
  const references = (factory.scope.getBinding(name)?.referencePaths ?? []).filter(
    ({ scope }) => scope !== factory.scope,
  );
  // An import compiles to a member of a module-level variable.
  const variableName = expression.replace(/\..*/, '');
  const binding = argument.scope.getBinding(variableName);
  const declaration = binding?.path;
  const isModuleScope = binding === undefined || binding.scope.path.isProgram();

  return {
    name,
    moduleExpression: isModuleScope ? expression : null,
    isDeclaredBelow:
      declaration?.isVariableDeclarator() === true &&
      declaration.getFunctionParent() === argument.getFunctionParent() &&
      (declaration.node.end ?? 0) > (argument.node.end ?? 0),
    isPlainLocalFunction: !isModuleScope && declaresPlainFunction(binding.path),
    isOnlyScheduled: references.every(isScheduleArgument),
  };
}

/**
 * Compiles `source` with the app's Babel configuration, which turns each worklet into
 * `(function nameFactory([initData, ...names]) { ... })([initData, ...values])`.
 */
export function compileModule(filePath: string, source: string): CompiledModule {
  const code =
    transformSync(source, { filename: filePath, configFile: BABEL_CONFIG_PATH, envName: 'production' })?.code ?? '';
  const syntaxTree = parseSync(code, { configFile: false });
  if (!syntaxTree) throw new Error(`Babel returned no syntax tree for ${filePath}`);

  const getSource = ({ node }: NodePath): string => code.slice(node.start ?? 0, node.end ?? 0);
  const compiledModule: CompiledModule = { code, captures: [], workletSources: [], plainMethodNames: [] };
  traverse(syntaxTree, {
    ObjectMember(member) {
      if (isPlainMethod(member) && member.node.key.type === 'Identifier') {
        compiledModule.plainMethodNames.push(member.node.key.name);
      }
    },
    CallExpression(call) {
      const factory = call.get('callee');
      if (!isWorkletFactory(factory)) return;

      const names = (factory.node.params[0] as types.ArrayPattern).elements as types.Identifier[];
      const values = (call.get('arguments.0') as NodePath).get('elements') as NodePath[];
      compiledModule.workletSources.push(getSource(factory));
      for (const [index, value] of values.entries()) {
        const name = names[index]?.name ?? '';
        for (const argument of [value, ...listPassedArguments(value, name)]) {
          compiledModule.captures.push(describeCapture(factory, name, argument, getSource(argument)));
        }
      }
    },
  });
  return compiledModule;
}
