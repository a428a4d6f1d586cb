import { registerAccountRoutes } from './account/routes';
import { registerAmenRoutes } from './amens/routes';
import { registerAuthRoutes } from './auth/routes';
import { registerBlockRoutes } from './blocks/routes';
import { registerCountRoutes } from './counts/routes';
import { registerEntitlementRoutes } from './entitlement/routes';
import { registerHealthRoutes } from './http/health-routes';
import type { Server, ServerContext } from './http/server-context';
import { registerModerationRoutes } from './moderation/routes';
import { registerAssociationRoutes } from './passkeys/association-routes';
import { registerPasskeyRoutes } from './passkeys/routes';
import { registerPositionRoutes } from './position/routes';
import { registerPrayerRoutes } from './prayers/routes';
import { registerRealtime } from './realtime/realtime';
import { registerReportRoutes } from './reports/routes';
import { registerStudyRoutes } from './study/routes';
import { registerVoiceRoutes } from './voices/routes';

export function registerRoutes(server: Server, context: ServerContext): void {
  registerRealtime(server, context);
  registerHealthRoutes(server, context);
  registerAuthRoutes(server, context);
  registerPasskeyRoutes(server, context);
  registerAssociationRoutes(server, context);
  registerAccountRoutes(server, context);
  registerPositionRoutes(server, context);
  registerEntitlementRoutes(server, context);
  registerStudyRoutes(server, context);
  registerVoiceRoutes(server, context);
  registerPrayerRoutes(server, context);
  registerAmenRoutes(server, context);
  registerCountRoutes(server, context);
  registerReportRoutes(server, context);
  registerBlockRoutes(server, context);
  registerModerationRoutes(server, context);
}
