import { Body, Controller, Delete, Get, Patch, Post } from '@nestjs/common';
import { CurrentCaller } from '../auth/session.guard.js';
import { SessionsService, type Caller } from '../auth/sessions.service.js';
import { IdParam, Responds } from '../common/http.js';
import { NotificationsService } from '../push/notifications.service.js';
import {
  accountRequestSchema,
  sessionSchema,
  testAlarmSchema,
  userSchema,
  type AccountRequest,
  type Session,
  type TestAlarm,
  type User,
} from './account.dto.js';
import { AccountService } from './account.service.js';

@Controller('account')
export class AccountController {
  constructor(
    private readonly account: AccountService,
    private readonly sessions: SessionsService,
    private readonly notifications: NotificationsService
  ) {}

  @Get()
  @Responds(200, userSchema)
  getAccount(@CurrentCaller() caller: Caller): Promise<User> {
    return this.account.getAccount(caller.userId);
  }

  @Patch()
  @Responds(200, userSchema)
  updateAccount(
    @CurrentCaller() caller: Caller,
    @Body({ schema: accountRequestSchema }) request: AccountRequest
  ): Promise<User> {
    return this.account.updateAccount(caller.userId, request);
  }

  @Delete()
  @Responds(204)
  deleteAccount(@CurrentCaller() caller: Caller): Promise<void> {
    return this.account.deleteAccount(caller.userId);
  }

  @Get('sessions')
  @Responds(200, sessionSchema.array())
  listSessions(@CurrentCaller() caller: Caller): Promise<Session[]> {
    return this.sessions.listSessions(caller);
  }

  @Delete('sessions/:id')
  @Responds(204)
  revokeSession(
    @CurrentCaller() caller: Caller,
    @IdParam('id') sessionId: string
  ): Promise<void> {
    return this.sessions.revokeSession(caller.userId, sessionId);
  }

  @Post('test-alarm')
  @Responds(202, testAlarmSchema)
  sendTestAlarm(@CurrentCaller() caller: Caller): Promise<TestAlarm> {
    return this.notifications.sendTestAlarm(caller);
  }
}
