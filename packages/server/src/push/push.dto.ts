import { z } from 'zod';
import { commandSchema } from '../commands/commands.dto.js';
import { idInputSchema, idSchema, timestampSchema } from '../common/fields.js';
import { eventSchema } from '../events/events.dto.js';
import { panelSchema } from '../panels/panels.dto.js';

export const NOTIFIED_EVENT_TYPES = [
  'intrusion',
  'tamper',
  'powerLost',
  'lowBackup',
  'offline',
] as const;

const notificationSchema = z
  .object({
    id: idSchema.describe('The id of the event'),
    type: z.enum([...NOTIFIED_EVENT_TYPES, 'test']),
    panelId: idSchema.nullable(),
    panelName: z.string().nullable(),
    zone: z.int().nullable(),
    zoneName: z.string().nullable(),
    at: timestampSchema,
    timezone: z.string().nullable(),
  })
  .meta({ id: 'Notification', description: 'A test alarm has no panel' });

export const serverEventsSchema = z
  .object({
    'panel.changed': z.object({
      panel: panelSchema,
      serverTime: timestampSchema,
    }),
    'panel.removed': z.object({ panelId: idSchema }),
    'panel.invalidated': z.object({
      panelId: idSchema,
      resource: z.enum(['numbers', 'schedules', 'members', 'events']),
    }),
    'command.changed': commandSchema,
    'event.created': eventSchema,
    notification: notificationSchema,
    'session.revoked': z.object({}),
    resync: z.object({}).describe('Events may have been missed: refetch'),
  })
  .meta({
    id: 'ServerEvents',
    description: 'The payload of each Socket.IO event that the server emits',
  });

export const acknowledgementSchema = z.object({
  id: idInputSchema,
  /** False when the phone could not display the notification. */
  displayed: z.boolean(),
});

export type Notification = z.infer<typeof notificationSchema>;
export type ServerEvents = z.infer<typeof serverEventsSchema>;
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;
