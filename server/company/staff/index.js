import { Type } from '@sinclair/typebox';
import { ACCESS, LIMITS, Refusal, ROLES } from '../../../rules/index.js';
import { Id, Instant, oneOf, text } from '../../../rules/schemas/common.js';
import { bearerToken, inStore } from '../../core/http/access.js';
import { createAuthenticator } from './authenticator.js';
import { checkPin } from './checkPin.js';
import { storeSource } from './roster.js';
import { renewSession, signIn } from './sessions.js';
import { forgetExpiredTokens } from './tokens.js';
import { Pin, saveUser } from './users.js';

const HOUR_MS = 3_600_000;
// Nobody has proved who they are yet, so they get no room for a large body.
const SIGN_IN_BODY_BYTES = 4096;
const SHORTEST_SECRET = 16;

const Credential = text(LIMITS.nameLength, 1);

const DeviceSecret = Type.Optional(text(LIMITS.codeLength, SHORTEST_SECRET));

const Session = Type.Object({
  token: Type.String(),
  expiresAt: Instant,
  user: Type.Object({
    id: Id,
    erpUserId: Type.String(),
    displayName: Type.String(),
    roles: Type.Array(oneOf(ROLES)),
    storeIds: Type.Array(Id),
    locale: oneOf(['fr', 'en']),
  }),
  stores: Type.Array(Type.Object({ id: Id, name: Type.String() }, { additionalProperties: true })),
});

const PinRecipe = Type.Object({ salt: Type.String(), rounds: Type.Integer() });

const Renewal = Type.Object({
  ...Type.Omit(Session, ['token']).properties,
  userIds: Type.Array(Id),
  pins: Type.Array(
    Type.Object({ storeId: Id, userId: Id, ...PinRecipe.properties, verifier: Type.String() }),
  ),
});

const routes = (api, services) => {
  const authenticate = createAuthenticator(services);

  api.post(
    '/auth/login',
    {
      bodyLimit: SIGN_IN_BODY_BYTES,
      schema: {
        summary: 'Sign in with an ERP account',
        body: Type.Object({
          username: Credential,
          password: Credential,
          deviceId: Type.Optional(Id),
          deviceSecret: DeviceSecret,
        }),
        response: { 200: Session },
      },
      config: { access: 'public' },
    },
    async ({ body: { username, password, deviceId = services.newId(), deviceSecret }, ip }) => {
      const profile = await authenticate({ username, password, deviceId, deviceSecret, address: ip });
      if (!profile) throw new Refusal('wrong_credentials', 'Wrong credentials', { status: 401 });
      return signIn(services, profile, { deviceId, deviceSecret });
    },
  );

  api.post(
    '/auth/renew',
    {
      schema: {
        summary: "Start a session's 72 hours again, and learn what its device may rely on offline",
        body: Type.Object({ deviceSecret: DeviceSecret }),
        response: { 200: Renewal },
      },
      config: { access: { roles: ROLES } },
    },
    (request) => {
      const { user, deviceId, body } = request;
      const { deviceSecret } = body;
      return renewSession(services, { token: bearerToken(request), user, deviceId, deviceSecret });
    },
  );

  api.post(
    '/stores/:id/pin-check',
    {
      schema: {
        summary: "Check a manager's PIN for a device that holds no verifier",
        params: Type.Object({ id: Id }),
        body: Type.Object({ approverId: Id, pin: Pin }),
        response: { 200: PinRecipe },
      },
      config: inStore(ROLES),
    },
    ({ params, body: { approverId, pin }, user, deviceId }) =>
      checkPin(services, { storeId: params.id, approverId, pin, user, deviceId }),
  );

  api.post(
    '/auth/pin',
    {
      schema: {
        summary: 'Set your own manager PIN',
        body: Type.Object({
          password: Credential,
          pin: Pin,
        }),
      },
      config: { access: { roles: ACCESS.management } },
    },
    async ({ body: { password, pin }, user, username, deviceId, ip }) => {
      const profile = await authenticate({ username, password, deviceId, hasSession: true, address: ip });
      // Not a 401, which would end the session over a slip of the finger.
      if (profile?.id !== user.id) {
        throw new Refusal('wrong_password', 'Wrong password', { status: 403, field: 'password' });
      }
      await saveUser(services, { id: user.id, pin }, { userId: user.id, deviceId, action: 'pin.set' });
      return { status: 'ok' };
    },
  );
};

export default {
  routes,
  feed: { stores: storeSource },
  jobs: [{ name: 'forget-expired-tokens', everyMs: HOUR_MS, run: forgetExpiredTokens }],
};
