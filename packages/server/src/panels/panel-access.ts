// The one access rule for panels: 404 for a non-member, 403 for a member on an owner's call.
import { and, eq, sql } from 'drizzle-orm';
import { ApiError } from '../common/api-error.js';
import type { Queries } from '../database/database.js';
import {
  memberships,
  panels,
  type PanelRow,
  type Role,
} from '../database/schema/index.js';
import { cacheStatement } from '../database/statements.js';

export interface PanelAccess {
  userId: string;
  panelId: string;
  requiredRole: Role;
}

const selectRole = cacheStatement(queries =>
  queries
    .select({ role: memberships.role })
    .from(memberships)
    .where(
      and(
        eq(memberships.panelId, sql.placeholder('panelId')),
        eq(memberships.userId, sql.placeholder('userId'))
      )
    )
    .prepare('select_role')
);

export function createPanelNotFoundError(): ApiError {
  return new ApiError('notFound', 'No such panel');
}

export async function checkAccess(
  queries: Queries,
  { userId, panelId, requiredRole }: PanelAccess
): Promise<void> {
  const [membership] = await selectRole(queries).execute({ userId, panelId });
  if (!membership) throw createPanelNotFoundError();
  if (requiredRole === 'owner' && membership.role !== 'owner')
    throw new ApiError('forbidden', 'This call requires the role owner');
}

/** Serialises every change of a panel, its members and its commands. */
export async function lockPanel(
  queries: Queries,
  panelId: string
): Promise<PanelRow | undefined> {
  const [panel] = await queries
    .select()
    .from(panels)
    .where(eq(panels.id, panelId))
    .for('no key update');
  return panel;
}

/** Checks `access` again under the lock, because a removal may have come first. */
export async function lockAccessiblePanel(
  queries: Queries,
  access: PanelAccess
): Promise<PanelRow> {
  const panel = await lockPanel(queries, access.panelId);
  if (!panel) throw createPanelNotFoundError();
  await checkAccess(queries, access);
  return panel;
}
