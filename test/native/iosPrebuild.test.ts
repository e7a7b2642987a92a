import { readFileSync } from 'node:fs';
import { listLinkedLibraryFiles, readPlist, runAutolinking, setUpPrebuild } from './prebuild';
import { listFiles, readTextFile } from './projectFiles';

const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function readAppPlist(directory, relativePath) {
  return readPlist(directory, 'ios/Tallydrop', relativePath);
}

function listApiReasons(privacyManifest) {
  return privacyManifest.NSPrivacyAccessedAPITypes.flatMap((entry) =>
    entry.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${entry.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

describe('default build', () => {
  const directory = setUpPrebuild('ios', {
    APPLE_TEAM_ID: 'ABCDE12345',
    TALLYDROP_ICLOUD: undefined,
  });

  function readAppDelegate() {
    return readTextFile(directory, 'ios/Tallydrop/AppDelegate.swift');
  }

  function readXcodeProject() {
    return readTextFile(directory, 'ios/Tallydrop.xcodeproj/project.pbxproj');
  }

  test("declares a single scene with Expo's scene delegate", () => {
    expect(readAppPlist(directory, 'Info.plist').UIApplicationSceneManifest).toMatchObject({
      UIApplicationSupportsMultipleScenes: false,
      UISceneConfigurations: {
        UIWindowSceneSessionRoleApplication: [
          { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
        ],
      },
    });
  });

  test('leaves starting React Native to the scene delegate', () => {
    expect(readAppDelegate()).toContain('ExpoAppDelegate, ExpoReactNativeFactoryProvider');
    expect(readAppDelegate()).not.toContain('startReactNative');
  });

  // A watch transfer launches the app in the background, where no scene connects.
  test('forwards the launch to app delegate subscribers without a scene', () => {
    const launchCall = 'application(application, didFinishLaunchingWithOptions: launchOptions)';
    const superclassPath = 'node_modules/expo/ios/AppDelegates/ExpoAppDelegate.swift';
    expect(readAppDelegate()).toContain(`super.${launchCall}`);
    expect(readTextFile(superclassPath)).toContain(
      `ExpoAppDelegateSubscriberManager.${launchCall}`,
    );
  });

  test('disables right-to-left layout', () => {
    const infoPlist = readAppPlist(directory, 'Info.plist');
    expect(infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    // With any value for this key, expo-localization ignores supportsRTL.
    expect(infoPlist).not.toHaveProperty('ExpoLocalization_forcesRTL');
  });

  test('offers the eight languages in the per-app setting', () => {
    const { CFBundleLocalizations } = readAppPlist(directory, 'Info.plist');
    expect(CFBundleLocalizations.join()).toBe('en,es,de,fr,pt,it,nl,pl');
  });

  test('is entitled to the CloudKit container that Info.plist names', () => {
    const containerId = readAppPlist(directory, 'Info.plist').TallydropCloudContainerIdentifier;
    expect(readAppPlist(directory, 'Tallydrop.entitlements')).toEqual({
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [containerId],
    });
  });

  test('declares no tracking and no collected data', () => {
    expect(readAppPlist(directory, 'PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares the required-reason APIs of the linked libraries', () => {
    const libraryReasons = listLinkedLibraryFiles('ios', /\.xcprivacy$/).flatMap((filePath) =>
      listApiReasons(readPlist(filePath)),
    );
    const appReasons = listApiReasons(readAppPlist(directory, 'PrivacyInfo.xcprivacy'));
    expect(new Set(appReasons)).toEqual(new Set(libraryReasons));
  });

  test('requests no protected resource', () => {
    const infoKeys = Object.keys(readAppPlist(directory, 'Info.plist'));
    expect(infoKeys.filter((key) => key.endsWith('UsageDescription'))).toEqual([]);
  });

  test('disables over-the-air updates', () => {
    expect(readAppPlist(directory, 'Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
  });

  test('includes AsyncStorage in device backups', () => {
    expect(readAppPlist(directory, 'Info.plist').RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('follows the system appearance', () => {
    expect(readAppPlist(directory, 'Info.plist').UIUserInterfaceStyle).toBe('Automatic');
  });

  test('embeds the watch app', () => {
    expect(readXcodeProject()).toContain('TallydropWatch.app in Embed Watch Content');
  });

  // A synchronized folder adds each of its files to the target, apart from the listed exceptions.
  test('builds the String Catalog into the watch app', () => {
    const project = readXcodeProject();
    expect(project).toMatch(/fileSystemSynchronizedGroups = \(\s*\w+ \/\* watch \*\//);
    expect(project.match(/membershipExceptions = \(([^)]*)\)/)[1]).not.toContain('xcstrings');
    expect(listFiles(`${directory}/targets/watch`, /Localizable\.xcstrings$/)).toHaveLength(1);
  });

  test('derives the watch bundle id from its companion app', () => {
    const [, companionId] = readXcodeProject().match(/WKCompanionAppBundleIdentifier = (.+);/);
    expect(readXcodeProject()).toContain(`PRODUCT_BUNDLE_IDENTIFIER = ${companionId}.watchkitapp;`);
  });

  test('signs both configurations of both apps with APPLE_TEAM_ID', () => {
    expect(readXcodeProject().match(/DEVELOPMENT_TEAM = ABCDE12345;/g)).toHaveLength(4);
  });

  test.each(['ios', 'targets/watch'])('writes an icon without alpha under %s', (appDirectory) => {
    const [iconPath] = listFiles(`${directory}/${appDirectory}`, /AppIcon\.appiconset.+\.png$/);
    expect(readFileSync(iconPath)[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
  });
});

describe('build with TALLYDROP_ICLOUD=off', () => {
  const directory = setUpPrebuild('ios', { TALLYDROP_ICLOUD: 'off' });

  test('has no entitlements', () => {
    expect(readAppPlist(directory, 'Tallydrop.entitlements')).toEqual({});
  });

  test('names no CloudKit container', () => {
    const infoKeys = Object.keys(readAppPlist(directory, 'Info.plist'));
    expect(infoKeys).not.toContain('TallydropCloudContainerIdentifier');
  });
});

test('autolinking finds both local modules and the watch session subscriber', () => {
  expect(runAutolinking('resolve', 'apple').modules).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ packageName: 'personal-cloud' }),
      expect.objectContaining({
        packageName: 'watch-link',
        appDelegateSubscribers: ['WatchLinkAppDelegateSubscriber'],
      }),
    ]),
  );
});
