import type { mctree } from '@markw65/prettier-plugin-monkeyc';
import { memoize } from 'es-toolkit';
import { countLocalVariables } from './CallStack';
import { type Context, evaluateExpression } from './expressions';
import { createScope, Scope } from './Scope';
import { createChildContext, executeStatement, getDeclaredName } from './statements';
import { Class, type Value } from './values';

type Declaration = mctree.Statement | mctree.ImportStatement;

const getLocalVariableCount = memoize(countLocalVariables);

function createFunction({ id, params, body }: mctree.FunctionDeclaration, outerContext: Context) {
  if (!body) throw new SyntaxError(`Function "${id.name}" has no body`);
  const parameterNames = params.map(getDeclaredName);
  return (...args: Value[]) => {
    if (args.length !== params.length) {
      throw new TypeError(`${id.name} takes ${params.length} arguments, got ${args.length}`);
    }
    const context = createChildContext(outerContext);
    parameterNames.forEach((name, index) => context.scope.members.set(name, args[index] ?? null));
    const variableCount = params.length + getLocalVariableCount(body);
    return context.callStack.runFrame(variableCount, () => executeStatement(body, context));
  };
}

/** Implements `Object.method`, which cannot look up a private function. */
function createMethod({ scope, callStack }: Context, node: mctree.ClassDeclaration, name: string) {
  const isPublic = node.body.body.some(
    ({ item }) => item.type === 'FunctionDeclaration' && item.id.name === name && !item.attrs,
  );
  if (!isPublic) throw new ReferenceError(`${node.id.name} has no public function "${name}"`);
  return createScope({
    invoke: (...args: Value[]) =>
      callStack.runFrame(args.length, () => scope.callMember(name, ...args)),
  });
}

/** A superclass must be a Toybox class. It contributes only an empty `initialize`. */
function createClass(node: mctree.ClassDeclaration, outerContext: Context) {
  const classContext = createChildContext(outerContext);
  if (node.superClass?.type === 'Identifier') {
    throw new SyntaxError(`Unsupported superclass "${node.superClass.name}"`);
  }
  if (node.superClass) {
    evaluateExpression(node.superClass, outerContext);
    const superClassMembers = createScope({ initialize: () => null });
    classContext.scope.members.set(node.superClass.property.name, superClassMembers);
  }

  function constructInstance(...args: Value[]) {
    const context = createChildContext(classContext);
    const instance = context.scope;
    instance.members.set('self', instance);
    instance.members.set('initialize', () => null);
    instance.members.set('method', (name: symbol) =>
      createMethod(context, node, name.description ?? ''),
    );
    for (const { item } of node.body.body) executeDeclaration(item, context);
    instance.callMember('initialize', ...args);
    return instance;
  }
  const isInstance = (value: Value) =>
    value instanceof Scope && value.parent === classContext.scope;
  return new Class(isInstance, constructInstance);
}

function executeDeclaration(node: Declaration, context: Context) {
  const { members } = context.scope;
  if ('attrs' in node && node.attrs?.access?.includes('static')) {
    throw new SyntaxError('Unsupported static member');
  }

  switch (node.type) {
    // The type checker verifies these. At run time every Toybox module is a global.
    case 'ImportModule':
    case 'TypedefDeclaration':
      break;
    case 'FunctionDeclaration':
      members.set(node.id.name, createFunction(node, context));
      break;
    case 'ClassDeclaration':
      members.set(node.id.name, createClass(node, context));
      break;
    case 'ModuleDeclaration': {
      const moduleContext = createChildContext(context);
      members.set(node.id.name, moduleContext.scope);
      for (const declaration of node.body.body) executeDeclaration(declaration, moduleContext);
      break;
    }
    case 'VariableDeclaration':
      executeStatement(node, context);
      break;
    default:
      throw new SyntaxError(`Unsupported declaration ${node.type}`);
  }
}

/** Adds the top-level declarations of `programs` to `context.scope`. */
export function loadPrograms(programs: mctree.Program[], context: Context) {
  for (const declaration of programs.flatMap((program) => program.body)) {
    executeDeclaration(declaration, context);
  }
}
