import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ReactNode } from 'react';
import { Appearance, AppRegistry } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import { version } from '../../package.json';
import { App } from '../App';
import type { AppServices } from '../services';
import { deviceHaptics } from './deviceHaptics';
import { getDeviceLocale } from './deviceLocale';
import { IsolatedWebView } from './IsolatedWebView';
import { keychainTokenStorage } from './keychainTokenStorage';
import { createNetworkMonitor } from './networkMonitor';

/** The name that MainActivity.kt and SceneDelegate.swift start. */
const ROOT_COMPONENT_NAME = 'Phin';

/** Registers the app with the phone's own services. The caller supplies those that differ between entry points. */
export function registerApp({ apiUrl, billing, push }: Pick<AppServices, 'apiUrl' | 'billing' | 'push'>): void {
  const services: AppServices = {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    appVersion: version,
    deviceLocale: getDeviceLocale(),
    storage: AsyncStorage,
    tokenStorage: keychainTokenStorage,
    network: createNetworkMonitor(),
    haptics: deviceHaptics,
    billing,
    push,
    WebView: IsolatedWebView,
    hideSplashScreen: () => void BootSplash.hide({ fade: true }),
    setNativeColorScheme: (scheme) => Appearance.setColorScheme(scheme ?? 'unspecified'),
  };

  function Root(): ReactNode {
    return <App services={services} />;
  }

  AppRegistry.registerComponent(ROOT_COMPONENT_NAME, () => Root);
}
