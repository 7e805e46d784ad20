import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_GUARD, APP_PIPE } from '@nestjs/core';
import { AccountController } from './account/account.controller.js';
import { AccountService } from './account/account.service.js';
import { AuthController } from './auth/auth.controller.js';
import { SessionGuard } from './auth/session.guard.js';
import { SessionsService } from './auth/sessions.service.js';
import { SignInService } from './auth/sign-in.service.js';
import { Clock } from './clock/clock.js';
import { CommandLifecycle } from './commands/command-lifecycle.js';
import { CommandsController } from './commands/commands.controller.js';
import { CommandsService } from './commands/commands.service.js';
import { PairingService } from './commands/pairing.service.js';
import { SignedTextSender } from './commands/signed-text-sender.js';
import { BackgroundTasks } from './common/background-tasks.js';
import { ErrorFilter } from './common/error.filter.js';
import { createValidationPipe } from './common/http.js';
import { CONFIG, type Config } from './config/config.js';
import { ConfigurationController } from './configuration/configuration.controller.js';
import { ConfigurationService } from './configuration/configuration.service.js';
import { Database } from './database/database.js';
import { EventWriter } from './events/event-writer.js';
import { EventsController } from './events/events.controller.js';
import { EventsService } from './events/events.service.js';
import { HealthController } from './health/health.controller.js';
import { Logger } from './logging/logger.js';
import { Mailer } from './mail/mailer.js';
import { InvitesController } from './members/invites.controller.js';
import { InvitesService } from './members/invites.service.js';
import { MembersController } from './members/members.controller.js';
import { MembersService } from './members/members.service.js';
import { PanelWriter } from './panels/panel-writer.js';
import { PanelsController } from './panels/panels.controller.js';
import { PanelsService } from './panels/panels.service.js';
import { ClusterChannel } from './push/cluster-channel.js';
import { EscalationsService } from './push/escalations.service.js';
import { NotificationsService } from './push/notifications.service.js';
import { Publisher } from './push/publisher.js';
import { PushGateway } from './push/push.gateway.js';
import { RateLimiter } from './rate-limits/rate-limiter.js';
import { PanelRelay } from './relay/panel-relay.js';
import { PairingReplies } from './reports/pairing-replies.js';
import { ReportApplier } from './reports/report-applier.js';
import { ReportsService } from './reports/reports.service.js';
import { StatusPollsService } from './supervision/status-polls.service.js';
import { SupervisionService } from './supervision/supervision.service.js';
import { PurgeService } from './sweep/purge.service.js';
import { SweepService } from './sweep/sweep.service.js';

/** What an entry point hands in. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  relay: PanelRelay;
  logger: Logger;
  /** Extra modules, such as a gateway's webhook. They can inject every service. */
  imports?: DynamicModule['imports'];
}

const SERVICES = [
  AccountService,
  BackgroundTasks,
  ClusterChannel,
  CommandLifecycle,
  CommandsService,
  ConfigurationService,
  Database,
  EscalationsService,
  EventsService,
  EventWriter,
  InvitesService,
  Mailer,
  MembersService,
  NotificationsService,
  PairingReplies,
  PairingService,
  PanelsService,
  PanelWriter,
  Publisher,
  PurgeService,
  PushGateway,
  RateLimiter,
  ReportApplier,
  ReportsService,
  SessionsService,
  SignedTextSender,
  SignInService,
  StatusPollsService,
  SupervisionService,
  SweepService,
];

@Module({
  controllers: [
    AuthController,
    AccountController,
    PanelsController,
    CommandsController,
    ConfigurationController,
    EventsController,
    MembersController,
    InvitesController,
    HealthController,
  ],
  providers: [
    ...SERVICES,
    { provide: APP_GUARD, useClass: SessionGuard },
    { provide: APP_FILTER, useClass: ErrorFilter },
    { provide: APP_PIPE, useFactory: createValidationPipe },
  ],
  exports: SERVICES,
})
export class AppModule {
  static register(dependencies: Dependencies): DynamicModule {
    const providers = [
      { provide: CONFIG, useValue: dependencies.config },
      { provide: Clock, useValue: dependencies.clock },
      { provide: PanelRelay, useValue: dependencies.relay },
      { provide: Logger, useValue: dependencies.logger },
    ];
    return {
      module: AppModule,
      global: true,
      imports: dependencies.imports,
      providers,
      exports: providers,
    };
  }
}
