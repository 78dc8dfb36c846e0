import { asScope } from './Scope';
import { Char, Class, Float, formatValue, type Value } from './values';

const ARITHMETIC_OPERATORS: Record<string, (left: number, right: number) => number> = {
  '+': (left, right) => left + right,
  '-': (left, right) => left - right,
  '*': (left, right) => left * right,
  '/': (left, right) => left / right,
  '%': (left, right) => left % right,
  '&': (left, right) => left & right,
  '|': (left, right) => left | right,
  '<<': (left, right) => left << right,
  '>>': (left, right) => left >> right,
};

const COMPARISON_OPERATORS: Record<string, (left: number, right: number) => boolean> = {
  '<': (left, right) => left < right,
  '<=': (left, right) => left <= right,
  '>': (left, right) => left > right,
  '>=': (left, right) => left >= right,
};

export function asNumeric(value: Value) {
  if (typeof value === 'number') return value;
  if (value instanceof Float) return value.value;
  throw new TypeError('Expected a Number or a Float');
}

export function asBoolean(value: Value) {
  if (typeof value !== 'boolean') throw new TypeError('Expected a Boolean');
  return value;
}

/** A watch wraps around on overflow. No caller intends that, so it is an error here. */
function toInt32(value: number) {
  if ((value | 0) !== Math.trunc(value)) throw new RangeError(`${value} does not fit in a Number`);
  return value | 0;
}

function areIdentical(left: Value, right: Value) {
  if (left === null || right === null) return left === right;
  if (typeof left === 'string' || left instanceof Float || left instanceof Char) {
    throw new TypeError('"==" is unsupported for String, Float and Char; use equals()');
  }
  return left === right;
}

export function applyBinaryOperator(operator: string, left: Value, right: Value): Value {
  if (operator === '==') return areIdentical(left, right);
  if (operator === '!=') return !areIdentical(left, right);
  if (operator === 'instanceof' && right instanceof Class) return right.isInstance(left);
  if (operator === 'has' && typeof right === 'symbol') {
    return asScope(left).members.has(right.description ?? '');
  }
  if (operator === '+' && (typeof left === 'string' || typeof right === 'string')) {
    return formatValue(left) + formatValue(right);
  }

  const compare = COMPARISON_OPERATORS[operator];
  if (compare) return compare(asNumeric(left), asNumeric(right));

  const calculate = ARITHMETIC_OPERATORS[operator];
  if (!calculate) throw new SyntaxError(`Unsupported operator "${operator}"`);
  const result = calculate(asNumeric(left), asNumeric(right));
  return left instanceof Float || right instanceof Float ? new Float(result) : toInt32(result);
}

export function applyUnaryOperator(operator: string, operand: Value): Value {
  if (operator === '!') return !asBoolean(operand);
  if (operator === '-') return applyBinaryOperator('-', 0, operand);
  throw new SyntaxError(`Unsupported operator "${operator}"`);
}
