import {expect, test} from './support/fixtures';

test('rows that are counted offline survive a reload and sync as one step', async ({
  phone,
  knitter,
}) => {
  const project = await knitter.createProject({rowsDone: 124, rowsTotal: 200});
  await phone.launchApp(knitter, `/project/${project.id}`);
  await phone.pressButton('Count rows');
  await phone.setSwitch('isOffline', true);
  await phone.getByRole('button', /Tap for each row/).click({clickCount: 7});
  await phone.getByRole('button', 'Log 7 rows').waitFor();
  await phone.launchApp(undefined, `/project/${project.id}`);
  await phone.pressButton('Count rows');
  await phone.pressButton('Log 7 rows');
  await phone.pressButton('Save');
  await phone.pressButton('Back');
  await phone.getByText('Waiting').waitFor();

  await phone.setSwitch('isOffline', false);

  await expect(phone.getByText('Waiting')).toBeHidden();
  await expect(phone.getByText('131 of 200 rows')).toBeVisible();
  expect(await knitter.listSteps(project)).toMatchObject([{rowsAdded: 7}]);
  expect(await knitter.listProjects()).toMatchObject([{rowsDone: 131}]);
});

test('a project and a step that are created offline survive a reload and sync once', async ({
  phone,
  knitter,
}) => {
  await phone.launchApp(knitter);
  await phone.setSwitch('isOffline', true);
  await phone.pressButton('New project');
  await phone.fillField('Title', 'Train Socks');
  await phone.pressButton('Save');
  await phone.pressButton('Add step');
  await phone.fillField('Rows knitted', '12');
  await phone.pressButton('Save');
  await phone.getByText('2 waiting').waitFor();
  await phone.launchApp();
  await phone.getByRole('img', 'Waiting to sync').waitFor();

  await phone.setSwitch('isOffline', false);

  await expect(phone.getByRole('img', 'Waiting to sync')).toBeHidden();
  const projects = await knitter.listProjects();
  expect(projects).toMatchObject([{title: 'Train Socks', rowsDone: 12}]);
  expect(await knitter.listSteps(projects[0])).toHaveLength(1);
});
