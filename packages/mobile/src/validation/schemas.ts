// One schema per form, for zodResolver.

import { z } from 'zod';
import type { ContactNumber, ScheduleEntry } from '../services/types';
import {
  delayField,
  emailField,
  inviteCodeField,
  labelField,
  nameField,
  passwordField,
  phoneNumberField,
  signInCodeField,
  siteTypeField,
  zoneField,
} from './fields';
import { findScheduleConflict } from './schedules';

export const emailFormSchema = z.object({ email: emailField });
export const signInCodeFormSchema = z.object({ code: signInCodeField });
export const inviteCodeFormSchema = z.object({ code: inviteCodeField });
export const displayNameFormSchema = z.object({ displayName: nameField });

export const reconnectFormSchema = z.object({
  simNumber: phoneNumberField,
  password: passwordField,
});

export const addPanelFormSchema = reconnectFormSchema.extend({
  name: nameField,
  siteType: siteTypeField,
});

export const settingsFormSchema = z.object({
  name: nameField,
  siteType: siteTypeField,
  exitDelaySec: delayField,
  entryDelaySec: delayField,
  sirenOn: z.boolean(),
  timezone: z.string(),
});

export const zonesFormSchema = z.object({
  zones: z
    .array(z.object({ zone: zoneField, name: nameField }))
    .superRefine((zones, context) => {
      zones.forEach(({ zone }, index) => {
        if (zones.findIndex(other => other.zone === zone) < index) {
          context.addIssue({
            code: 'custom',
            path: [index, 'zone'],
            message: `Zone ${zone} already has a name.`,
          });
        }
      });
    }),
});

export type NumberFormValues = Pick<ContactNumber, 'number' | 'label'>;

/** `otherNumbers` are the numbers in the other slots of the same list. */
export function createNumberFormSchema(
  otherNumbers: string[]
): z.ZodType<NumberFormValues, NumberFormValues> {
  return z.object({
    number: phoneNumberField.refine(
      number => !otherNumbers.includes(number),
      'Number already stored.'
    ),
    label: labelField,
  });
}

export function createScheduleFormSchema(
  otherEntries: ScheduleEntry[]
): z.ZodType<ScheduleEntry, ScheduleEntry> {
  return z
    .object({
      days: z.array(z.number()).min(1, 'Pick at least one day.'),
      time: z.iso.time({ precision: -1, error: 'Pick a time.' }),
      action: z.enum(['arm', 'disarm']),
      enabled: z.boolean(),
    })
    .superRefine((entry, context) => {
      const message = findScheduleConflict(entry, otherEntries);
      if (message !== null) {
        context.addIssue({ code: 'custom', path: ['days'], message });
      }
    });
}
