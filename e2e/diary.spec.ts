import {expect, test} from './support/fixtures';

const getToday = () => new Date().toISOString().slice(0, 10);

test('a new account sees the empty state and the + button on Works', async ({
  phone,
  knitter,
}) => {
  await phone.launchApp(knitter);

  await expect(phone.getByText('Start your first project')).toBeVisible();
  await expect(phone.getByRole('button', 'New project')).toBeVisible();
});

test('a project with a #2E5EAA yarn shows on Works with the color family blue', async ({
  phone,
  knitter,
}) => {
  await phone.launchApp(knitter);

  await phone.pressButton('New project');
  await phone.fillField('Title', 'Cable Hat');
  await phone.pressButton('Add yarn');
  await phone.fillField('Brand', 'Malabrigo');
  await phone.fillField('Colour code', '#2E5EAA');
  await phone.pressButton('Save yarn');
  await phone.pressButton('Add needles');
  await phone.fillField('Size in mm', '4.5');
  await phone.pressButton('Save needles');
  await phone.getByText('4.5 mm circular').waitFor();
  await phone.pressButton('Save');
  await phone.pressButton('Back');

  await expect(phone.getByRole('button', /Cable Hat/)).toBeVisible();
  await expect
    .poll(() => knitter.listProjects())
    .toMatchObject([
      {
        yarns: [{colorFamily: 'blue'}],
        needles: [{sizeMm: 4.5, type: 'circular'}],
      },
    ]);
});

test('a step of 50 rows takes a project of 200 rows to 25 %', async ({
  phone,
  knitter,
}) => {
  const project = await knitter.createProject({rowsTotal: 200});
  await phone.launchApp(knitter, `/project/${project.id}`);

  await phone.pressButton('Add step');
  await phone.fillField('Rows knitted', '50');
  await phone.pressButton('Save');

  await expect
    .poll(() => knitter.listProjects())
    .toMatchObject([{progressPercent: 25}]);
  await expect(phone.getByRole('progressbar', 'Progress')).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
});

test('finishing a project sets its end date to today and its progress to 100 %', async ({
  phone,
  knitter,
}) => {
  const project = await knitter.createProject({
    status: 'in_progress',
    progressPercent: 40,
  });
  await phone.launchApp(knitter, `/project/${project.id}`);

  await phone.pressButton('Edit');
  await phone.getByRole('combobox', 'Status').selectOption('Finished');
  await phone.pressButton('Save');

  await expect(phone.getByText('100%')).toBeVisible();
  await expect
    .poll(() => knitter.listProjects())
    .toMatchObject([{endDate: getToday(), progressPercent: 100}]);
});

test('a step with a photo that is added offline syncs once after reconnecting', async ({
  phone,
  knitter,
}) => {
  const project = await knitter.createProject();
  await phone.launchApp(knitter, `/project/${project.id}`);
  await phone.pressButton('Add step');
  await phone.setSwitch('isOffline', true);
  await phone.pickPhotos('Library');
  await phone.getByRole('button', 'Remove photo 1').waitFor();
  await phone.pressButton('Save');
  await expect(phone.getByText('Waiting')).toBeVisible();
  await expect(phone.getByText('Offline — changes will sync')).toBeVisible();

  await phone.setSwitch('isOffline', false);

  await expect(phone.getByText('Waiting')).toBeHidden();
  await expect(phone.getByRole('button', 'Open photo 1')).toHaveCount(1);
  expect(await knitter.listSteps(project)).toMatchObject([
    {photoIds: [expect.any(String)]},
  ]);
});
