import { AuthRequest, exchangeCodeAsync } from 'expo-auth-session';

import { signInProvider } from '@/adapters/sign-in-provider';

const mockPrompt = jest.fn();

jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPrompt })),
  exchangeCodeAsync: jest.fn().mockResolvedValue({ idToken: 'id-token' }),
  fetchDiscoveryAsync: jest.fn().mockResolvedValue('discovery'),
  makeRedirectUri: ({ path }: { path: string }) => `fareej://${path}`,
  Prompt: { Login: 'login' },
}));

const CHALLENGE = { issuer: 'https://id.example', clientId: 'fareej', nonce: 'nonce' };

beforeEach(() => mockPrompt.mockResolvedValue({ type: 'success', params: { code: 'code' } }));

test("the request carries the server's nonce and forces a fresh login", async () => {
  await signInProvider.requestIdToken(CHALLENGE);

  expect(AuthRequest).toHaveBeenCalledWith(
    expect.objectContaining({ prompt: 'login', extraParams: { nonce: 'nonce' } }),
  );
});

test('the code is exchanged with its PKCE verifier for the ID token', async () => {
  expect(await signInProvider.requestIdToken(CHALLENGE)).toBe('id-token');
  expect(exchangeCodeAsync).toHaveBeenCalledWith(
    {
      clientId: 'fareej',
      redirectUri: 'fareej://sign-in',
      code: 'code',
      extraParams: { code_verifier: 'verifier' },
    },
    'discovery',
  );
});

test.each([
  { type: 'cancel' },
  { type: 'dismiss' },
  { type: 'error', params: { error: 'access_denied' } },
])('the result %j is a cancellation', async (result) => {
  mockPrompt.mockResolvedValue(result);

  expect(await signInProvider.requestIdToken(CHALLENGE)).toBeNull();
});

test("the provider's error rejects", async () => {
  const error = new Error('server_error');
  mockPrompt.mockResolvedValue({ type: 'error', params: { error: 'server_error' }, error });

  await expect(signInProvider.requestIdToken(CHALLENGE)).rejects.toBe(error);
});
