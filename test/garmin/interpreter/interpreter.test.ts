import { parseMonkeyC } from '../../../scripts/check-monkeyc/parseMonkeyC';
import { CallStack } from './CallStack';
import { loadPrograms } from './declarations';
import { convertToJson } from './json';
import { Scope } from './Scope';
import { Watchdog } from './Watchdog';

function runFunction(body: string, declarations = '') {
  const context = { scope: new Scope(), watchdog: new Watchdog(1_000), callStack: new CallStack() };
  loadPrograms([parseMonkeyC(`${declarations} function main() { ${body} }`, 'Test.mc')], context);
  return convertToJson(context.watchdog.runCallback(() => context.scope.callMember('main')));
}

it.each([
  ['-7 / 2', -3],
  ['7 / 2.0', 3.5],
  ['"a" + 1', 'a1'],
  ['"😀b".find("b")', 1],
  ['"😀bc".substring(1, null)', 'bc'],
  ['{ "a" => 1 }["b"]', null],
  ['false && undeclared', false],
])('evaluates %s to %j', (expression, expected) => {
  expect(runFunction(`return ${expression};`)).toBe(expected);
});

it('gives each instance its own fields', () => {
  const body =
    'var first = new Counter(); first.count++; return [first.count, new Counter().count];';

  expect(runFunction(body, 'class Counter { var count = 0; }')).toEqual([1, 0]);
});

it('catches only the named exception class', () => {
  const body = 'try { throw new First(); } catch (exception instanceof Second) {}';

  expect(() => runFunction(body, 'class First {} class Second {}')).toThrow('Unhandled');
});

it.each([
  ['return 0x7fffffff + 1;', 'does not fit in a Number'],
  ['return 1 / 0;', 'does not fit in a Number'],
  ['return "a" == "a";', 'use equals()'],
  ['return [1][1];', 'out of bounds'],
  ['var text = null; return text.length();', 'unsupported for this receiver'],
  ['if (1) {}', 'Expected a Boolean'],
  ['main(1);', 'takes 0 arguments'],
  ['main();', 'exceeded the stack limit'],
  ['return 1l;', 'Unsupported literal'],
  ['switch (1) { default: }', 'Unsupported statement'],
  ['return new [3];', 'Unsupported expression'],
  ['while (true) {}', 'Test.mc:1: RangeError: A callback exceeded the watchdog limit'],
])('throws for %s', (body, expectedMessage) => {
  expect(() => runFunction(body)).toThrow(expectedMessage);
});
