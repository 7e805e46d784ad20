import {
  applyDecorators,
  createParamDecorator,
  Injectable,
  SetMetadata,
  UseGuards,
  type CanActivate,
  type ExecutionContext,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { ApiParam } from '@nestjs/swagger';
import type { AuthenticatedRequest } from '../auth/session.guard.js';
import { parseId } from '../common/http.js';
import { Database } from '../database/database.js';
import type { Role } from '../database/schema/index.js';
import { checkAccess, type PanelAccess } from './panel-access.js';

const REQUIRED_ROLE = Symbol('REQUIRED_ROLE');

/** A role, or a function of the request body before validation. */
type RoleRequirement = Role | ((body: unknown) => Role);

interface PanelRequest extends AuthenticatedRequest {
  params: { id: string };
  access: PanelAccess;
}

/** Runs before validation, so a refusal does not depend on the body's validity. */
@Injectable()
class PanelAccessGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly database: Database
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const request = context.switchToHttp().getRequest<PanelRequest>();
    const requirement = this.reflector.get<RoleRequirement>(
      REQUIRED_ROLE,
      context.getHandler()
    );
    request.access = {
      userId: request.caller.userId,
      panelId: parseId('id', request.params.id),
      requiredRole:
        typeof requirement === 'function'
          ? requirement(request.body)
          : requirement,
    };
    await checkAccess(this.database.queries, request.access);
    return true;
  }
}

/** Requires a role on the panel in the path parameter `id`. An owner is a member too. */
export function RequireRole(requirement: RoleRequirement): MethodDecorator {
  return applyDecorators(
    SetMetadata(REQUIRED_ROLE, requirement),
    UseGuards(PanelAccessGuard),
    ApiParam({ name: 'id', schema: { type: 'string', format: 'uuid' } })
  );
}

/** Injects the PanelAccess that @RequireRole() checked. */
export const CheckedAccess = createParamDecorator(
  (_data: unknown, context: ExecutionContext): PanelAccess =>
    context.switchToHttp().getRequest<PanelRequest>().access
);
