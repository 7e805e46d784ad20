import { createHmac } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import {
  decodeCommand,
  decodePanelMessage,
  decodeStoredNumberText,
  encodeCommand,
} from '../../src/protocol/index.js';

const KEY = 'AAECAwQFBgcICQoLDA0ODw';
const REPORT_BODY = 'REPORT 6 1800000115 AL,,M,,1.4.2,ID E=IN,3,P,,';
const INTRUSION = {
  ok: true,
  message: {
    sequence: 6,
    snapshot: { state: 'alarm' },
    event: { type: 'intrusion', zone: 3 },
  },
};

const documentLines = readFileSync(
  new URL('../../../../docs/panel-protocol.md', import.meta.url),
  'utf8'
).split('\n');

function getExamples(marker: string) {
  return documentLines
    .filter(line => line.startsWith(marker))
    .map(line => line.slice(marker.length));
}

/** Follows the documented formula, independently of src/protocol. */
function signText(prefix: string, body: string) {
  const hmac = createHmac('sha256', Buffer.from(KEY, 'base64url'));
  return `${body} ${hmac
    .update(prefix + body)
    .digest('base64url')
    .slice(0, 16)}`;
}

describe('the documented example', () => {
  it('decodes each command', () => {
    expect(
      getExamples('> ').map(text => decodeCommand(text, [KEY]))
    ).toMatchObject([
      {
        message: {
          instruction: { type: 'pair', password: '0888' },
          pairingKey: KEY,
        },
      },
      {
        message: {
          instruction: { type: 'status', includeConfiguration: true },
        },
      },
      { message: { instruction: { type: 'arm', password: '0888' } } },
    ]);
  });

  it('decodes each report', () => {
    expect(
      getExamples('< ').map(text => decodePanelMessage(text, KEY))
    ).toMatchObject([
      { message: { settings: { timezone: 'Europe/Berlin' } } },
      {
        message: {
          schedules: [{ days: [1, 2, 3, 4, 5], time: '18:30', action: 'arm' }],
        },
      },
      { message: { event: { type: 'exitStarted' } } },
      { message: { event: { type: 'armed' } } },
      { message: { event: { type: 'entryStarted' } } },
      INTRUSION,
    ]);
  });
});

describe('decodePanelMessage', () => {
  it('ignores whitespace that a gateway adds', () => {
    const text = ` ${signText('report:', REPORT_BODY).replaceAll(' ', '  ')}\r\n`;
    expect(decodePanelMessage(text, KEY)).toMatchObject(INTRUSION);
  });

  it('ignores an unknown section', () => {
    const text = signText('report:', `${REPORT_BODY} Q=17`);
    expect(decodePanelMessage(text, KEY)).toMatchObject(INTRUSION);
  });

  it('rejects a report that is signed as a command', () => {
    expect(decodePanelMessage(signText('command:', REPORT_BODY), KEY)).toEqual({
      ok: false,
      reason: 'badSignature',
    });
  });
});

it('refuses to encode a value that contains a separator', () => {
  const command = {
    commandId: '0b7e6c1a-52d4-4f0e-9a3b-7c1d2e3f4a5b',
    expiresAt: new Date(0),
    instruction: { type: 'arm', password: '0888 DISARM' },
  } as const;
  expect(() => encodeCommand(command, KEY)).toThrow(/password/);
});

describe('decodeStoredNumberText', () => {
  it.each(['0888 DISARM', ' 0888  disarm\n', '0888 Disarm'])(
    'accepts %j',
    text => {
      expect(decodeStoredNumberText(text)).toEqual({
        type: 'disarm',
        password: '0888',
      });
    }
  );

  it.each(['DISARM', '888 ARM', '0888 SETTINGS', '0888 ARM now'])(
    'rejects %j',
    text => {
      expect(decodeStoredNumberText(text)).toBeNull();
    }
  );
});
