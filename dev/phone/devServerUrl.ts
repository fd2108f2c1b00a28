import { NativeModules } from 'react-native';

/** The development server runs on the computer that Metro served this bundle from. */
export function devServerUrl(): string {
  const { scriptURL } = NativeModules.SourceCode.getConstants();
  return `http://${new URL(scriptURL).hostname || 'localhost'}:3000`;
}
