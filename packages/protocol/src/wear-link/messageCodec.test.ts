import { utf8fromString } from '@exodus/bytes/utf8.js';
import { decodeLinkMessage, encodeLinkMessage } from './messageCodec';

it('appends data to the JSON as raw bytes', () => {
  const body = encodeLinkMessage({ type: 'chunk', seq: 0, data: utf8fromString('abc') });

  expect(body).toEqual(utf8fromString('{"type":"chunk","seq":0}\nabc'));
});

it('restores a message whose fields and data contain line feeds', () => {
  const message = { type: 'chunk', title: '春\n雨', data: Uint8Array.of(10, 0, 10) };

  expect(decodeLinkMessage(encodeLinkMessage(message))).toEqual(message);
});

it('restores a message without data', () => {
  expect(decodeLinkMessage(utf8fromString('{"type":"confirm"}'))).toStrictEqual({
    type: 'confirm',
  });
});
