import {buildProject, buildStep} from '../../../dev/testing/exampleData';
import {countProjectDays, getFirstAndLastPhoto} from './projectSummary';

const PROJECT = buildProject({endDate: '2027-01-09'});

test('the first and last photo skip steps without photos', () => {
  const steps = [
    buildStep(PROJECT, {date: '2027-01-09'}),
    buildStep(PROJECT, {date: '2027-01-08', photoIds: ['crown', 'blocked']}),
    buildStep(PROJECT, {date: '2027-01-02', photoIds: ['yarn', 'brim']}),
    buildStep(PROJECT, {date: '2027-01-01'}),
  ];

  expect(getFirstAndLastPhoto(steps)).toEqual({
    first: {photoId: 'yarn', date: '2027-01-02'},
    last: {photoId: 'blocked', date: '2027-01-08'},
  });
});

test('a single photo is not compared with itself', () => {
  const steps = [buildStep(PROJECT, {photoIds: ['yarn']})];

  expect(getFirstAndLastPhoto(steps)).toBeNull();
});

test('a project that starts and ends on one date took 1 day', () => {
  expect(countProjectDays({...PROJECT, startDate: '2027-01-09'}, [])).toBe(1);
});

test('the oldest step replaces a missing start date', () => {
  const steps = [buildStep(PROJECT, {date: '2027-01-01'})];

  expect(countProjectDays(PROJECT, steps)).toBe(9);
});

test('the day count is unknown without a start date or steps', () => {
  expect(countProjectDays(PROJECT, [])).toBeNull();
});
