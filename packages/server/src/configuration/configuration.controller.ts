import { Body, Controller, Get, Put } from '@nestjs/common';
import { commandSchema, type Command } from '../commands/commands.dto.js';
import { CommandsService } from '../commands/commands.service.js';
import { Responds } from '../common/http.js';
import { CheckedAccess, RequireRole } from '../panels/panel-access.guard.js';
import type { PanelAccess } from '../panels/panel-access.js';
import {
  numberListSchema,
  numbersRequestSchema,
  scheduleListSchema,
  schedulesRequestSchema,
  type NumberList,
  type NumbersRequest,
  type ScheduleList,
  type SchedulesRequest,
} from './configuration.dto.js';
import { ConfigurationService } from './configuration.service.js';

@Controller('panels/:id')
export class ConfigurationController {
  constructor(
    private readonly configuration: ConfigurationService,
    private readonly commands: CommandsService
  ) {}

  @Get('numbers')
  @RequireRole('owner')
  @Responds(200, numberListSchema)
  listNumbers(@CheckedAccess() access: PanelAccess): Promise<NumberList> {
    return this.configuration.listNumbers(access.panelId);
  }

  @Put('numbers')
  @RequireRole('owner')
  @Responds(202, commandSchema)
  replaceNumbers(
    @CheckedAccess() access: PanelAccess,
    @Body({ schema: numbersRequestSchema }) request: NumbersRequest
  ): Promise<Command> {
    return this.commands.submitCommand(access, { type: 'numbers', ...request });
  }

  @Get('schedules')
  @RequireRole('owner')
  @Responds(200, scheduleListSchema)
  listSchedules(@CheckedAccess() access: PanelAccess): Promise<ScheduleList> {
    return this.configuration.listSchedules(access.panelId);
  }

  @Put('schedules')
  @RequireRole('owner')
  @Responds(202, commandSchema)
  replaceSchedules(
    @CheckedAccess() access: PanelAccess,
    @Body({ schema: schedulesRequestSchema }) request: SchedulesRequest
  ): Promise<Command> {
    return this.commands.submitCommand(access, {
      type: 'schedules',
      ...request,
    });
  }
}
