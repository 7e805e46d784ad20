// Each message here has the longest value in every field.
import { describe, expect, it } from 'vitest';
import {
  encodeCommand,
  encodePanelMessage,
  MAX_SCHEDULE_COUNT,
  MAX_SEQUENCE,
  RETAINED_REPORT_COUNT,
  SLOT_COUNT,
  type Instruction,
  type Report,
} from '../../src/protocol/index.js';

const SINGLE_PART_LENGTH = 160;
const CONCATENATED_PART_LENGTH = 153;

const key = 'A'.repeat(22);
const commandId = '0b7e6c1a-52d4-4f0e-9a3b-7c1d2e3f4a5b';
const time = new Date(9_999_999_999_000);
const password = '999999';
const version = '999.999.999';
const number = `+${'9'.repeat(19)}`;
const timezone = 'Z'.repeat(40);
const settings = {
  exitDelaySec: 255,
  entryDelaySec: 255,
  sirenOn: true,
  timezone,
};
const numbers = Array(2 * SLOT_COUNT).fill({ kind: 'sms', slot: 5, number });
const schedules = Array(MAX_SCHEDULE_COUNT).fill({
  days: [1, 2, 3, 4, 5, 6, 7],
  time: '23:59',
  action: 'disarm',
  enabled: true,
});
const sequences = Array(RETAINED_REPORT_COUNT).fill(MAX_SEQUENCE);
const reply = { commandId, error: null };
const event = {
  type: 'armed',
  zone: null,
  commandId: null,
  callerNumber: null,
} as const;

function countParts(text: string) {
  return text.length <= SINGLE_PART_LENGTH
    ? 1
    : Math.ceil(text.length / CONCATENATED_PART_LENGTH);
}

describe('the longest command', () => {
  it.each<Instruction & { partCount: number }>([
    { partCount: 1, type: 'pair', password, timezone },
    { partCount: 1, type: 'arm', password },
    { partCount: 1, type: 'disarm', password },
    { partCount: 1, type: 'settings', password, settings },
    { partCount: 1, type: 'firmware', password, version },
    { partCount: 1, type: 'status', includeConfiguration: true },
    { partCount: 1, type: 'unpair' },
    { partCount: 2, type: 'resend', sequences },
    { partCount: 2, type: 'numbers', password, numbers },
    { partCount: 2, type: 'schedules', password, schedules },
  ])(
    'of type $type has $partCount SMS parts',
    ({ partCount, ...instruction }) => {
      const text = encodeCommand(
        { commandId, expiresAt: time, instruction },
        key
      );
      expect(countParts(text)).toBe(partCount);
    }
  );
});

describe('the longest report', () => {
  it.each<[string, number, Partial<Report>]>([
    ['a status reply', 1, { reply }],
    ['a refusal', 1, { reply: { commandId, error: 'wrongPassword' } }],
    [
      'an arm or disarm reply',
      1,
      { reply, event: { ...event, source: 'app', commandId } },
    ],
    [
      'a call event',
      1,
      { event: { ...event, source: 'call', callerNumber: number } },
    ],
    [
      'an intrusion',
      1,
      { event: { ...event, type: 'intrusion', source: 'panel', zone: 99 } },
    ],
    ['settings', 1, { reply, settings }],
    ['schedules', 2, { reply, schedules }],
    ['numbers', 3, { reply, numbers }],
    ['the whole configuration', 4, { reply, settings, numbers, schedules }],
  ])('with %s has %i SMS parts', (_name, partCount, sections) => {
    const report: Report = {
      kind: 'report',
      sequence: MAX_SEQUENCE,
      at: time,
      snapshot: {
        state: 'exitDelay',
        delayEndsAt: time,
        powerSource: 'backup',
        backupMinutesLeft: 600,
        firmwareVersion: version,
        firmwareStatus: 'downloading',
      },
      reply: null,
      event: null,
      settings: null,
      numbers: null,
      schedules: null,
      ...sections,
    };
    expect(countParts(encodePanelMessage(report, key))).toBe(partCount);
  });
});
