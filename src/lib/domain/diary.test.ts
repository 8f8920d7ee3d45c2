import {buildProject, buildStep} from '../../../dev/testing/exampleData';
import {getCoverPhotoId, upsertStep} from './diary';

const PROJECT = buildProject();
const EXISTING_STEP = buildStep(PROJECT, {
  date: '2027-01-05',
  createdAt: '2027-01-05T10:00:00Z',
});

test.each([
  [{coverPhotoId: 'chosen', newestPhotoId: 'newest'}, 'chosen'],
  [{newestPhotoId: 'newest'}, 'newest'],
  [{patternPhotoId: 'chart'}, null],
])('the cover of a project with %j is %s', (fields, expectedPhotoId) => {
  expect(getCoverPhotoId(buildProject(fields))).toBe(expectedPhotoId);
});

test.each([
  ['an earlier date', '2027-01-04', 1],
  ['the same date', '2027-01-05', 0],
])('a newer step with %s (%s) has index %i', (_name, date, expectedIndex) => {
  const step = buildStep(PROJECT, {date, createdAt: '2027-01-09T10:00:00Z'});

  expect(upsertStep([EXISTING_STEP], step).indexOf(step)).toBe(expectedIndex);
});
