import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/**
 * expo-localization's `supportsRTL` only sets a React Native preference, once its module loads.
 * The manifest attribute applies from the first frame, and to native views too.
 */
const withAndroidRtlDisabled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(manifestConfig.modResults);
    const { $: attributes } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    attributes['android:supportsRtl'] = 'false';
    // The manifest merger fails on a library that declares "true", unless the app overrides it.
    attributes['tools:replace'] = 'android:supportsRtl';
    return manifestConfig;
  });

export default withAndroidRtlDisabled;
