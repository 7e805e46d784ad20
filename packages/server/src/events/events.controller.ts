import { Controller, Get, Query } from '@nestjs/common';
import { CurrentCaller } from '../auth/session.guard.js';
import type { Caller } from '../auth/sessions.service.js';
import { Responds } from '../common/http.js';
import {
  eventPageSchema,
  eventQuerySchema,
  type EventPage,
  type EventQuery,
} from './events.dto.js';
import { EventsService } from './events.service.js';

@Controller('events')
export class EventsController {
  constructor(private readonly events: EventsService) {}

  @Get()
  @Responds(200, eventPageSchema)
  listEvents(
    @CurrentCaller() caller: Caller,
    @Query({ schema: eventQuerySchema }) query: EventQuery
  ): Promise<EventPage> {
    return this.events.listEvents(caller.userId, query);
  }
}
