import { z } from 'zod';
import { languageSchema } from './common.ts';
import { emailSchema, userSchema } from './users.ts';

export const SIGN_IN_CODE_DIGITS = 6;
export const SIGN_IN_CODE_MINUTES = 10;

export const codeRequestSchema = z.object({ email: emailSchema, language: languageSchema.default('nl') });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const signInCodeSchema = z
  .string()
  .trim()
  .regex(/^\d{6}$/, 'A code has six digits');

export const codeVerificationSchema = codeRequestSchema.extend({ code: signInCodeSchema });
export type CodeVerification = z.infer<typeof codeVerificationSchema>;

export const signInSchema = z.object({ token: z.string(), user: userSchema }).meta({ id: 'SignIn' });
export type SignIn = z.infer<typeof signInSchema>;
