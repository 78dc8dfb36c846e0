import fc from 'fast-check';
import { LineBreaker } from 'linebreak';
import { findLastBreak } from './breakOpportunities';

it('finds the same break as the library finds in the whole text', () => {
  const unit = fc.oneof(
    fc.constantFrom('fog', 'Всё', '雨', ' '),
    fc.constantFrom(...Array.from(',.;:!?，。、：；！？“”’«»「」()—-1のっょ')),
  );

  fc.assert(
    fc.property(fc.string({ unit, minLength: 2 }), fc.nat(), (text, seed) => {
      const maxOffset = seed % text.length;
      const expected = [...new LineBreaker(text)].findLast(({ position }) => position <= maxOffset);

      expect(findLastBreak(text, 0, maxOffset)).toBe(expected?.position ?? null);
    }),
    { numRuns: 5_000 },
  );
});
