import { Body, Controller, Get, Post } from '@nestjs/common';
import { z } from 'zod';
import { CurrentCaller } from '../auth/session.guard.js';
import type { Caller } from '../auth/sessions.service.js';
import { IdParam, Responds } from '../common/http.js';
import type { Role } from '../database/schema/index.js';
import { CheckedAccess, RequireRole } from '../panels/panel-access.guard.js';
import type { PanelAccess } from '../panels/panel-access.js';
import { StatusPollsService } from '../supervision/status-polls.service.js';
import {
  commandRequestSchema,
  commandSchema,
  pairRequestSchema,
  reconnectRequestSchema,
  statusPollRequestSchema,
  type Command,
  type CommandRequest,
  type PairRequest,
  type ReconnectRequest,
  type StatusPollRequest,
} from './commands.dto.js';
import { CommandsService } from './commands.service.js';
import { PairingService } from './pairing.service.js';

const memberCommandSchema = z.object({ type: z.enum(['arm', 'disarm']) });

function getRoleForCommand(body: unknown): Role {
  return memberCommandSchema.safeParse(body).success ? 'member' : 'owner';
}

@Controller()
export class CommandsController {
  constructor(
    private readonly commands: CommandsService,
    private readonly pairing: PairingService,
    private readonly statusPolls: StatusPollsService
  ) {}

  @Post('panels')
  @Responds(202, commandSchema)
  pairPanel(
    @CurrentCaller() caller: Caller,
    @Body({ schema: pairRequestSchema }) request: PairRequest
  ): Promise<Command> {
    return this.pairing.pairPanel(caller.userId, request);
  }

  @Post('panels/:id/pairing')
  @RequireRole('owner')
  @Responds(202, commandSchema)
  reconnectPanel(
    @CheckedAccess() access: PanelAccess,
    @Body({ schema: reconnectRequestSchema }) request: ReconnectRequest
  ): Promise<Command> {
    return this.pairing.reconnectPanel(access, request);
  }

  @Post('panels/:id/commands')
  @RequireRole(getRoleForCommand)
  @Responds(202, commandSchema)
  submitCommand(
    @CheckedAccess() access: PanelAccess,
    @Body({ schema: commandRequestSchema }) request: CommandRequest
  ): Promise<Command> {
    return this.commands.submitCommand(access, request);
  }

  @Post('status-polls')
  @Responds(202, commandSchema.array())
  pollPanels(
    @CurrentCaller() caller: Caller,
    @Body({ schema: statusPollRequestSchema }) request: StatusPollRequest
  ): Promise<Command[]> {
    return this.statusPolls.pollForUser(caller.userId, request.panelId);
  }

  @Get('commands/:id')
  @Responds(200, commandSchema)
  getCommand(
    @CurrentCaller() caller: Caller,
    @IdParam('id') commandId: string
  ): Promise<Command> {
    return this.commands.getCommand(caller.userId, commandId);
  }
}
