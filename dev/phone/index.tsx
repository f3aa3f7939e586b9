/** The development entry point for a physical phone: native parts, the fake push gateway and plain HTTP. */
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { NATIVE_PARTS } from '@/platform/native';
import { createFakePushGateway } from '../shared/fake-push-gateway';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL is not set. Start the bundler with `npm run dev:phone`.');

registerRootComponent(createApp({ ...NATIVE_PARTS, apiUrl, pushGateway: createFakePushGateway(apiUrl) }));
