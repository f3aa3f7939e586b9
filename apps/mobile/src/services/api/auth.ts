import type { CodeRequest, CodeVerification, SignIn } from '@kievit/domain';
import { api } from './client';

export const requestCode = (request: CodeRequest) => api.post('/auth/code/request', request);
export const verifyCode = (verification: CodeVerification) =>
  api.post<SignIn>('/auth/code/verify', verification);
export const revokeToken = () => api.post('/auth/sign-out');
