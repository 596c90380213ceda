import type { ApiClient } from '@/core/http/api-client';

import type { AccountRepository } from '../domain/account-repository';

export function createApiAccountRepository(api: ApiClient): AccountRepository {
  return {
    requestCode: (email) => api.request('post', '/auth/code', { body: { email } }),
    verifyCode: (email, code) => api.request('post', '/auth/verify', { body: { email, code } }),
    fetchUser: () => api.request('get', '/me', {}),
    updateProfile: (profile) => api.request('patch', '/me', { body: profile }),
    acceptDisclaimer: () => api.request('patch', '/me', { body: { disclaimerAccepted: true } }),
    startTrial: () => api.request('post', '/me/trial', {}),
    endSession: () => api.request('post', '/auth/sign-out', {}),
    deleteAccount: () => api.request('delete', '/me', {}),
  };
}
