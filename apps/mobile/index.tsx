import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { z } from 'zod';
import { createApp } from '@/create-app';
import { NATIVE_PARTS } from '@/platform/native';

const apiUrl = z
  .url({ protocol: /^https$/, error: 'EXPO_PUBLIC_API_URL must be an https address.' })
  .parse(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(createApp({ ...NATIVE_PARTS, apiUrl }));
