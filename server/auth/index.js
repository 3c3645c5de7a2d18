import { Type } from '@sinclair/typebox';
import { ACCESS, LIMITS, Refusal, ROLES } from '../../rules/index.js';
import { Id, Instant, oneOf, text } from '../../rules/schemas/common.js';
import { createAuthenticator } from './authenticator.js';
import { signIn } from './signIn.js';
import { forgetExpiredTokens } from './tokens.js';
import { Pin, saveUser } from './users.js';

const HOUR_MS = 3_600_000;
// Nobody has proved who they are yet, so they get no room for a large body.
const SIGN_IN_BODY_BYTES = 4096;

const Credential = text(LIMITS.nameLength, 1);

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

const routes = (api, services) => {
  const authenticate = createAuthenticator(services);

  api.post(
    '/auth/login',
    {
      bodyLimit: SIGN_IN_BODY_BYTES,
      schema: {
        summary: 'Sign in with an ERP account',
        body: Type.Object({ username: Credential, password: Credential, deviceId: Type.Optional(Id) }),
        response: { 200: Session },
      },
      config: { access: 'public' },
    },
    async ({ body: { username, password, deviceId = services.newId() }, ip }) => {
      const profile = await authenticate({ username, password, deviceId, address: ip });
      if (!profile) throw new Refusal('wrong_credentials', 'Wrong credentials', { status: 401 });
      return signIn(services, profile, deviceId);
    },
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
      const profile = await authenticate({ username, password, deviceId, address: ip });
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
  jobs: [{ name: 'forget-expired-tokens', everyMs: HOUR_MS, run: forgetExpiredTokens }],
};
