import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  makeRedirectUri,
  Prompt,
} from 'expo-auth-session';

import type { SignInChallenge } from '@/api/generated';

export interface SignInProvider {
  /** Resolves to null when the user cancels. */
  requestIdToken(challenge: SignInChallenge): Promise<string | null>;
}

/** OpenID Connect's authorization code flow with PKCE. */
export const signInProvider: SignInProvider = {
  async requestIdToken({ issuer, clientId, nonce }) {
    const discovery = await fetchDiscoveryAsync(issuer.replace(/\/$/, ''));
    const redirectUri = makeRedirectUri({ path: 'sign-in' });
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes: ['openid', 'email'],
      // Without it, the browser's session would sign the next person in as the previous one.
      prompt: Prompt.Login,
      extraParams: { nonce },
    });
    const result = await request.promptAsync(discovery);
    if (result.type === 'error' && result.params.error !== 'access_denied') throw result.error;
    if (result.type !== 'success') return null;

    const { idToken } = await exchangeCodeAsync(
      {
        clientId,
        redirectUri,
        code: result.params.code ?? '',
        extraParams: { code_verifier: request.codeVerifier ?? '' },
      },
      discovery,
    );
    if (!idToken) throw new Error(`The token response of issuer ${issuer} has no id_token.`);
    return idToken;
  },
};
