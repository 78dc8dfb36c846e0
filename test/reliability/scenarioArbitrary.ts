import fc from 'fast-check';
import { generateProse } from '../support/generateBook';

const faultRate = fc.constantFrom(0, 0, 0.01, 0.05, 0.2);

const chapterText = fc
  .record({
    heading: fc.constantFrom('Chapter', '第一章 春雨', 'Глава', 'Crew 👩‍🚀'),
    // The longest chapters have two parts.
    length: fc.constantFrom(0, 300, 300, 1_500, 1_500, 4_000, 17_000),
    seed: fc.nat(1_000),
  })
  .map(({ heading, length, seed }) => `${heading} ${seed}\n${generateProse(length, seed)}\n`);

export const scenarioArbitrary = fc.record({
  chapterTexts: fc.array(chapterText, { minLength: 2, maxLength: 8 }),
  payloadFormat: fc.constantFrom('deflate', 'plainText'),
  windowBytes: fc.constantFrom(0, 2_048, 32_768),
  chunkSizeBytes: fc.constantFrom(256, 1_024, 8_192),
  chaptersPerSend: fc.integer({ min: 1, max: 5 }),
  /** What happens to the first chapter after the watch has stored it. */
  edit: fc.constantFrom('none', 'rename', 'merge', 'split'),
  rates: fc.record({
    loss: faultRate,
    duplication: faultRate,
    delay: faultRate,
    corruption: faultRate,
    interruption: fc.constantFrom(0, 0.01, 0.05, 0.2),
  }),
  faultSeed: fc.noBias(fc.nat()),
});

export type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
