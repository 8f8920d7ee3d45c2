import {buildProject, buildYarn} from '../../../dev/testing/exampleData';
import {isProjectMatch} from './textSearch';

const PROJECT = buildProject({
  title: "Robin's 100% wool 목도리",
  notes: 'Head 57 cm',
  yarns: [buildYarn({brand: 'Ístex', line: 'Léttlopi'})],
});

test.each([
  ['a different case', 'ROBIN'],
  ['missing accents', 'lettlopi'],
  ['a typographic apostrophe', 'robin’s'],
  ['words from different fields', ' istex  wool '],
  ['a word of the private notes', '57'],
  ['a Hangul syllable that is still being typed', '목ㄷ'],
])('a query with %s matches', (_name, query) => {
  expect(isProjectMatch(PROJECT, query)).toBe(true);
});

test('a query with one absent word does not match', () => {
  expect(isProjectMatch(PROJECT, 'wool socks')).toBe(false);
});

test('a percent sign is matched as text', () => {
  const project = buildProject({title: '100 day blanket'});

  expect(isProjectMatch(project, '100%')).toBe(false);
});
