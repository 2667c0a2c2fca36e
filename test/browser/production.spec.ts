import path from 'node:path';
import iconv from 'iconv-lite';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { createPublicApi } from '../../dev/apiDevice';
import { listenOnLoopback, LOOPBACK } from '../../dev/loopback';
import { runCli, startProductionServer } from '../../dev/productionServer';
import { findSignInCode } from '../../dev/standIns/outbox';
import { createTemporaryDirectory, removeDirectory } from '../support/temporaryDirectory';
import { createAppPage } from './appPage';
import {
  chooseFiles,
  expect,
  getButton,
  getInput,
  getText,
  openTab,
  pressButtons,
  test,
} from './fixtures';
import { expectVideo } from './media';

let directory, smtpServer, sentMail, settings, running;

test.beforeEach(async () => {
  directory = createTemporaryDirectory();
  sentMail = [];
  smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, session, finish) {
      sentMail.push({
        to: session.envelope.rcptTo[0].address,
        text: (await simpleParser(stream)).text,
      });
      finish();
    },
  });
  settings = {
    DATA_DIR: path.join(directory, 'data'),
    SMTP_URL: `smtp://${LOOPBACK}:${await listenOnLoopback(smtpServer.server)}`,
    MAIL_FROM: 'Menkou <menkou@example.org>',
  };
});

test.afterEach(async ({ browser }) => {
  await Promise.all(browser.contexts().map(context => context.close()));
  await running?.stop();
  smtpServer.close();
  removeDirectory(directory);
});

const ADMIN_OPTIONS = ['--admin-name', '主委', '--admin-phone', '0911000001'];
const createFirstCommunity = () =>
  runCli(
    settings,
    'create-community',
    '--name',
    '青田居',
    ...ADMIN_OPTIONS,
    '--admin-email',
    'chair@example.org',
  );

async function openSignedOut(browser) {
  const page = await createAppPage(browser, running.url, null);
  await page.goto('/');
  return page;
}

async function signInByMail(browser, phone, address) {
  const page = await openSignedOut(browser);
  await getInput(page, 'Mobile number').fill(phone);
  await getButton(page, 'Send code').click();
  await expect(getText(page, /We sent 6 digits to the e-mail address/)).toBeVisible();
  await getInput(page, 'Sign-in code').fill(findSignInCode(sentMail, address));
  await expect(getButton(page, 'Call the guard')).toBeEnabled();
  return page;
}

async function pairNewPanel(browser, admin) {
  await pressButtons(admin, 'Door stations', 'Add a door station');
  await getInput(admin, 'Name').fill('Lobby');
  await pressButtons(admin, 'Save', /^Lobby/, 'Pair a panel');
  const panel = await openSignedOut(browser);
  await getButton(panel, 'Set up a door panel').click();
  await getInput(panel, 'Pairing code').fill(
    await getText(admin, /^\d{4} \d{4} \d{4}$/).innerText(),
  );
  await getButton(panel, 'Pair this device').click();
  return panel;
}

test('a building goes from an empty DATA_DIR to ringing a resident, and again from a backup', async ({
  browser,
}) => {
  running = await startProductionServer(settings);
  await createFirstCommunity();
  const admin = await signInByMail(browser, '0911000001', 'chair@example.org');
  await openTab(admin, 'Office');
  await getButton(admin, 'Import roster').click();
  await chooseFiles(
    admin,
    'Choose a file',
    iconv.encode(
      '戶別,姓名,手機,電子郵件\r\nA棟6樓之2,許功蓋,911000002,hsu@example.org\r\nA棟7樓之1,林無信,911000003,\r\n',
      'big5',
    ),
  );
  await expect(getText(admin, /林無信.*Cannot receive a sign-in code/)).toBeVisible();
  await getButton(admin, 'Import').click();

  const panel = await pairNewPanel(browser, admin);
  const resident = await signInByMail(browser, '0911000002', 'hsu@example.org');
  await expect(resident.getByRole('heading', { name: '許功蓋' })).toBeVisible();
  await pressButtons(panel, '6F', '6F-2');
  await expectVideo(resident);
  await getButton(panel, 'Cancel').click();

  const backupDirectory = path.join(directory, 'backup');
  await runCli(settings, 'backup', backupDirectory);
  expect(await running.stop()).toBe(0);
  await expect(getText(panel, 'The intercom is not connected')).toBeVisible();
  running = await startProductionServer({
    ...settings,
    DATA_DIR: backupDirectory,
    PORT: String(running.port),
  });
  await pressButtons(panel, '6F', '6F-2');
  await expect(getButton(resident, 'Answer')).toBeVisible();
});

for (const [name, value] of [
  ['SMTP_URL', ''],
  ['SMTP_URL', 'mail.example.org'],
  ['MAIL_FROM', ''],
  ['PORT', 'eighty'],
  ['DATA_DIR', 'package.json'],
  ['GATEWAYS_MODULE', 'missing.mjs'],
]) {
  test(`the server refuses to start with ${name}="${value}" and names the setting`, async () => {
    await expect(startProductionServer({ ...settings, [name]: value })).rejects.toThrow(name);
  });
}

test('without SMS, the first admin needs an e-mail address', async () => {
  await expect(
    runCli(settings, 'create-community', '--name', '青田居', ...ADMIN_OPTIONS),
  ).rejects.toThrow('--admin-email is required');
});

test('restore-admin sends the next code to a new address', async () => {
  await createFirstCommunity();
  running = await startProductionServer(settings);
  await runCli(settings, 'restore-admin', ...ADMIN_OPTIONS, '--admin-email', 'new@example.org');
  await createPublicApi(running.url).requestCode({ phone: '0911000001' });
  expect(sentMail).toMatchObject([{ to: 'new@example.org' }]);
});
