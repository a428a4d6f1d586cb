import { registerAccountRoutes } from './account/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerEntitlementRoutes } from './entitlement/routes';
import { registerHealthRoutes } from './http/health-routes';
import type { Server, ServerContext } from './http/server-context';
import { registerAssociationRoutes } from './passkeys/association-routes';
import { registerPasskeyRoutes } from './passkeys/routes';
import { registerPositionRoutes } from './position/routes';

export function registerRoutes(server: Server, context: ServerContext): void {
  registerHealthRoutes(server, context);
  registerAuthRoutes(server, context);
  registerPasskeyRoutes(server, context);
  registerAssociationRoutes(server, context);
  registerAccountRoutes(server, context);
  registerPositionRoutes(server, context);
  registerEntitlementRoutes(server, context);
}
