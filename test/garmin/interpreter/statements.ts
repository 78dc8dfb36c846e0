import type { mctree } from '@markw65/prettier-plugin-monkeyc';
import { type Context, evaluateExpression, executeExpression } from './expressions';
import { asBoolean } from './operators';
import { Scope } from './Scope';
import { ThrownException, type Value } from './values';

/** The value of a `return` statement, or undefined when execution continues. */
type Completion = Value | undefined;

export function getDeclaredName(id: mctree.TypedIdentifier) {
  return id.type === 'Identifier' ? id.name : id.left.name;
}

export function createChildContext({ scope, watchdog, callStack }: Context): Context {
  return { scope: new Scope(scope), watchdog, callStack };
}

function executeBlock(node: mctree.BlockStatement, outerContext: Context): Completion {
  const context = createChildContext(outerContext);
  for (const statement of node.body) {
    const completion = executeStatement(statement, context);
    if (completion !== undefined) return completion;
  }
  return undefined;
}

function executeLoop(
  { init, test, update, body }: Omit<mctree.ForStatement, 'type'>,
  outerContext: Context,
): Completion {
  const context = createChildContext(outerContext);
  if (init?.type === 'VariableDeclaration') executeStatement(init, context);
  else if (init) executeExpression(init, context);

  while (!test || asBoolean(evaluateExpression(test, context))) {
    const completion = executeStatement(body, context);
    if (completion !== undefined) return completion;
    if (update) executeExpression(update, context);
  }
  return undefined;
}

function executeTry({ block, handler, finalizer }: mctree.TryStatement, context: Context) {
  if (finalizer || handler?.type !== 'CatchClause' || handler.param?.type !== 'BinaryExpression') {
    throw new SyntaxError('"try" supports exactly one "catch (name instanceof Class)" clause');
  }
  try {
    return executeBlock(block, context);
  } catch (error) {
    if (!(error instanceof ThrownException)) throw error;
    const catchContext = createChildContext(context);
    catchContext.scope.members.set(handler.param.left.name, error.exception);
    if (!evaluateExpression(handler.param, catchContext)) throw error;
    return executeBlock(handler.body, catchContext);
  }
}

export function executeStatement(node: mctree.Statement, context: Context): Completion {
  context.watchdog.countStep(node);

  switch (node.type) {
    case 'BlockStatement':
      return executeBlock(node, context);
    case 'ExpressionStatement':
      executeExpression(node.expression, context);
      return undefined;
    case 'VariableDeclaration':
      for (const { id, init } of node.declarations) {
        const value = init ? evaluateExpression(init, context) : null;
        context.scope.members.set(getDeclaredName(id), value);
      }
      return undefined;
    case 'IfStatement': {
      const isTrue = asBoolean(evaluateExpression(node.test, context));
      const branch = isTrue ? node.consequent : node.alternate;
      return branch ? executeStatement(branch, context) : undefined;
    }
    case 'ForStatement':
    case 'WhileStatement':
      return executeLoop(node, context);
    case 'ReturnStatement':
      return node.argument ? evaluateExpression(node.argument, context) : null;
    case 'ThrowStatement':
      throw new ThrownException(evaluateExpression(node.argument, context));
    case 'TryStatement':
      return executeTry(node, context);
    default:
      throw new SyntaxError(`Unsupported statement ${node.type}`);
  }
}
