import {
  getPinStatusEndpoint,
  resetPinEndpoint,
  setPinEndpoint,
} from '@travel-safety/domain/api/check-in-pin';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../context';
import { registerEndpoint } from '../../../http/register-endpoint';
import { findPin } from './queries';
import { resetPin, setPin } from './service';

export function registerPinRoutes(app: FastifyInstance, context: ServerContext): void {
  registerEndpoint(app, getPinStatusEndpoint, async ({ caller }) => {
    const stored = await findPin(context.db, caller.installId);
    return { ok: true, value: { hasPin: stored !== undefined } };
  });
  registerEndpoint(app, setPinEndpoint, (request) => setPin(context, request));
  registerEndpoint(app, resetPinEndpoint, ({ caller }) => resetPin(context, caller.installId));
}
