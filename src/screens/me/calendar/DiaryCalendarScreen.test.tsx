import {screen} from '@testing-library/react-native';

import {buildProject, buildStep} from '../../../../dev/testing/exampleData';
import {renderApp} from '../../../../dev/testing/renderApp';
import {
  fillField,
  pressButton,
  renderDiary,
} from '../../../../dev/testing/renderDiary';

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date('2027-01-09T12:00:00'),
    advanceTimers: true,
  });
});

const getDay = name => screen.getByRole('radio', {name});

test('today is selected at first', async () => {
  await renderDiary('DiaryCalendar');

  expect(getDay('Saturday 9 January, Today')).toBeChecked();
});

test('a day lists its steps across projects', async () => {
  const hat = buildProject({title: 'Cable Hat'});
  const socks = buildProject({title: 'Sunday Socks'});
  const {user} = await renderApp({
    initialRoute: 'DiaryCalendar',
    isOnline: false,
    projects: [hat, socks],
    steps: [
      buildStep(hat, {date: '2027-01-05', rowsAdded: 32}),
      buildStep(socks, {date: '2027-01-05', rowsAdded: 14}),
    ],
  });

  await user.press(getDay('Tuesday 5 January, 2 steps'));

  expect(screen.getByText('Cable Hat · +32 rows')).toBeOnTheScreen();
  expect(screen.getByText('Sunday Socks · +14 rows')).toBeOnTheScreen();
});

test('a step opens its project', async () => {
  await renderDiary('DiaryCalendar', {steps: [{date: '2027-01-09'}]});

  await pressButton('Cable Hat');

  expect(screen.getByRole('heading', {name: 'Cable Hat'})).toBeOnTheScreen();
});

test('a step that is added on a past day appears on that day', async () => {
  const {user} = await renderDiary('DiaryCalendar');
  await user.press(getDay('Monday 4 January'));

  await pressButton('Add a step on this day');
  await pressButton(/Cable Hat/);
  await fillField('Note', 'Cast on');
  await pressButton('Save');

  expect(
    await screen.findByLabelText('Monday 4 January, 1 step'),
  ).toBeOnTheScreen();
});

test('the previous month opens on its latest step', async () => {
  await renderDiary('DiaryCalendar', {steps: [{date: '2026-12-18'}]});

  await pressButton('Previous month');

  expect(getDay('Friday 18 December, 1 step')).toBeChecked();
});

test('future days and months cannot be selected', async () => {
  await renderDiary('DiaryCalendar');

  expect(getDay('Sunday 10 January')).toBeDisabled();
  expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
});

test('a diary without projects offers to create one', async () => {
  await renderApp({initialRoute: 'DiaryCalendar', isOnline: false});

  await pressButton('Create a project');

  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});
