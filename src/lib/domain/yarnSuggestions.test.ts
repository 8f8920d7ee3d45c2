import {buildProject, buildYarn} from '../../../dev/testing/exampleData';
import {getYarnSuggestions} from './yarnSuggestions';

const RIOS = buildYarn({brand: 'Malabrigo', line: 'Rios'});
const SISU = buildYarn({brand: 'Sandnes Garn', line: 'Sisu'});
const PROJECTS = [
  buildProject({yarns: [RIOS, SISU]}),
  buildProject({yarns: [{...RIOS, brand: 'malabrigo', dyeLot: '0412'}]}),
];

test('a yarn of several projects is suggested once', () => {
  expect(getYarnSuggestions(PROJECTS, '').yarns).toEqual([RIOS, SISU]);
});

test('typing narrows the suggestions to the matching brand', () => {
  expect(getYarnSuggestions(PROJECTS, 'mal')).toEqual({
    brands: ['Malabrigo'],
    yarns: [RIOS],
  });
});

test('a brand that is typed in full is not suggested', () => {
  expect(getYarnSuggestions(PROJECTS, 'Malabrigo').brands).toEqual([]);
});
