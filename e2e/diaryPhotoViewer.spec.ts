import {expect, test} from './support/fixtures';

const SCREEN_WIDTH = 390;
const FRAME_DURATION_MS = 16;

const dragMouse = async (page, from, to) => {
  await page.mouse.move(...from);
  await page.mouse.down();
  await page.mouse.move(...to, {steps: 8});
  await page.mouse.up();
};

/**
 * The gallery reads a drag's direction from its initial velocity, which is 0 in a browser until 3
 * events have arrived within 40 ms of each other. Explicit timestamps make that independent of CPU load.
 */
const dragMouseDown = async (page, [x, y], distance) => {
  const devTools = await page.context().newCDPSession(page);
  const startTimeMs = Date.now();
  for (const [index, offset] of [0, 4, 8, 12, 16, 20, distance].entries()) {
    await devTools.send('Input.dispatchMouseEvent', {
      type: index === 0 ? 'mousePressed' : 'mouseMoved',
      x,
      y: y + offset,
      button: 'left',
      buttons: 1,
      timestamp: (startTimeMs + index * FRAME_DURATION_MS) / 1000,
    });
  }
};

test.beforeEach(async ({phone, knitter}) => {
  const project = await knitter.createProject();
  const photos = [await knitter.uploadPhoto(), await knitter.uploadPhoto()];
  await knitter.createStep(project, {photoIds: photos.map(({id}) => id)});
  await phone.launchApp(knitter, `/project/${project.id}`);
  await phone.getByRole('button', 'Step options').waitFor();
  await phone.pressButton('Open cover photo');
  await phone.getByText('Today · 1 of 2').waitFor();
  await expect(phone.getByRole('progressbar', 'Loading')).toHaveCount(0);
});

test('dragging a photo to the left shows the next one', async ({
  phone,
  page,
}) => {
  await dragMouse(page, [380, 420], [10, 420]);

  await expect(phone.getByText('Today · 2 of 2')).toBeVisible();
});

test('pulling a photo down closes the viewer', async ({phone, page}) => {
  await dragMouseDown(page, [195, 300], 240);

  await expect(phone.getByRole('button', 'Add step')).toBeVisible();
});

test('a double tap zooms in on a photo', async ({phone, page}) => {
  const photo = phone.getByRole('img', 'Knitting photo').first();

  await page.mouse.dblclick(195, 420);

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(2 * SCREEN_WIDTH);
});
