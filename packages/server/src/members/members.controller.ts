import { Body, Controller, Delete, Get, Patch } from '@nestjs/common';
import { IdParam, Responds } from '../common/http.js';
import { CheckedAccess, RequireRole } from '../panels/panel-access.guard.js';
import type { PanelAccess } from '../panels/panel-access.js';
import {
  memberSchema,
  roleRequestSchema,
  type Member,
  type RoleRequest,
} from './members.dto.js';
import { MembersService } from './members.service.js';

@Controller('panels/:id')
export class MembersController {
  constructor(private readonly members: MembersService) {}

  @Get('members')
  @RequireRole('owner')
  @Responds(200, memberSchema.array())
  listMembers(@CheckedAccess() access: PanelAccess): Promise<Member[]> {
    return this.members.listMembers(access.panelId);
  }

  @Patch('members/:userId')
  @RequireRole('owner')
  @Responds(204)
  promoteMember(
    @CheckedAccess() access: PanelAccess,
    @IdParam('userId') userId: string,
    @Body({ schema: roleRequestSchema }) _request: RoleRequest
  ): Promise<void> {
    return this.members.promoteMember(access, userId);
  }

  @Delete('members/:userId')
  @RequireRole('owner')
  @Responds(204)
  removeMember(
    @CheckedAccess() access: PanelAccess,
    @IdParam('userId') userId: string
  ): Promise<void> {
    return this.members.removeMember(access, userId);
  }

  @Delete('membership')
  @RequireRole('member')
  @Responds(204)
  leavePanel(@CheckedAccess() access: PanelAccess): Promise<void> {
    return this.members.removeMember(access, access.userId);
  }
}
