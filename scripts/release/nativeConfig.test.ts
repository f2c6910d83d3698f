import { checkAndroidConfig, checkIosConfig, readNativeConfig } from './nativeConfig';

const generated = readNativeConfig();

function problemsAfter(change) {
  const config = structuredClone(generated);
  change(config);
  return [...checkIosConfig(config), ...checkAndroidConfig(config)];
}

it("passes the app's own config", () => {
  expect(problemsAfter(() => {})).toEqual([]);
});

it("refuses a library's default Face ID text", () => {
  const problems = problemsAfter(({ infoPlist }) => {
    infoPlist.NSFaceIDUsageDescription = 'Allow $(PRODUCT_NAME) to use Face ID';
  });
  expect(problems).toEqual(["NSFaceIDUsageDescription is not the app's own text."]);
});

it("refuses the picker's default text for the photo library", () => {
  const problems = problemsAfter(({ infoPlist }) => {
    infoPlist.NSPhotoLibraryUsageDescription = 'Allow $(PRODUCT_NAME) to access your photos';
  });
  expect(problems).toEqual(["NSPhotoLibraryUsageDescription is not the app's own text."]);
});

it('refuses a translation that would break the strings file', () => {
  const problems = problemsAfter(({ locales }) => {
    locales.en.ios.NSCameraUsageDescription = 'Scan a "code"';
  });
  expect(problems).toEqual([expect.stringContaining('straight quote')]);
});

it('refuses a build without iPad support', () => {
  expect(problemsAfter(({ ios }) => delete ios.supportsTablet)).toEqual(['iPad support is off.']);
});

it('refuses a build without the scene life cycle', () => {
  const problems = problemsAfter(({ infoPlist }) => delete infoPlist.UIApplicationSceneManifest);
  expect(problems).toEqual([expect.stringContaining('scene life cycle is off')]);
});

it('refuses a build that does not declare its encryption', () => {
  const problems = problemsAfter(({ infoPlist }) => delete infoPlist.ITSAppUsesNonExemptEncryption);
  expect(problems).toEqual([expect.stringContaining('its own encryption')]);
});

it('refuses a manifest that leaves the camera and its autofocus required', () => {
  expect(problemsAfter(({ manifest }) => delete manifest['uses-feature'])).toEqual([
    'Android requires android.hardware.camera.',
    'Android requires android.hardware.camera.autofocus.',
  ]);
});

it('refuses a manifest that blocks no permission', () => {
  const problems = problemsAfter(({ manifest }) => delete manifest['uses-permission']);
  expect(problems).toContain('Android does not block RECORD_AUDIO.');
});

it('refuses a manifest that blocks the camera', () => {
  const problems = problemsAfter(({ manifest }) => {
    const $ = { 'android:name': 'android.permission.CAMERA', 'tools:node': 'remove' };
    manifest['uses-permission'].push({ $ });
  });
  expect(problems).toEqual(['Android blocks CAMERA.']);
});

it("refuses a manifest that leaves Android's backup on", () => {
  const problems = problemsAfter(({ manifest }) => {
    delete manifest.application[0].$['android:allowBackup'];
  });
  expect(problems).toEqual(['Android backup is on.']);
});
