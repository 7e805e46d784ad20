import { describe, expect, it } from 'vitest';
import { password, PanelHarness } from './panel-harness.js';

describe('arming', () => {
  it('acknowledges ARM with the end of the exit delay', () => {
    const panel = PanelHarness.createPaired();
    const commandId = panel.sendCommand({ type: 'arm', password });
    expect(panel.getReports()).toMatchObject([
      {
        reply: { commandId, error: null },
        event: { type: 'exitStarted' },
        snapshot: {
          state: 'exitDelay',
          delayEndsAt: new Date('2027-01-11T12:00:30Z'),
        },
      },
    ]);
  });

  it('credits the armed event to the command that started the exit delay', () => {
    const panel = PanelHarness.createPaired();
    const commandId = panel.sendCommand({ type: 'arm', password });
    panel.advanceTime(3600);
    expect(panel.getEvents()[1]).toMatchObject({
      type: 'armed',
      source: 'app',
      commandId,
      at: '2027-01-11T12:00:30.000Z',
    });
  });

  it('arms at once when the exit delay is 0', () => {
    const panel = PanelHarness.createPaired({ settings: { exitDelaySec: 0 } });
    panel.sendCommand({ type: 'arm', password });
    expect(panel.getReports()).toMatchObject([
      { event: { type: 'armed' }, snapshot: { state: 'armed' } },
    ]);
  });

  it('stays disarmed after a disarm during the exit delay', () => {
    const panel = PanelHarness.createPaired();
    panel.sendCommand({ type: 'arm', password });
    panel.sendCommand({ type: 'disarm', password });
    panel.advanceTime(60);
    expect(panel.device.getSnapshot().state).toBe('disarmed');
  });

  it('acknowledges ARM during an alarm without ending the alarm', () => {
    const panel = PanelHarness.createArmed();
    panel.device.tripTamperSwitch();
    panel.sendCommand({ type: 'arm', password });
    expect(panel.getReports()[1]).toMatchObject({
      reply: { error: null },
      event: null,
      snapshot: { state: 'alarm' },
    });
  });
});

describe('sensors', () => {
  it('ignores a trip while disarmed', () => {
    const panel = PanelHarness.createPaired();
    panel.device.tripSensor(3);
    expect(panel.sentTexts).toEqual([]);
  });

  it('raises the alarm for the tripped zone when the entry delay ends', () => {
    const panel = PanelHarness.createArmed();
    panel.device.tripSensor(3);
    panel.advanceTime(15);
    expect(panel.getReports()).toMatchObject([
      {
        event: { type: 'entryStarted', zone: 3 },
        snapshot: { state: 'entryDelay' },
      },
      { event: { type: 'intrusion', zone: 3 }, snapshot: { state: 'alarm' } },
    ]);
  });

  it('raises no alarm after an RFID disarm during the entry delay', () => {
    const panel = PanelHarness.createArmed();
    panel.device.tripSensor(3);
    panel.device.presentRfidTag();
    panel.advanceTime(60);
    expect(panel.getEvents()).toMatchObject([
      { type: 'entryStarted' },
      { type: 'disarmed', source: 'rfid' },
    ]);
  });

  it('reports each trip during an alarm as another intrusion', () => {
    const panel = PanelHarness.createArmed({ settings: { entryDelaySec: 0 } });
    panel.device.tripSensor(3);
    panel.device.tripSensor(4);
    expect(panel.getEvents()).toMatchObject([
      { type: 'intrusion', zone: 3 },
      { type: 'intrusion', zone: 4 },
    ]);
  });

  it('raises the alarm on tamper while disarmed', () => {
    const panel = PanelHarness.createPaired();
    panel.device.tripTamperSwitch();
    expect(panel.getReports()).toMatchObject([
      { event: { type: 'tamper' }, snapshot: { state: 'alarm' } },
    ]);
  });

  it.each(['tripSensor', 'tripTamperSwitch'] as const)(
    'sends the report of %s three times, 20 s apart',
    method => {
      const panel = PanelHarness.createArmed({
        settings: { entryDelaySec: 0 },
      });
      panel.device[method](3);
      const textCounts = [19, 1, 19, 1, 600].map(seconds => {
        panel.advanceTime(seconds);
        return panel.sentTexts.length;
      });
      expect(textCounts).toEqual([1, 2, 2, 3, 3]);
      expect(new Set(panel.sentTexts.map(({ text }) => text)).size).toBe(1);
    }
  );
});

describe('keypad, calls and texts', () => {
  const number = '+447700900001';
  const otherNumber = '+447700900002';

  function createPanel() {
    return PanelHarness.createArmed({
      numbers: [{ kind: 'sms', slot: 1, number }],
    });
  }

  it('reports a keypad disarm without a command id', () => {
    const panel = createPanel();
    panel.device.useKeypad('disarm', password);
    expect(panel.getEvents()).toMatchObject([
      { type: 'disarmed', source: 'keypad', commandId: null },
    ]);
  });

  it('stays armed after a wrong password at the keypad', () => {
    const panel = createPanel();
    panel.device.useKeypad('disarm', '888');
    expect(panel.device.getSnapshot().state).toBe('armed');
  });

  it('disarms on a text from a stored number', () => {
    const panel = createPanel();
    panel.device.receiveText({ from: number, text: '0888 DISARM' });
    expect(panel.getEvents()).toMatchObject([
      { type: 'disarmed', source: 'sms', callerNumber: number },
    ]);
  });

  it.each([
    [otherNumber, '0888 DISARM'],
    [number, '9999 DISARM'],
  ])('stays armed when %s sends "%s"', (from, text) => {
    const panel = createPanel();
    panel.device.receiveText({ from, text });
    expect(panel.device.getSnapshot().state).toBe('armed');
  });

  it('disarms on a call from a stored number', () => {
    const panel = createPanel();
    panel.device.receiveCall(number, 'disarm');
    expect(panel.getEvents()).toMatchObject([
      { type: 'disarmed', source: 'call', callerNumber: number },
    ]);
  });

  it('rejects a call from a number that is not stored', () => {
    expect(createPanel().device.receiveCall(otherNumber, 'disarm')).toBe(false);
  });
});
