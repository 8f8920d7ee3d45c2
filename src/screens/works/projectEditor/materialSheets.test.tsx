import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';

import {buildYarn} from '../../../../dev/testing/exampleData';
import {
  fillField,
  pressButton,
  renderDiary,
  waitForQueuedWrites,
} from '../../../../dev/testing/renderDiary';

const NEEDLE = {sizeMm: 4.5, type: 'circular'};

const renderYarnSheet = async project => {
  const app = await renderDiary('ProjectEditor', {project});
  await pressButton('Add yarn');
  await fillField('Brand', 'Malabrigo');
  return app;
};

const saveAndGetYarn = async platform => {
  await pressButton('Save yarn');
  await screen.findByText('Malabrigo');
  await pressButton('Save');
  const [write] = await waitForQueuedWrites(platform);
  return write.fields.yarns.at(-1);
};

test('the color "2e5eaa" is saved as #2E5EAA in the blue family', async () => {
  const {platform} = await renderYarnSheet();

  await fillField('Colour code', '2e5eaa');

  expect(await saveAndGetYarn(platform)).toMatchObject({
    colorHex: '#2E5EAA',
    colorFamily: 'blue',
  });
});

test('skeins typed as "1,5" are saved as 1.5', async () => {
  const {user, platform} = await renderYarnSheet();
  await user.press(screen.getByRole('radio', {name: 'Multi'}));

  await fillField('Skeins used', '1,5');

  expect((await saveAndGetYarn(platform)).skeins).toBe(1.5);
});

test('the derived color family can be overridden', async () => {
  const {user, platform} = await renderYarnSheet();
  await fillField('Colour code', '#1F7A80');

  await user.press(screen.getByRole('radio', {name: 'Green'}));

  expect(await saveAndGetYarn(platform)).toMatchObject({
    colorHex: '#1F7A80',
    colorFamily: 'green',
  });
});

test('a preset shade sets its hex and its own family', async () => {
  const {user, platform} = await renderYarnSheet();

  await user.press(screen.getByRole('radio', {name: 'Oatmeal'}));

  expect(await saveAndGetYarn(platform)).toMatchObject({
    colorHex: '#D3C3A9',
    colorFamily: 'brown',
  });
});

test('a color family narrows the preset shades', async () => {
  const {user} = await renderYarnSheet();

  await user.press(screen.getByRole('radio', {name: 'Green'}));

  expect(screen.getByText('Moss')).toBeOnTheScreen();
  expect(screen.queryByText('Cherry')).not.toBeOnTheScreen();
});

test('an earlier yarn fills the sheet, except for its dye lot', async () => {
  await renderYarnSheet({
    yarns: [buildYarn({brand: 'Malabrigo', line: 'Rios', dyeLot: '0412'})],
  });

  await pressButton('Malabrigo Rios · Blue');

  expect(screen.getByLabelText('Line')).toHaveDisplayValue('Rios');
  expect(screen.getByLabelText('Dye lot')).toHaveDisplayValue('');
});

test('a yarn without a color asks for a shade or family', async () => {
  await renderYarnSheet();

  await pressButton('Save yarn');

  expect(
    await screen.findByText('Pick a shade or a colour family.'),
  ).toBeOnTheScreen();
});

test('a missing color dismisses the keyboard that covers its message', async () => {
  await renderYarnSheet();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Save yarn');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test.each([
  ['Brand', 'Who makes this yarn?', ' '],
  ['Brand', 'Keep this to 200 characters or fewer.', 'a'.repeat(201)],
  ['Line', 'Keep this to 200 characters or fewer.', 'a'.repeat(201)],
  ['Colour name', 'Keep this to 200 characters or fewer.', 'a'.repeat(201)],
  ['Dye lot', 'Keep this to 200 characters or fewer.', 'a'.repeat(201)],
  ['Colour code', 'Use six digits or letters A–F, like #2E5EAA.', 'blue'],
  [
    'Skeins used',
    'Enter a number from 0 to 1000, with up to 2 decimals.',
    '-1',
  ],
])('an invalid %s shows "%s"', async (label, message, text) => {
  await renderYarnSheet();

  await fillField(label, text);
  await pressButton('Save yarn');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('closing the yarn sheet with changes asks before discarding them', async () => {
  await renderYarnSheet();

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing the needle sheet with a size asks before discarding it', async () => {
  await renderDiary('ProjectEditor');
  await pressButton('Add needles');
  await fillField('Size in mm', '4');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a needle size typed as "3,75" is saved as 3.75 mm', async () => {
  const {platform} = await renderDiary('ProjectEditor');

  await pressButton('Add needles');
  await fillField('Size in mm', '3,75');
  await pressButton('Save needles');
  await screen.findByText('3.75 mm circular');
  await pressButton('Save');

  const [write] = await waitForQueuedWrites(platform);
  expect(write.fields.needles).toMatchObject([{sizeMm: 3.75}]);
});

test.each(['', '1.25', '26', 'US 7'])(
  'the needle size %j shows the allowed range',
  async text => {
    await renderDiary('ProjectEditor');

    await pressButton('Add needles');
    await fillField('Size in mm', text);
    await pressButton('Save needles');

    expect(
      await screen.findByText('Enter a size from 1.5 to 25 mm, like 3.75.'),
    ).toBeOnTheScreen();
  },
);

test('removing a needle keeps the others', async () => {
  const {platform} = await renderDiary('ProjectEditor', {
    project: {needles: [{sizeMm: 4, type: 'dpn'}, NEEDLE]},
  });

  await pressButton('Remove 4 mm double-pointed');
  await pressButton('Save');

  const [write] = await waitForQueuedWrites(platform);
  expect(write.fields).toEqual({needles: [NEEDLE]});
});

test.each([
  ['Add yarn', '40 yarns', {yarns: Array(40).fill(buildYarn())}],
  ['Add needles', '20 needles', {needles: Array(20).fill(NEEDLE)}],
])('the limit replaces "%s" at %s', async (label, limit, project) => {
  await renderDiary('ProjectEditor', {project});

  expect(screen.getByText(`A project holds up to ${limit}.`)).toBeOnTheScreen();
  expect(screen.queryByText(label)).not.toBeOnTheScreen();
});
