import { Body, Controller, Ip, Post } from '@nestjs/common';
import { Responds } from '../common/http.js';
import {
  challengeSchema,
  codeRequestSchema,
  signInSchema,
  verifyRequestSchema,
  type Challenge,
  type CodeRequest,
  type SignIn,
  type VerifyRequest,
} from './auth.dto.js';
import { Public } from './public.decorator.js';
import { CurrentCaller } from './session.guard.js';
import { SessionsService, type Caller } from './sessions.service.js';
import { SignInService } from './sign-in.service.js';

@Controller('auth')
export class AuthController {
  constructor(
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService
  ) {}

  @Post('code')
  @Public()
  @Responds(200, challengeSchema)
  sendCode(
    @Body({ schema: codeRequestSchema }) request: CodeRequest,
    @Ip() ipAddress: string
  ): Promise<Challenge> {
    return this.signIn.sendCode(request.email, ipAddress);
  }

  @Post('verify')
  @Public()
  @Responds(200, signInSchema)
  verifyCode(
    @Body({ schema: verifyRequestSchema }) request: VerifyRequest
  ): Promise<SignIn> {
    return this.signIn.verifyCode(request);
  }

  @Post('sign-out')
  @Responds(204)
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.revokeSession(caller.userId, caller.sessionId);
  }
}
