import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createApp } from '@/create-app';
import { restampBrowserFixes } from './src/browser-location';
import './src/phone-behavior.css';
import { BROWSER_PARTS } from './src/parts';
import { Preview } from './src/Preview';
import { installSimulatedLocation } from './src/simulated-location';

const App = createApp(BROWSER_PARTS);

restampBrowserFixes();
const isInPreviewFrame = window.self !== window.top;
if (isInPreviewFrame) installSimulatedLocation();

/** A wide window shows the app in a phone-sized frame of this same page, with the dev panel beside it. */
const isWideWindow = !isInPreviewFrame && window.innerWidth >= 760;

registerRootComponent(isWideWindow ? Preview : App);
