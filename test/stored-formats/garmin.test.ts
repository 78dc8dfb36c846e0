import { escapeRegExp, omit } from 'es-toolkit';
import storedValues from '../fixtures/stored-formats/garmin-v1/storage.json';
import { SimulatedWatch } from '../garmin/SimulatedWatch';
import { getPageLines, openBook } from '../garmin/testHelpers';

jest.useFakeTimers();

it('opens the stored format of version 1', () => {
  const watch = new SimulatedWatch();
  watch.storage.importJson(storedValues);

  watch.pressButtons('start');

  expect(getPageLines(watch)).toEqual(['Wind', 'The sails filled.']);
});

/** The six numbers of the layout line depend on the phone's pagination, not on the format. */
function matchAnyLayout(payload: string): unknown {
  const pages = escapeRegExp(payload.slice(payload.indexOf('\f')));
  return expect.stringMatching(`^(\\d+ ){5}\\d+${pages}$`);
}

it('writes the stored format of version 1', async () => {
  jest.setSystemTime(1_799_425_000_000);
  const watch = await openBook(['Fog\nThe harbor was closed.\n', 'Wind\nThe sails filled.\n']);

  watch.pressButtons('down');
  watch.holdScreen();

  expect(omit(watch.storage.exportJson(), ['reserve'])).toEqual({
    ...storedValues,
    'payload:1:0': matchAnyLayout(storedValues['payload:1:0']),
    'payload:2:0': matchAnyLayout(storedValues['payload:2:0']),
    'book:b1': { ...storedValues['book:b1'], positionUpdatedAt: Date.now() / 1_000 },
  });
});
