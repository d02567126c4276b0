import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { prebuild } from './prebuild';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Naranhi';
const PREBUILD_MS = 180_000;

function prebuilt(env: Record<string, string>) {
  let folder: string;
  beforeAll(async () => {
    const project = await prebuild(env);
    folder = project.folder;
    return project.remove;
  }, PREBUILD_MS);
  return {
    has: (path: string) => existsSync(join(folder, path)),
    /** Without the space between tags, so that a key can be matched with its value. */
    read: (path: string) => readFileSync(join(folder, path), 'utf8').replace(/>\s+</g, '><'),
  };
}

describe('a release build', () => {
  const { read, has } = prebuilt({});
  const manifest = () => read(`${ANDROID}/AndroidManifest.xml`);
  const info = () => read(`${IOS}/Info.plist`);

  it('keeps Android data out of backups and device transfers', () => {
    expect(manifest()).toContain('android:allowBackup="false"');
    expect(manifest()).toContain('android:dataExtractionRules="@xml/data_extraction_rules"');
    const rules = read(`${ANDROID}/res/xml/data_extraction_rules.xml`);
    for (const way of ['cloud-backup', 'device-transfer']) {
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(rules.split(way)[1]).toContain(`<exclude domain="${domain}" path="."/>`);
      }
    }
  });

  it('asks Android only for the network, vibration and exact alarms', () => {
    const asked = manifest()
      .match(/<uses-permission [^>]+>/g)!
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => /name="[^"]*\.(\w+)"/.exec(tag)![1]);
    expect(asked.sort()).toEqual(['INTERNET', 'SCHEDULE_EXACT_ALARM', 'VIBRATE']);
  });

  it.each(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'])(
    'removes %s when a library asks for it',
    (name) => expect(manifest()).toContain(`"android.permission.${name}" tools:node="remove"`),
  );

  it('allows no cleartext traffic', () => {
    expect(manifest()).toContain('android:usesCleartextTraffic="false"');
    expect(info()).toContain('<key>NSAllowsArbitraryLoads</key><false/>');
    expect(info()).toContain('<key>NSAllowsLocalNetworking</key><false/>');
    expect(info()).not.toContain('NSExceptionDomains');
  });

  it('has no push entitlement', () => {
    expect(read(`${IOS}/Naranhi.entitlements`)).not.toContain('aps-environment');
    expect(info()).not.toContain('remote-notification');
  });

  it('tells Apple that it tracks nobody', () => {
    const privacy = read(`${IOS}/PrivacyInfo.xcprivacy`);
    expect(privacy).toContain('<key>NSPrivacyTracking</key><false/>');
    expect(privacy).toContain('NSPrivacyAccessedAPICategoryUserDefaults');
  });

  it.each([
    ['ko', '나란히'],
    ['en', 'Naranhi'],
  ])('is named in %s', (language, name) => {
    expect(read(`${ANDROID}/res/values-b+${language}/strings.xml`)).toContain(name);
    expect(read(`${IOS}/Supporting/${language}.lproj/InfoPlist.strings`)).toContain(name);
  });

  it('has its own id and link scheme, and no link into the development client', () => {
    expect(read('android/app/build.gradle')).toMatch(/applicationId ['"]kr\.naranhi\.app['"]/);
    expect(read(`${IOS}.xcodeproj/project.pbxproj`)).toMatch(/IDENTIFIER = "?kr\.naranhi\.app"?;/);
    expect(manifest()).toContain('android:scheme="naranhi"');
    expect(info()).toContain('<string>naranhi</string>');
    expect(manifest() + info()).not.toContain('exp+naranhi');
  });

  it('follows the system into dark mode, from the splash screen on', () => {
    expect(info()).toContain('<key>UIUserInterfaceStyle</key><string>Automatic</string>');
    expect(has(`${IOS}/Images.xcassets/SplashScreenLogo.imageset/dark_image.png`)).toBe(true);
    expect(has(`${ANDROID}/res/drawable-night-xxxhdpi/splashscreen_logo.png`)).toBe(true);
  });

  it('has adaptive, themed and notification icons on Android', () => {
    expect(read(`${ANDROID}/res/mipmap-anydpi-v26/ic_launcher.xml`)).toContain('<monochrome');
    expect(has(`${ANDROID}/res/drawable-xxxhdpi/notification_icon.png`)).toBe(true);
  });

  it.each(['Regular', 'SemiBold', 'Bold'])('embeds Pretendard %s', (weight) => {
    expect(has(`${ANDROID}/assets/fonts/Pretendard-${weight}.otf`)).toBe(true);
    expect(info()).toContain(`<string>Pretendard-${weight}.otf</string>`);
  });
});

describe('a development build', () => {
  const { read } = prebuilt({
    APP_VARIANT: 'development',
    EXPO_PUBLIC_API_URL: 'http://127.0.0.1:4300/api',
  });

  it('installs beside the release and may reach a local server', () => {
    expect(read('android/app/build.gradle')).toContain('kr.naranhi.app.dev');
    expect(read(`${IOS}/Info.plist`)).toContain('<key>NSAllowsLocalNetworking</key><true/>');
  });
});

it.each([
  { EXPO_PUBLIC_API_URL: '' },
  { EXPO_PUBLIC_API_URL: 'https://' },
  { EXPO_PUBLIC_API_URL: 'http://api.example.com', APP_VARIANT: '' },
])('refuses to build a release with %o', { timeout: PREBUILD_MS }, async (env) => {
  await expect(prebuild(env)).rejects.toThrow('needs an https address in EXPO_PUBLIC_API_URL');
});
