/** The server enforces the same values. */
export const LIMITS = {
  nameMaxLength: 40,
  emailMaxLength: 254,
  passwordMinLength: 4,
  passwordMaxLength: 6,
  signInCodeLength: 6,
  inviteCodeLength: 8,
  maxDelaySec: 255,
  slotCount: 5,
  maxScheduleCount: 20,
  maxZone: 99,
} as const;
