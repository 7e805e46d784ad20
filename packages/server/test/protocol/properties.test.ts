import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  decodeCommand,
  decodePanelMessage,
  decodeStoredNumberText,
  encodeCommand,
  encodePanelMessage,
} from '../../src/protocol/index.js';
import { signFields, splitFields } from '../../src/protocol/signature.js';
import {
  anyCommand,
  anyKey,
  anyMutation,
  anyPanelMessage,
  anySignedCommand,
  anyText,
} from './arbitraries.js';

/** The printable ASCII characters of the GSM 03.38 basic table. */
const GSM_BASIC_PATTERN = /^[ !"#$%&'()*+,\-./0-9:;<=>?@A-Z_a-z]+$/;

const anyKeyPair = fc.tuple(anyKey, anyKey).filter(([a, b]) => a !== b);

function removeSignature(text: string) {
  return text.slice(0, text.lastIndexOf(' '));
}

describe('commands', () => {
  it('round-trips every valid command', () => {
    fc.assert(
      fc.property(anyCommand, anyKey, (command, pairingKey) => {
        const text = encodeCommand(command, pairingKey);
        expect(decodeCommand(text, [pairingKey])).toEqual({
          ok: true,
          message: { ...command, pairingKey },
        });
      })
    );
  });

  it('encodes one line in the GSM-7 basic alphabet', () => {
    fc.assert(
      fc.property(anyCommand, anyKey, (command, key) => {
        expect(encodeCommand(command, key)).toMatch(GSM_BASIC_PATTERN);
      })
    );
  });

  it('rejects a command signed with another key', () => {
    fc.assert(
      fc.property(anySignedCommand, anyKeyPair, (command, [key, otherKey]) => {
        expect(decodeCommand(encodeCommand(command, otherKey), [key])).toEqual({
          ok: false,
          reason: 'badSignature',
        });
      })
    );
  });

  it('rejects a signed command with any altered field', () => {
    fc.assert(
      fc.property(
        anySignedCommand,
        anyKey,
        anyMutation,
        (command, key, mutate) => {
          const text = encodeCommand(command, key);
          fc.pre(splitFields(mutate(text)).join(' ') !== text);
          expect(decodeCommand(mutate(text), [key]).ok).toBe(false);
        }
      )
    );
  });

  it('never throws on a malformed command with a valid signature', () => {
    fc.assert(
      fc.property(anyCommand, anyKey, anyMutation, (command, key, mutate) => {
        const body = mutate(removeSignature(encodeCommand(command, key)));
        const text = signFields('command', splitFields(body), key);
        expect(() => decodeCommand(text, [key])).not.toThrow();
      }),
      { numRuns: 600 }
    );
  });
});

describe('panel messages', () => {
  it('round-trips every valid message', () => {
    fc.assert(
      fc.property(anyPanelMessage, anyKey, (message, key) => {
        const text = encodePanelMessage(message, key);
        expect(decodePanelMessage(text, key)).toEqual({ ok: true, message });
      })
    );
  });

  it('encodes one line in the GSM-7 basic alphabet', () => {
    fc.assert(
      fc.property(anyPanelMessage, anyKey, (message, key) => {
        expect(encodePanelMessage(message, key)).toMatch(GSM_BASIC_PATTERN);
      })
    );
  });

  it('rejects a message signed with another key', () => {
    fc.assert(
      fc.property(anyPanelMessage, anyKeyPair, (message, [key, otherKey]) => {
        const text = encodePanelMessage(message, otherKey);
        expect(decodePanelMessage(text, key)).toEqual({
          ok: false,
          reason: 'badSignature',
        });
      })
    );
  });

  it('rejects a message with any altered field', () => {
    fc.assert(
      fc.property(
        anyPanelMessage,
        anyKey,
        anyMutation,
        (message, key, mutate) => {
          const text = encodePanelMessage(message, key);
          fc.pre(splitFields(mutate(text)).join(' ') !== text);
          expect(decodePanelMessage(mutate(text), key).ok).toBe(false);
        }
      )
    );
  });

  it('never throws on a malformed message with a valid signature', () => {
    fc.assert(
      fc.property(
        anyPanelMessage,
        anyKey,
        anyMutation,
        (message, key, mutate) => {
          const body = mutate(
            removeSignature(encodePanelMessage(message, key))
          );
          const text = signFields('report', splitFields(body), key);
          expect(() => decodePanelMessage(text, key)).not.toThrow();
        }
      ),
      { numRuns: 600 }
    );
  });
});

it('rejects arbitrary text in every decoder without throwing', () => {
  fc.assert(
    fc.property(anyText, anyKey, (text, key) => {
      expect(decodeCommand(text, [key]).ok).toBe(false);
      expect(decodePanelMessage(text, key).ok).toBe(false);
      expect(decodeStoredNumberText(text)).toBeNull();
    })
  );
});
