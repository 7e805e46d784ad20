import { Body, Controller, Delete, Get, Put } from '@nestjs/common';
import { CurrentCaller } from '../auth/session.guard.js';
import type { Caller } from '../auth/sessions.service.js';
import { IdParam, Responds } from '../common/http.js';
import { CheckedAccess, RequireRole } from './panel-access.guard.js';
import type { PanelAccess } from './panel-access.js';
import {
  panelSchema,
  zonesRequestSchema,
  type Panel,
  type ZonesRequest,
} from './panels.dto.js';
import { PanelsService } from './panels.service.js';

@Controller('panels')
export class PanelsController {
  constructor(private readonly panels: PanelsService) {}

  @Get()
  @Responds(200, panelSchema.array())
  listPanels(@CurrentCaller() caller: Caller): Promise<Panel[]> {
    return this.panels.listPanels(caller.userId);
  }

  @Get(':id')
  @Responds(200, panelSchema)
  getPanel(
    @CurrentCaller() caller: Caller,
    @IdParam('id') panelId: string
  ): Promise<Panel> {
    return this.panels.getPanel(caller.userId, panelId);
  }

  @Put(':id/zones')
  @RequireRole('owner')
  @Responds(200, panelSchema)
  replaceZones(
    @CheckedAccess() access: PanelAccess,
    @Body({ schema: zonesRequestSchema }) request: ZonesRequest
  ): Promise<Panel> {
    return this.panels.replaceZones(access, request);
  }

  @Delete(':id')
  @RequireRole('owner')
  @Responds(204)
  deletePanel(@CheckedAccess() access: PanelAccess): Promise<void> {
    return this.panels.deletePanel(access);
  }
}
