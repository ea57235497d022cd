import type { ComponentType } from 'react';

import type { Billing, Locale } from '@phin/core';

import type { ColorScheme } from './theme/colors';

/** The subset of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  getAllKeys(): Promise<string[]>;
  setItem(key: string, value: string): Promise<void>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TokenStorage {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on every change. Returns the function that unsubscribes. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

export type HapticKind = 'longPress' | 'selection' | 'success';

export interface Haptics {
  trigger: (kind: HapticKind) => void;
}

export interface WebViewProps {
  url: string;
  onLoadEnd: () => void;
  onError: () => void;
}

export type PushPermission = 'granted' | 'denied' | 'undetermined';

export interface AlertNotification {
  id: string;
  symbol: string;
  title: string;
  body: string;
}

export interface Push {
  getPermission(): Promise<PushPermission>;
  request(): Promise<PushPermission>;
  openSettings(): Promise<void>;
  showAlert(notification: AlertNotification): Promise<void>;
  /**
   * Calls `listener` when the user taps a notification, including the one that launched the app.
   * Returns the function that unsubscribes.
   */
  onAlert(listener: (notification: AlertNotification) => void): () => void;
}

/** Everything that differs between environments. Each entry point hands its own to `App`. */
export interface AppServices {
  /** Absolute, without a trailing slash. */
  apiUrl: string;
  appVersion: string;
  deviceLocale: Locale;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  network: NetworkMonitor;
  haptics: Haptics;
  billing: Billing;
  push: Push;
  WebView: ComponentType<WebViewProps>;
  hideSplashScreen: () => void;
  /** Themes what the system draws: its bars, menus and share sheet. Null follows the system's setting. */
  setNativeColorScheme: (scheme: ColorScheme | null) => void;
}
