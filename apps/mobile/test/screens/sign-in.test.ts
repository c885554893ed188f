import { accountsApi } from '@fault-tracker/contract';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import {
  anAlarm,
  aUser,
  fakeServer,
  openApp,
  problem,
  tap,
  type,
} from './support';

async function signIn() {
  await type('E-mail', 'maintainer@example.test');
  await type('Password', 'password');
  await tap('Sign in');
}

test('a link to an alarm survives the sign-in', async () => {
  const alarm = anAlarm();
  await openApp(`/alarm/${alarm.id}`, {
    server: fakeServer({ alarms: [alarm] }),
    signedIn: false,
  });
  await signIn();
  await screen.findByText(alarm.description);
  await tap('Back');
  await screen.findByText('Active alarms');
});

test('each way to fail says why, and keeps what was typed', async () => {
  const server = fakeServer({ user: aUser({ contractActive: false }) });
  await openApp('/', { server, signedIn: false });
  await tap('Sign in');
  await screen.findByText('Enter your e-mail address.');

  await signIn();
  await screen.findByText('Your organisation has no active licence');

  server.on(accountsApi.signIn, () => Promise.reject(problem('rate_limited')));
  await tap('Sign in');
  await screen.findByText(/Too many attempts/);

  server.isReachable = false;
  await tap('Sign in');
  await screen.findByText('Cannot sign in, check connection');

  await tap('Change');
  await type('Server address', 'not an address');
  await tap('Sign in');
  await screen.findByText(/Enter an address such as/);
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'maintainer@example.test',
  );
});

test("an invitation's link fills in the server, for the user to check", async () => {
  await openApp(
    '/sign-in?server=https%3A%2F%2Ffaults.rail.test&email=new%2B1%40rail.test',
    { signedIn: false },
  );
  expect(screen.getByLabelText('Server address')).toHaveDisplayValue(
    'https://faults.rail.test',
  );
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('new+1@rail.test');
  await screen.findByText(/This address came from the link/);
});

test.each([
  [
    'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    /certificate is not trusted/,
  ],
  [
    'Das Zertifikat für diesen Server ist ungültig.',
    /certificate is not trusted/,
  ],
  [
    'CLEARTEXT communication to faults.test not permitted by network security policy',
    /does not allow addresses that begin with http/,
  ],
  [
    'SSL handshake aborted: ssl=0x7b: I/O error during system call, Connection reset by peer',
    'Cannot sign in, check connection',
  ],
])("the system's message %j gives its cause", async (responseText, cause) => {
  const { server } = await openApp('/', { signedIn: false });
  server.on(accountsApi.signIn, () => {
    throw new AxiosError('Network Error', 'ERR_NETWORK', {}, { responseText });
  });
  await signIn();
  await screen.findByText(cause);
});
