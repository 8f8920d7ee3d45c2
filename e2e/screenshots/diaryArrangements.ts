// Arrangements that several diary scenes share.

const DAY_MS = 24 * 60 * 60 * 1000;

export const OWN_PROJECTS_URL = /\/projects\?mine=1/;

export const BLUE_YARN = {
  brand: 'Malabrigo',
  line: 'Rios',
  colorName: 'Matisse Blue',
  colorHex: '#2E5EAA',
  colorFamily: 'blue',
  weight: 'worsted',
};

export const getTimeDaysAgo = dayCount =>
  new Date(Date.now() - dayCount * DAY_MS);

/** Opens a project of the seeded diary. The scene must go offline before it saves anything. */
export const openSeededProject = async (phone, server, title) => {
  const account = await server.getAccount('wrenwool');
  const projects = await account.listProjects();
  const {id} = projects.find(project => project.title === title);
  await phone.launchApp(account, `/project/${id}`);
  await phone.page.waitForLoadState('networkidle');
};

/** Opens a private project with `fields` in a new account. */
export const openNewProject = async (phone, server, fields) => {
  const account = await server.getAccount();
  const project = await account.createProject(fields);
  await phone.launchApp(account, `/project/${project.id}`);
  await phone.page.waitForLoadState('networkidle');
  return {account, project};
};

export const scrollDown = async (page, distance) => {
  await page.mouse.move(8, 400);
  await page.mouse.wheel(0, distance);
};
