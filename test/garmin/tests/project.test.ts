import { GARMIN_LINK_OPTIONS } from '@reader/phone/src/native/garmin/linkOptions';
import { mapValues } from 'es-toolkit';
import { readFileSync } from 'node:fs';
import { READER_DIRECTORY, readReaderStrings } from '../../../scripts/check-monkeyc/readerProject';

it('has the app id that the phone addresses', () => {
  const manifest = readFileSync(`${READER_DIRECTORY}/manifest.xml`, 'utf8');

  expect(manifest).toContain(`id="${GARMIN_LINK_OPTIONS.appId}"`);
});

it('has each string with the same parameters in English and Chinese', () => {
  const findParameters = (text: string) => text.match(/\$\d\$/g);

  expect(mapValues(readReaderStrings('zhs'), findParameters)).toEqual(
    mapValues(readReaderStrings('eng'), findParameters),
  );
});
