import { readFileSync } from 'node:fs';

import {
  CALIBRATION,
  createHandloadSeed,
  createLargeSeed,
  createObservation,
  createUserData,
} from '../../../test/fakes/records';
import { serializeBackup } from './backupFile';
import { parseBackup } from './parseBackup';

const TEXT = serializeBackup(createUserData(createHandloadSeed()), new Date());

function editBackup(edit) {
  const file = JSON.parse(TEXT);
  edit(file);
  return JSON.stringify(file);
}

const mapObjects = (transform) =>
  JSON.stringify(JSON.parse(TEXT), (_key, value) =>
    value?.constructor === Object ? transform(value) : value,
  );

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  ['no indentation', editBackup(() => {})],
  ['reordered keys', mapObjects((object) => Object.fromEntries(Object.entries(object).reverse()))],
  ['unknown keys', mapObjects((object) => ({ ...object, comment: 'text' }))],
])('a file with %s reads the same', (_variation, text) => {
  expect(parseBackup(text)).toEqual({ ok: true, value: parseBackup(TEXT).value });
});

test.each([
  ['a truncated file', TEXT.slice(0, 400), /cut short/],
  ['an empty file', '', /cut short/],
  ['another app’s JSON', '{"rifles":[]}', /not a Range Card backup/],
  ['a JSON array', '[]', /not a Range Card backup/],
  ['a newer version', editBackup((file) => (file.version = 2)), /newer version/],
  ['a missing version', editBackup((file) => delete file.version), /“version” must be/],
  ['a missing list', editBackup((file) => delete file.rifles), /“rifles” must be a list/],
  [
    'a value out of range',
    editBackup((file) => (file.rifles[0].zeroRangeYd = 601)),
    /rifle “Tikka T3x”, “zeroRangeYd” must be a number from 25 to 600/,
  ],
  [
    'a click value of the other unit',
    editBackup((file) => (file.rifles[0].dialUnit = 'MRAD')),
    /“Tikka T3x”, “clickValue”.*for MRAD/,
  ],
  [
    'a number as text',
    editBackup((file) => (file.customLoads[0].bc = '0.3')),
    /load “.308 handload”, “bc” must be a number/,
  ],
  [
    'a null record',
    editBackup((file) => file.rifles.push(null)),
    /rifle 2 is missing or not valid/,
  ],
  [
    'a missing custom load',
    editBackup((file) => (file.customLoads = [])),
    /“Tikka T3x” uses a load that is missing from this backup/,
  ],
  [
    'an unknown factory load',
    editBackup((file) => (file.rifles[0].loadRef.kind = 'factory')),
    /“Tikka T3x”.*library/,
  ],
  [
    'a repeated id',
    editBackup((file) => file.rifles.push(file.rifles[0])),
    /“Tikka T3x” shares its id/,
  ],
  [
    'too many rifles',
    editBackup((file) => Object.assign(file, createLargeSeed(201, 1))),
    /201 rifles/,
  ],
])('%s is refused with its cause', (_case, text, expectedMessage) => {
  expect(parseBackup(text).message).toMatch(expectedMessage);
});

test('a backup holds no calibration, observation or lookup setting', () => {
  const data = createUserData({
    settings: {
      calibration: CALIBRATION,
      isLookupEnabled: true,
      observation: createObservation(0),
    },
  });
  expect(serializeBackup(data, new Date())).not.toMatch(/calibration|observation|lookup/i);
});

test('the version 1 sample file reads whole', () => {
  const text = readFileSync('test/fixtures/backup-v1.json', 'utf8');
  expect(JSON.parse(text)).toMatchObject(parseBackup(text).value);
});
