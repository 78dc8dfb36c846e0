import { findTypeErrors } from './findTypeErrors';

// The analyzer loads Prettier, whose dynamic import fails in Jest's module system.
jest.mock('prettier', (): unknown =>
  process.getBuiltinModule('module').createRequire(__filename)('prettier'),
);

function checkFunction(body: string) {
  const imports = 'import Toybox.Graphics; import Toybox.Lang;';
  const signature = 'function measure(dc as Graphics.Dc, text as String?) as Number';
  return findTypeErrors({ 'Test.mc': `${imports} ${signature} { ${body} }` });
}

it('accepts a correct function', async () => {
  expect(await checkFunction('return text != null ? text.length() : 0;')).toEqual([]);
});

it.each([
  ['a misspelled method', 'dc.clean(); return 0;'],
  ['an argument of another type', 'return dc.getTextWidthInPixels(1, Graphics.FONT_TINY);'],
  ['a nullable argument', 'return dc.getTextWidthInPixels(text, Graphics.FONT_TINY);'],
  ['a return value of another type', 'return "0";'],
  ['a missing string resource', 'var id = Rez.Strings.Missing; return 0;'],
])('reports %s', async (_name, body) => {
  expect(await checkFunction(body)).toContainEqual(expect.stringContaining('Test.mc:1:'));
});
