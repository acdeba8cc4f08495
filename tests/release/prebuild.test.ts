import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { Platform } from 'react-native';

const ROOT = path.resolve(__dirname, '../..');
const PROJECT_FILES = ['app.config.ts', 'assets', 'package.json', 'react-native.config.js'];
const MAPS_KEY = 'test-maps-key';
const CRASHLYTICS = '@react-native-firebase/crashlytics';

const PLATFORMS = {
  android: {
    manifest: 'android/app/src/main/AndroidManifest.xml',
    permissionPattern: /(?<=android\.permission\.)\w+(?![^>]*tools:node="remove")/g,
    permissions: ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'INTERNET', 'VIBRATE'],
    scheme: '<data android:scheme="prumo"/>',
    icon: 'android/app/src/main/res/mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    firebaseFile: { name: 'google-services.json', content: '{}' },
    firebaseSetUp: { path: 'android/app/build.gradle', text: 'com.google.firebase.crashlytics' },
  },
  ios: {
    manifest: 'ios/Prumo/Info.plist',
    permissionPattern: /(?<=<key>NS)\w+(?=UsageDescription)/g,
    // The development client removes LocalNetwork from a release build.
    permissions: ['LocalNetwork', 'LocationWhenInUse', 'PhotoLibrary'],
    scheme: '<string>prumo</string>',
    icon: 'ios/Prumo/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png',
    firebaseFile: { name: 'GoogleService-Info.plist', content: '<plist><dict/></plist>' },
    firebaseSetUp: { path: 'ios/Prumo/AppDelegate.swift', text: 'FirebaseApp.configure()' },
  },
};
const expected = PLATFORMS[Platform.OS as keyof typeof PLATFORMS];

let directory: string;

function runTool(name: string, args: string[], variables: Record<string, string> = {}): string {
  return execFileSync(path.join(ROOT, 'node_modules/.bin', name), args, {
    cwd: directory,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...variables },
  });
}

function copyProject(): void {
  directory = fs.mkdtempSync(path.join(os.tmpdir(), 'prumo-prebuild-'));
  for (const name of PROJECT_FILES)
    fs.cpSync(path.join(ROOT, name), path.join(directory, name), { recursive: true });
  fs.symlinkSync(path.join(ROOT, 'node_modules'), path.join(directory, 'node_modules'));
}

function removeProject(): void {
  fs.rmSync(directory, { recursive: true });
}

function runPrebuild(mapsKey: string): void {
  runTool('expo', ['prebuild', '--no-install', '--platform', Platform.OS], {
    GOOGLE_MAPS_ANDROID_KEY: mapsKey,
    GOOGLE_MAPS_IOS_KEY: mapsKey,
  });
}

function readProjectFile(relativePath: string): string {
  return fs.readFileSync(path.join(directory, relativePath), 'utf8');
}

function listLinkedPackages(): string[] {
  const args = ['react-native-config', '--json', '--platform', Platform.OS];
  return Object.keys(JSON.parse(runTool('expo-modules-autolinking', args)).dependencies);
}

describe('without a Maps key or a Firebase file', () => {
  beforeAll(() => {
    copyProject();
    runPrebuild('');
  });
  afterAll(removeProject);

  test('declares only the permissions that the app uses', () => {
    const permissions = readProjectFile(expected.manifest).match(expected.permissionPattern);

    expect(permissions).toEqual(expected.permissions);
  });

  test('registers the prumo URL scheme', () => {
    expect(readProjectFile(expected.manifest)).toContain(expected.scheme);
  });

  test('generates the launcher icon', () => {
    expect(fs.existsSync(path.join(directory, expected.icon))).toBe(true);
  });

  test('does not start Firebase', () => {
    expect(readProjectFile(expected.firebaseSetUp.path)).not.toContain(expected.firebaseSetUp.text);
  });

  test('does not link Crashlytics', () => {
    expect(listLinkedPackages()).not.toContain(CRASHLYTICS);
  });
});

describe('with a Maps key and a Firebase file', () => {
  beforeAll(() => {
    copyProject();
    const { name, content } = expected.firebaseFile;
    fs.writeFileSync(path.join(directory, name), content);
    runPrebuild(MAPS_KEY);
  });
  afterAll(removeProject);

  test('writes the Maps key', () => {
    expect(readProjectFile(expected.manifest)).toContain(MAPS_KEY);
  });

  test('starts Firebase', () => {
    expect(readProjectFile(expected.firebaseSetUp.path)).toContain(expected.firebaseSetUp.text);
  });

  test('links Crashlytics', () => {
    expect(listLinkedPackages()).toContain(CRASHLYTICS);
  });
});
