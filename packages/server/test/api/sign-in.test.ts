import { describe, expect } from 'vitest';
import {
  getOutcome,
  it,
  repeatRequest,
  SECONDS_PER_HOUR,
  SECONDS_PER_MINUTE,
  TestPhone,
} from '../support/fixtures.js';

const EMAIL = 'user@example.com';

async function requestCode(environment, email = EMAIL) {
  const { challengeId } = await new TestPhone(environment).callApi(
    'POST /auth/code',
    { email }
  );
  return { challengeId, code: environment.inbox.findSignInCode(email).code };
}

function getWrongGuess({ challengeId, code }) {
  return { challengeId, code: code === '000000' ? '000001' : '000000' };
}

describe('a sign-in code', () => {
  it('gives a token for a new account without panels', async ({
    environment,
    anonymous,
  }) => {
    const { token, user } = await anonymous.callApi(
      'POST /auth/verify',
      await requestCode(environment)
    );

    const phone = new TestPhone(environment, { ...user, token });
    expect(await phone.callApi('GET /account')).toMatchObject({
      email: EMAIL,
      displayName: 'user',
    });
    expect(await phone.callApi('GET /panels')).toEqual([]);
  });

  it('finds the account of an email in another case with spaces around it', async ({
    environment,
    anonymous,
    owner,
  }) => {
    const challenge = await requestCode(environment, ' Owner@EXAMPLE.com ');

    const { user } = await anonymous.callApi('POST /auth/verify', challenge);
    expect(user).toMatchObject({ id: owner.account.id, displayName: 'Owner' });
  });

  it.for([' ', '-'])(
    'may have "%s" between its digits',
    async (separator, { environment, anonymous }) => {
      const { challengeId, code } = await requestCode(environment);

      const response = await anonymous.sendRequest('POST /auth/verify', {
        challengeId,
        code: `${code.slice(0, 3)}${separator}${code.slice(3)}`,
      });
      expect(getOutcome(response)).toBe('200');
    }
  );

  it('works once, also for simultaneous requests', async ({
    environment,
    anonymous,
  }) => {
    const challenge = await requestCode(environment);

    const responses = await Promise.all(
      [1, 2, 3].map(() => anonymous.sendRequest('POST /auth/verify', challenge))
    );
    expect(responses.map(getOutcome).sort()).toEqual([
      '200',
      '400 invalidCode code',
      '400 invalidCode code',
    ]);
  });

  it('does not work for another challenge', async ({
    environment,
    anonymous,
  }) => {
    const { code } = await requestCode(environment);
    const { challengeId } = await requestCode(environment, 'b@example.com');

    const response = await anonymous.sendRequest('POST /auth/verify', {
      challengeId,
      code,
    });
    expect(getOutcome(response)).toBe('400 invalidCode code');
  });

  it.for([
    [10 * SECONDS_PER_MINUTE - 1, '200'],
    [10 * SECONDS_PER_MINUTE, '400 invalidCode code'],
  ])(
    'after %i s gives %s',
    async ([ageSec, expected], { environment, anonymous }) => {
      const challenge = await requestCode(environment);
      environment.clock.advanceTime(ageSec * 1000);

      const response = await anonymous.sendRequest(
        'POST /auth/verify',
        challenge
      );
      expect(getOutcome(response)).toBe(expected);
    }
  );

  it.for([
    [4, '200'],
    [5, '400 invalidCode code'],
  ])(
    'after %i simultaneous wrong guesses gives %s',
    async ([guessCount, expected], { environment, anonymous }) => {
      const challenge = await requestCode(environment);
      await Promise.all(
        Array.from({ length: guessCount }, () =>
          anonymous.sendRequest('POST /auth/verify', getWrongGuess(challenge))
        )
      );

      const response = await anonymous.sendRequest(
        'POST /auth/verify',
        challenge
      );
      expect(getOutcome(response)).toBe(expected);
    }
  );

  it('creates no account when it is wrong', async ({
    environment,
    anonymous,
  }) => {
    await anonymous.sendRequest(
      'POST /auth/verify',
      getWrongGuess(await requestCode(environment))
    );

    expect(await environment.dumpTables()).toMatchObject({
      users: [],
      sessions: [],
    });
  });

  it('is in no table, log line or response', async ({ environment }) => {
    const { code } = await requestCode(environment);

    const { logLines, responseTexts } = environment;
    expect(
      JSON.stringify([await environment.dumpTables(), logLines, responseTexts])
    ).not.toMatch(new RegExp(`\\b${code}\\b`));
  });
});

