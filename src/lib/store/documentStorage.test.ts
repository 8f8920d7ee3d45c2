import {FakeStorage} from '../../../dev/fakes/FakeStorage';
import {
  listDocumentNames,
  readDocuments,
  writeDocuments,
} from './documentStorage';

const LONG_TEXT = '🧶'.repeat(250_000);

let storage;

beforeEach(async () => {
  storage = new FakeStorage();
  await writeDocuments(storage, 'user', {note: LONG_TEXT});
});

test('a document of several chunks is read back whole', async () => {
  expect(await readDocuments(storage, 'user', ['note'])).toEqual({
    note: LONG_TEXT,
  });
});

test('no chunk splits a surrogate pair', () => {
  expect(
    [...storage.values.values()].map(value => value.isWellFormed()),
  ).toEqual([true, true, true]);
});

test('chunks are not listed as documents', async () => {
  expect(await listDocumentNames(storage, 'user')).toEqual(['note']);
});

test('a shortened document ignores its earlier chunks', async () => {
  await writeDocuments(storage, 'user', {note: 'short'});

  expect(await readDocuments(storage, 'user', ['note'])).toEqual({
    note: 'short',
  });
});

test('deleting a document removes all its chunks', async () => {
  await writeDocuments(storage, 'user', {note: null});

  expect(await storage.getAllKeys()).toEqual([]);
});

test("another scope does not read the user's document", async () => {
  expect(await readDocuments(storage, 'other-user', ['note'])).toEqual({});
});
