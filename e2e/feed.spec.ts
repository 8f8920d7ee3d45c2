import {expect, test} from './support/fixtures';

const MALABRIGO = {brand: 'Malabrigo', colorFamily: 'blue', weight: 'worsted'};

const openFeed = async (phone, account) => {
  await phone.launchApp(account);
  await phone.openTab('Feed');
};

const searchFeed = async (phone, text) => {
  const searchField = phone.getByRole('searchbox', 'Search the feed');
  await searchField.fill(text);
  await searchField.press('Enter');
};

test("a second user does not find a private project's title", async ({
  phone,
  server,
  knitter,
}) => {
  await knitter.createProject({title: 'Cable Hat'});
  await openFeed(phone, await server.getAccount());

  await searchFeed(phone, 'Cable Hat');

  await expect(phone.getByText('No records match')).toBeVisible();
});

test('a second user finds and likes a project after its owner shares it', async ({
  phone,
  server,
  knitter,
}) => {
  const project = await knitter.createProject({title: 'Cable Hat'});
  await phone.launchApp(knitter, `/project/${project.id}`);
  await phone.getByRole('switch', 'Share to the feed').click();
  await expect
    .poll(() => knitter.listProjects())
    .toMatchObject([{visibility: 'public'}]);
  await openFeed(phone, await server.getAccount());

  await searchFeed(phone, 'Cable Hat');
  await phone.getByText('1 record').waitFor();
  await phone.pressButton('Like Cable Hat, 0 likes');

  await expect(
    phone.getByRole('button', 'Unlike Cable Hat, 1 like'),
  ).toBeVisible();
  await expect
    .poll(() => knitter.listProjects())
    .toMatchObject([{likeCount: 1}]);
});

test('the owner sees no like button on their own project', async ({
  phone,
  knitter,
}) => {
  await knitter.createProject({visibility: 'public'});

  await openFeed(phone, knitter);

  await expect(phone.getByText('0 likes')).toBeVisible();
  await expect(phone.getByRole('button', /^Like/)).toHaveCount(0);
});

test('"Did you mean" leads from a typo to the project', async ({
  phone,
  knitter,
}) => {
  await knitter.createProject({visibility: 'public', yarns: [MALABRIGO]});
  await openFeed(phone, knitter);

  await phone
    .getByRole('searchbox', 'Search the feed')
    .pressSequentially('malabirgo');
  await phone.pressButton('Did you mean Malabrigo?');

  await expect(phone.getByText('Brand: Malabrigo')).toBeVisible();
});

test('a pattern name of 200 characters opens a search that finds its project', async ({
  phone,
  server,
  knitter,
}) => {
  const patternName = 'Tidewater'.padEnd(200, ' cables');
  const project = await knitter.createProject({
    visibility: 'public',
    patternName,
  });
  await phone.launchApp(await server.getAccount(), `/project/${project.id}`);

  await phone.pressButton(/Tidewater/);

  await expect(phone.getByText('1 record')).toBeVisible();
});

test('blocking a knitter removes their cards', async ({
  phone,
  server,
  knitter,
}) => {
  await knitter.createProject({visibility: 'public'});
  await openFeed(phone, await server.getAccount());

  await phone.pressButton('Options for Cable Hat');
  await phone.pressButton('Block wrenwool');
  await phone.pressButton('Block');

  await expect(phone.getByText('Nothing shared yet')).toBeVisible();
});

test('a visitor who signs in from the second page returns to the same card', async ({
  phone,
  page,
  server,
  knitter,
}) => {
  for (let index = 0; index < 25; index++) {
    await knitter.createProject({title: `Hat ${index}`, visibility: 'public'});
  }
  const {session} = await server.getAccount();
  await page.route('/auth/code', route => route.fulfill({json: {}}));
  await page.route('/auth/verify', route => route.fulfill({json: session}));
  await phone.launchApp();
  await phone.pressButton('Look around first');
  await phone.openTab('Feed');
  const likeButton = phone.getByRole('button', 'Like Hat 0, 0 likes');
  await page.getByTestId('feed-list').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(likeButton).toBeInViewport({timeout: 500});
  }).toPass();

  await likeButton.click();
  await phone.fillField('Email', session.user.email);
  await phone.pressButton('Email me a code');
  const secondPageResponse = page.waitForResponse(/\/feed\?cursor=/);
  await phone.fillField('Six-digit code', '123456');
  await secondPageResponse;

  await expect(likeButton).toBeInViewport();
});
