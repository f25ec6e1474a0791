import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { execFileSync } from 'node:child_process';

interface NativeConfig {
  android: { manifest: AndroidManifest };
  ios: { infoPlist: InfoPlist; entitlements: object };
}

/** Returns the native files that the config plugins generate, without writing them. */
export function introspectNativeConfig(environment: Record<string, string> = {}): NativeConfig {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', IOS_PERSONAL_TEAM: '', ...environment },
    encoding: 'utf8',
  });
  return JSON.parse(output)._internal.modResults;
}