it('stores a 256-bit session token only as a hash', async ({
  environment,
  anonymous,
}) => {
  const { token } = await anonymous.callApi(
    'POST /auth/verify',
    await requestCode(environment)
  );

  expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  expect(
    JSON.stringify([await environment.dumpTables(), environment.logLines])
  ).not.toContain(token);
});

it('names the session after the phone', async ({ environment, anonymous }) => {
  const { token, user } = await anonymous.callApi('POST /auth/verify', {
    ...(await requestCode(environment)),
    deviceName: ' Pixel 9 ',
  });

  const phone = new TestPhone(environment, { ...user, token });
  expect(await phone.callApi('GET /account/sessions')).toMatchObject([
    { deviceName: 'Pixel 9' },
  ]);
});

it('answers 503 while the SMTP server is unavailable', async ({
  environment,
  anonymous,
}) => {
  environment.inbox.isAvailable = false;

  const response = await anonymous.sendRequest('POST /auth/code', {
    email: EMAIL,
  });
  expect(getOutcome(response)).toBe('503 mailUnavailable');
});

describe('the limit of codes', () => {
  it('is five per email in any spelling', async ({
    environment,
    anonymous,
  }) => {
    const outcomes = await repeatRequest(6, index =>
      anonymous.sendRequest('POST /auth/code', {
        email: index % 2 ? EMAIL.toUpperCase() : EMAIL,
      })
    );

    expect(outcomes).toEqual([...Array(5).fill('200'), '429 rateLimited']);
    expect(environment.inbox.getEmails()).toHaveLength(5);
  });

  it('resets after 15 minutes', async ({ environment, anonymous }) => {
    await environment.restartServer({ SIGN_IN_CODES_PER_EMAIL: '1' });
    await requestCode(environment);
    environment.clock.advanceTime(15 * SECONDS_PER_MINUTE * 1000);

    const response = await anonymous.sendRequest('POST /auth/code', {
      email: EMAIL,
    });
    expect(getOutcome(response)).toBe('200');
  });

  it('is six times as high for a day', async ({ environment, anonymous }) => {
    await environment.restartServer({ SIGN_IN_CODES_PER_EMAIL: '1' });

    const outcomes = await repeatRequest(7, () => {
      environment.clock.advanceTime(SECONDS_PER_HOUR * 1000);
      return anonymous.sendRequest('POST /auth/code', { email: EMAIL });
    });
    expect(outcomes).toEqual([...Array(6).fill('200'), '429 rateLimited']);
  });

  it('counts no code whose mail was not sent', async ({
    environment,
    anonymous,
  }) => {
    await environment.restartServer({ SIGN_IN_CODES_PER_EMAIL: '1' });
    const sendRequest = () =>
      anonymous.sendRequest('POST /auth/code', { email: EMAIL });
    environment.inbox.isAvailable = false;
    await repeatRequest(7, sendRequest);
    environment.inbox.isAvailable = true;

    expect(await repeatRequest(2, sendRequest)).toEqual([
      '200',
      '429 rateLimited',
    ]);
  });

  it('applies per IP address during an SMTP outage too', async ({
    environment,
    anonymous,
  }) => {
    await environment.restartServer({ SIGN_IN_CODES_PER_IP: '1' });
    environment.inbox.isAvailable = false;

    const outcomes = await repeatRequest(2, () =>
      anonymous.sendRequest('POST /auth/code', { email: EMAIL })
    );

    expect(outcomes).toEqual(['503 mailUnavailable', '429 rateLimited']);
  });

  it('applies per IP address to different emails', async ({
    environment,
    anonymous,
  }) => {
    await environment.restartServer({ SIGN_IN_CODES_PER_IP: '2' });

    const outcomes = await repeatRequest(3, index =>
      anonymous.sendRequest('POST /auth/code', {
        email: `${index}@example.com`,
      })
    );
    expect(outcomes).toEqual(['200', '200', '429 rateLimited']);
  });
});
