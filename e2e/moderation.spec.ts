import {expect, test as baseTest} from './support/fixtures';

const TITLE = 'Beanies for sale';

const test = baseTest.extend({
  editor: async ({server}, provide) =>
    provide(await server.getAccount('marlowe', {role: 'editor'})),

  flaggedProject: [
    async ({server, knitter}, provide) => {
      const project = await knitter.createProject({
        title: TITLE,
        visibility: 'public',
      });
      const reporter = await server.getAccount();
      await reporter.sendRequest('POST', '/flags', {
        data: {projectId: project.id, reason: 'spam'},
      });
      await provide(project);
    },
    {auto: true},
  ],
});

const openEditorList = async (phone, name) => {
  await phone.openTab('Me');
  await phone.getByText('Editor area').click();
  await phone.getByRole('radio', name).click();
};

const returnToFeed = async phone => {
  await phone.pressButton('Back');
  await phone.openTab('Feed');
};

test('hiding a reported project takes it out of the feed', async ({
  phone,
  editor,
}) => {
  await phone.launchApp(editor);
  await phone.openTab('Feed');
  await phone.getByText(TITLE).waitFor();
  await openEditorList(phone, 'Reported 1');

  await phone.pressButton('Hide');
  await phone.pressButton('Hide project');
  await phone.getByText('Nothing to review').waitFor();
  await returnToFeed(phone);

  await expect(phone.getByText('Nothing shared yet')).toBeVisible();
});

test('dismissing the reports leaves the project in the feed', async ({
  phone,
  editor,
}) => {
  await phone.launchApp(editor);
  await openEditorList(phone, 'Reported 1');

  await phone.pressButton('Dismiss');
  await phone.pressButton('Dismiss reports');
  await phone.getByText('Nothing to review').waitFor();
  await returnToFeed(phone);

  await expect(phone.getByText(TITLE)).toBeVisible();
});

test('unhiding returns a project to the feed', async ({
  phone,
  editor,
  flaggedProject,
}) => {
  await editor.sendRequest('PUT', `/projects/${flaggedProject.id}/hidden`);
  await phone.launchApp(editor);
  await openEditorList(phone, 'Hidden');

  await phone.pressButton('Unhide');
  await phone.pressButton('Unhide project');
  await phone.getByText('Nothing is hidden').waitFor();
  await returnToFeed(phone);

  await expect(phone.getByText(TITLE)).toBeVisible();
});

test('the owner of a hidden project sees why it is not public', async ({
  phone,
  knitter,
  editor,
  flaggedProject,
}) => {
  await editor.sendRequest('PUT', `/projects/${flaggedProject.id}/hidden`);

  await phone.launchApp(knitter, `/project/${flaggedProject.id}`);

  await expect(
    phone.getByText(/hid this project.*Spam or advertising/),
  ).toBeVisible();
});
