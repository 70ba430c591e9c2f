import { useState } from 'react';

import { ApiError } from '@/api/api-error';
import { createSignInChallenge, signIn } from '@/api/generated';
import { useAdapters } from '@/providers/adapters-context';
import { startSession } from '@/stores/session-store';

const PROVIDER_FAILURE_MESSAGE = "Sign-in didn't finish. Please try again.";

export function useSignIn() {
  const { signInProvider } = useAdapters();
  const [isSigningIn, setIsSigningIn] = useState(false);
  const [errorMessage, setErrorMessage] = useState('');

  async function startSignIn() {
    setIsSigningIn(true);
    setErrorMessage('');
    try {
      const idToken = await signInProvider.requestIdToken(await createSignInChallenge());
      if (idToken) startSession(await signIn({ idToken }));
    } catch (error) {
      setErrorMessage(error instanceof ApiError ? error.message : PROVIDER_FAILURE_MESSAGE);
    }
    setIsSigningIn(false);
  }

  return { startSignIn, isSigningIn, errorMessage };
}
