import type { ScheduleEntry } from '../services/types';
import {
  delayField,
  emailField,
  inviteCodeField,
  labelField,
  nameField,
  passwordField,
  phoneNumberField,
  signInCodeField,
} from './fields';
import {
  createNumberFormSchema,
  createScheduleFormSchema,
  zonesFormSchema,
} from './schemas';

function getMessages(result: { error?: { issues: { message: string }[] } }) {
  return result.error?.issues.map(issue => issue.message) ?? [];
}

describe('phone numbers', () => {
  it.each([
    '+31612345678',
    ' +31 6 1234 5678 ',
    '0031612345678',
    '+31 (0)6-1234-5678',
    '(+31) 6.12.34.56.78',
    '\u202a+31\u00a06\u20111234\u20115678\u202c',
    '＋３１６１２３４５６７８',
  ])('normalises %j to E.164', text => {
    expect(phoneNumberField.parse(text)).toBe('+31612345678');
  });

  it('accepts a machine-to-machine number', () => {
    expect(phoneNumberField.parse('+31 970 1234 5678')).toBe('+3197012345678');
  });

  it.each([
    '',
    '0612345678',
    '+31 6',
    '+31612345678 ext 2',
    'call +31612345678',
  ])('rejects %j and asks for the country code', text => {
    expect(getMessages(phoneNumberField.safeParse(text))).toEqual([
      expect.stringContaining('country code'),
    ]);
  });

  it.each(['+31 6 1234 5678', '0031612345678'])(
    'reports %j as a duplicate of a stored number',
    number => {
      const schema = createNumberFormSchema(['+31612345678']);
      expect(getMessages(schema.safeParse({ number, label: '' }))).toEqual([
        'Number already stored.',
      ]);
    }
  );
});

describe('typed text', () => {
  it('keeps the leading zero of a password', () => {
    expect(passwordField.parse('0888')).toBe('0888');
  });

  it.each(['088', '0888888', '08a8'])('rejects the password %j', text => {
    expect(getMessages(passwordField.safeParse(text))).toEqual([
      'Enter 4 to 6 digits.',
    ]);
  });

  it('trims and lowercases an email address', () => {
    expect(emailField.parse(' Sam@Example.com ')).toBe('sam@example.com');
  });

  it('ignores spaces and dashes in a sign-in code', () => {
    expect(signInCodeField.parse(' 012-3 45')).toBe('012345');
  });

  it('ignores case, spaces and dashes in an invite code', () => {
    expect(inviteCodeField.parse(' abcd–efgh ')).toBe('ABCDEFGH');
  });

  it('counts a name in code points', () => {
    expect(nameField.safeParse('🏠'.repeat(40)).success).toBe(true);
    expect(nameField.safeParse('🏠'.repeat(41)).success).toBe(false);
  });

  it('rejects a name of only spaces', () => {
    expect(getMessages(nameField.safeParse('  '))).toEqual(['Enter a name.']);
  });

  it('rejects a line break in a name', () => {
    expect(nameField.safeParse('Corner\nshop').success).toBe(false);
  });

  it('keeps accents and emoji in a label', () => {
    expect(labelField.parse(' Café ☕ ')).toBe('Café ☕');
  });

  it.each([
    ['0', 0],
    [' 030 ', 30],
    ['255', 255],
  ])('reads the delay %j as %d', (text, expected) => {
    expect(delayField.parse(text)).toBe(expected);
  });

  it.each(['', '256', '-1', '1.5', '1e2'])('rejects the delay %j', text => {
    expect(getMessages(delayField.safeParse(text))).toEqual([
      'Enter a whole number from 0 to 255.',
    ]);
  });

  it('rejects a second name for one zone', () => {
    const zones = [
      { zone: '3', name: 'Kitchen' },
      { zone: '03', name: 'Hall' },
    ];
    expect(getMessages(zonesFormSchema.safeParse({ zones }))).toEqual([
      'Zone 3 already has a name.',
    ]);
  });
});

describe('schedule entries', () => {
  const stored: ScheduleEntry = {
    days: [1, 2],
    time: '08:30',
    action: 'arm',
    enabled: true,
  };
  const opposite: ScheduleEntry = { ...stored, days: [2, 3], action: 'disarm' };

  function validateEntry(entry: ScheduleEntry, other = stored) {
    return getMessages(createScheduleFormSchema([other]).safeParse(entry));
  }

  it('rejects an entry without days', () => {
    expect(validateEntry({ ...stored, days: [] })).toEqual([
      'Pick at least one day.',
    ]);
  });

  it('names the day and time of a conflict', () => {
    expect(validateEntry(opposite)).toEqual([
      'Another entry arms the panel on Tuesday at 08:30.',
    ]);
  });

  it.each([
    ['another day', { days: [3] }],
    ['another time', { time: '08:31' }],
    ['a disabled entry', { enabled: false }],
  ])('accepts the opposite action for %s', (_title, overrides) => {
    expect(validateEntry({ ...opposite, ...overrides })).toEqual([]);
  });

  it('ignores a conflict with a disabled entry', () => {
    expect(validateEntry(opposite, { ...stored, enabled: false })).toEqual([]);
  });
});
