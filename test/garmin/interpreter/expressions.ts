import type { mctree } from '@markw65/prettier-plugin-monkeyc';
import type { CallStack } from './CallStack';
import { applyBinaryOperator, applyUnaryOperator, asBoolean } from './operators';
import { type Reference, referenceElement, referenceMember } from './references';
import type { Scope } from './Scope';
import { callValue, Class, Float, type Value } from './values';
import type { Watchdog } from './Watchdog';

export interface Context {
  scope: Scope;
  watchdog: Watchdog;
  callStack: CallStack;
}

function evaluateLiteral({ value, raw }: mctree.Literal): Value {
  if (typeof value === 'number' && /^\d+\.\d+$/.test(raw)) return new Float(value);
  if (typeof value === 'number' && /^(\d+|0x[\da-f]+)$/i.test(raw)) return value;
  if (typeof value === 'string' && raw.startsWith('"')) return value;
  if (typeof value === 'boolean' || value === null) return value;
  throw new SyntaxError(`Unsupported literal ${raw}`);
}

function resolveReference(
  node: mctree.Identifier | mctree.MemberExpression,
  context: Context,
): Reference {
  if (node.type === 'Identifier') {
    return referenceMember(context.scope.findDeclaringScope(node.name), node.name);
  }
  const object = evaluateExpression(node.object, context);
  return node.computed
    ? referenceElement(object, evaluateExpression(node.property, context))
    : referenceMember(object, node.property.name);
}

export function evaluateExpression(node: mctree.Expression, context: Context): Value {
  context.watchdog.countStep(node);
  const evaluateChild = (child: mctree.Expression) => evaluateExpression(child, context);

  switch (node.type) {
    case 'Literal':
      return evaluateLiteral(node);
    case 'Identifier':
    case 'MemberExpression':
      return resolveReference(node, context).getValue();
    case 'ThisExpression':
      return context.scope.findDeclaringScope('self');
    case 'ArrayExpression':
      if (node.byte) throw new SyntaxError('Unsupported ByteArray literal');
      return node.elements.map(evaluateChild);
    case 'ObjectExpression':
      return new Map(
        node.properties.map(({ key, value }) => [evaluateChild(key), evaluateChild(value)]),
      );
    case 'UnaryExpression':
      if (node.operator === ':') return Symbol.for(node.argument.name);
      return applyUnaryOperator(node.operator, evaluateChild(node.argument));
    case 'BinaryExpression': {
      const left = evaluateChild(node.left);
      if (node.operator === 'as') return left;
      return applyBinaryOperator(node.operator, left, evaluateChild(node.right));
    }
    case 'LogicalExpression':
      return node.operator === '&&' || node.operator === 'and'
        ? asBoolean(evaluateChild(node.left)) && asBoolean(evaluateChild(node.right))
        : asBoolean(evaluateChild(node.left)) || asBoolean(evaluateChild(node.right));
    case 'ConditionalExpression':
      return evaluateChild(asBoolean(evaluateChild(node.test)) ? node.consequent : node.alternate);
    case 'CallExpression':
      return callValue(evaluateChild(node.callee), node.arguments.map(evaluateChild));
    case 'NewExpression': {
      const callee = evaluateChild(node.callee);
      if (!(callee instanceof Class)) throw new TypeError('The operand of "new" is not a class');
      return callValue(callee.construct, node.arguments.map(evaluateChild));
    }
    default:
      throw new SyntaxError(`Unsupported expression ${node.type}`);
  }
}

/** Evaluates an expression whose value is unused. Only there is an assignment supported. */
export function executeExpression(node: mctree.Expression, context: Context) {
  if (node.type === 'AssignmentExpression') {
    const target = resolveReference(node.left, context);
    const operand = evaluateExpression(node.right, context);
    const operator = node.operator.slice(0, -1);
    target.setValue(operator ? applyBinaryOperator(operator, target.getValue(), operand) : operand);
  } else if (node.type === 'UpdateExpression') {
    const target = resolveReference(node.argument, context);
    target.setValue(applyBinaryOperator(node.operator.charAt(0), target.getValue(), 1));
  } else {
    evaluateExpression(node, context);
  }
}
