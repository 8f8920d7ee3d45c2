import {expect, test} from './support/fixtures';

const shareProject = (account, brand, colorFamily = 'blue') =>
  account.createProject({
    title: `${brand} Hat`,
    visibility: 'public',
    yarns: [{brand, colorFamily, weight: 'dk'}],
  });

const getFeedCards = phone => phone.getByRole('button', /^Options for /);

test.beforeEach(async ({server, phone, knitter}) => {
  const author = await server.getAccount('northloop');
  await shareProject(author, 'Birch');
  await shareProject(author, 'Birch');
  await shareProject(author, 'birch yarns', 'red');
  await shareProject(author, 'Alder', 'red');

  await phone.launchApp(knitter);
  await phone.openTab('Explore');
});

test('a brand with 3 public projects ranks above a brand with 1', async ({
  phone,
}) => {
  await expect(phone.getByText(/^(Alder|Birch)$/)).toHaveText([
    'Birch',
    'Alder',
  ]);
});

test('tapping a brand with 3 projects filters the feed to 3 cards', async ({
  phone,
}) => {
  await phone.pressButton('Number 1. Birch. 3 projects');

  await expect(getFeedCards(phone)).toHaveCount(3);
  await expect(phone.getByText('3 records')).toBeVisible();
});

test('tapping a color replaces the brand filter', async ({phone}) => {
  await phone.pressButton(/Birch/);
  await phone.getByText('3 records').waitFor();
  await phone.openTab('Explore');

  await phone.pressButton('Number 2. Red. 50%. 2 projects');

  await expect(getFeedCards(phone)).toHaveCount(2);
});

test('removing the brand chip shows the other projects again', async ({
  phone,
}) => {
  await phone.pressButton(/Birch/);

  await phone.pressButton('Remove Birch');

  await expect(phone.getByText('4 records')).toBeVisible();
});

test('a brand that grew since the last visit opens as many cards as its new count', async ({
  phone,
  server,
}) => {
  await phone.pressButton('Number 2. Alder. 1 project');
  await phone.getByText('1 record').waitFor();
  await shareProject(await server.getAccount(), 'Alder');
  await phone.openTab('Explore');

  await phone.pressButton('Number 2. Alder. 2 projects');

  await expect(getFeedCards(phone)).toHaveCount(2);
});

test('a like in the feed makes a project popular', async ({phone, page}) => {
  await phone.pressButton(/Alder/);
  const likeResponse = page.waitForResponse('**/like');

  await phone.pressButton(/^Like Alder Hat/);
  await likeResponse;
  await phone.openTab('Explore');

  await expect(
    phone.getByRole('button', 'Number 1. Alder Hat. northloop. 1 like'),
  ).toBeVisible();
});
