import { expect, vi } from 'vitest';
import { getOutcome, it } from '../support/fixtures.js';

// Makes the inbox, which offers no TLS, count as a remote host.
vi.mock('../../src/config/config.js', async importOriginal => ({
  ...(await importOriginal()),
  isLoopbackHost: () => false,
}));

it.for(['', '?requireTLS=false&ignoreTLS=true'])(
  'sends no mail without TLS to a remote host, with the URL query "%s"',
  async (query, { environment, anonymous }) => {
    await environment.restartServer({
      SMTP_URL: `${environment.inbox.url}${query}`,
    });

    const response = await anonymous.sendRequest('POST /auth/code', {
      email: 'user@example.com',
    });

    expect(getOutcome(response)).toBe('503 mailUnavailable');
    expect(environment.logLines.join('')).toContain('STARTTLS');
    expect(environment.inbox.getEmails()).toEqual([]);
  }
);

it('names SMTP_URL when its password has an unencoded %', async ({
  environment,
}) => {
  const SMTP_URL = 'smtp://user:100%@127.0.0.1:25';

  await expect(environment.startServer({ SMTP_URL })).rejects.toThrow(
    'SMTP_URL: must have each % in its credentials encoded as %25'
  );
});
