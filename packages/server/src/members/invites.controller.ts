import { Body, Controller, Delete, Get, Post } from '@nestjs/common';
import { CurrentCaller } from '../auth/session.guard.js';
import type { Caller } from '../auth/sessions.service.js';
import { IdParam, Responds } from '../common/http.js';
import { CheckedAccess, RequireRole } from '../panels/panel-access.guard.js';
import type { PanelAccess } from '../panels/panel-access.js';
import { panelSchema, type Panel } from '../panels/panels.dto.js';
import { InvitesService } from './invites.service.js';
import {
  acceptRequestSchema,
  inviteRequestSchema,
  inviteSchema,
  type AcceptRequest,
  type Invite,
  type InviteRequest,
} from './members.dto.js';

@Controller()
export class InvitesController {
  constructor(private readonly invites: InvitesService) {}

  @Get('panels/:id/invites')
  @RequireRole('owner')
  @Responds(200, inviteSchema.array())
  listInvites(@CheckedAccess() access: PanelAccess): Promise<Invite[]> {
    return this.invites.listInvites(access.panelId);
  }

  @Post('panels/:id/invites')
  @RequireRole('owner')
  @Responds(201, inviteSchema)
  createInvite(
    @CheckedAccess() access: PanelAccess,
    @Body({ schema: inviteRequestSchema }) request: InviteRequest
  ): Promise<Invite> {
    return this.invites.createInvite(access, request.email);
  }

  @Delete('panels/:id/invites/:inviteId')
  @RequireRole('owner')
  @Responds(204)
  revokeInvite(
    @CheckedAccess() access: PanelAccess,
    @IdParam('inviteId') inviteId: string
  ): Promise<void> {
    return this.invites.revokeInvite(access, inviteId);
  }

  @Post('invites/accept')
  @Responds(200, panelSchema)
  acceptInvite(
    @CurrentCaller() caller: Caller,
    @Body({ schema: acceptRequestSchema }) request: AcceptRequest
  ): Promise<Panel> {
    return this.invites.acceptInvite(caller.userId, request.code);
  }
}
