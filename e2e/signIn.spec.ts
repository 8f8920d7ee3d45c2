import {text} from 'node:stream/consumers';

import {SMTPServer} from 'smtp-server';

import {SMTP_PORT} from './support/baseConfig';
import {expect, test as baseTest} from './support/fixtures';

/** Provides `inbox`: the mails that the server's real SMTP mailer delivers. */
const test = baseTest.extend({
  inbox: async ({server: _server}, provide) => {
    const inbox = [];
    const smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      async onData(stream, {envelope}, acknowledge) {
        inbox.push({
          recipient: envelope.rcptTo[0].address,
          source: await text(stream),
        });
        acknowledge();
      },
    });
    await new Promise(resolve =>
      smtpServer.listen(SMTP_PORT, '127.0.0.1', resolve),
    );
    await provide(inbox);
    await new Promise(resolve => smtpServer.close(resolve));
  },
});

const signInByMail = async (phone, inbox, email) => {
  await phone.fillField('Email', email);
  await phone.pressButton('Email me a code');
  await phone.getByText('Check your email').waitFor();
  const {source} = inbox.find(({recipient}) => recipient === email);
  await phone.fillField('Six-digit code', source.match(/code is (\d{6})/)[1]);
};

const finishProfileSetup = async phone => {
  await phone.fillField('Nickname', 'firststitch');
  await phone.pressButton('Start my diary');
};

test('a new knitter signs in by mail, chooses a nickname and lands on Works', async ({
  phone,
  inbox,
}) => {
  await phone.launchApp();

  await signInByMail(phone, inbox, 'new@example.com');
  await finishProfileSetup(phone);

  await expect(phone.getByText('Start your first project')).toBeVisible();
});

test('a returning knitter signs in by mail and finds their diary', async ({
  phone,
  inbox,
  knitter,
}) => {
  await knitter.createProject({title: 'Cable Hat'});
  await phone.launchApp();

  await signInByMail(phone, inbox, knitter.session.user.email);

  await expect(phone.getByText('Cable Hat')).toBeVisible();
});

test('a visitor who signs up to like a project returns to that project', async ({
  phone,
  inbox,
  knitter,
}) => {
  const project = await knitter.createProject({
    title: 'Cable Hat',
    visibility: 'public',
  });
  await phone.launchApp(null, `/project/${project.id}`);
  await phone.pressButton(/^Like/);

  await signInByMail(phone, inbox, 'new@example.com');
  await finishProfileSetup(phone);

  await expect(phone.getByRole('heading', 'Cable Hat')).toBeVisible();
});

test('a new visitor who arrives by a link reaches the tabs without Sign-in', async ({
  phone,
  knitter,
}) => {
  const project = await knitter.createProject({visibility: 'public'});
  await phone.launchApp(null, `/project/${project.id}`);
  await phone.getByRole('heading', project.title).waitFor();

  await phone.pressButton('Back');
  await phone.openTab('Me');

  await expect(phone.getByText('Which knitter are you?')).toBeVisible();
});
