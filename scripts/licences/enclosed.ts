/** Someone else's work that an npm package holds, or that its podspec or Gradle file brings. */
export interface Enclosed {
  name: string;
  /** An SPDX ID. Without `files`, the standard text of this licence is shown. */
  licence: string;
  /** The copyright notice, or whatever else goes before the text. */
  notice?: string;
  /** Its own licence files, from the package's folder. */
  files?: string[];
}

const META = 'Copyright (c) Meta Platforms, Inc. and affiliates.';
const EXPO = 'Copyright (c) 2015-present 650 Industries, Inc. (aka Expo)';
const ANDROID = 'Copyright The Android Open Source Project';
const GOOGLE = 'Copyright Google LLC';
const SQUARE = 'Copyright Square, Inc.';
const NODE = 'Copyright Joyent, Inc. and other Node contributors.';
const BROTLI = 'Copyright (c) 2009, 2010, 2013-2016 by the Brotli Authors.';

const apache = (name: string, notice: string): Enclosed => ({
  name,
  licence: 'Apache-2.0',
  notice,
});
const mit = (name: string, notice: string): Enclosed => ({ name, licence: 'MIT', notice });
const bsd2 = (name: string, notice: string): Enclosed => ({
  name,
  licence: 'BSD-2-Clause',
  notice,
});
const bsd3 = (name: string, notice: string): Enclosed => ({
  name,
  licence: 'BSD-3-Clause',
  notice,
});

/** These are not open source, and their terms are only on Google's site. */
export const GOOGLE_TERMS = 'Google terms';
const underGoogleTerms = (name: string, address: string): Enclosed => ({
  name,
  licence: GOOGLE_TERMS,
  notice: `${GOOGLE}\n\nUsed on Android under the terms at ${address}`,
});

/** The notices of packages that ship no licence file. The standard text follows each. */
export const MISSING_NOTICES: Record<string, string> = {
  '@expo/ui': EXPO,
  '@react-native-community/slider': 'Copyright (c) react-native-community',
  '@react-native/assets-registry': META,
  '@react-native/js-polyfills': `${META}\n\n${NODE}`,
  '@react-native/normalize-colors': META,
  '@react-native/virtualized-lists': META,
  '@zxcvbn-ts/language-common': 'Copyright (c) zxcvbn-ts',
  'expo-router': EXPO,
  'metro-runtime': META,
  'react-native-quick-crypto': `Copyright (c) 2021 Margelo GmbH\n\n${NODE}`,
  'standard-navigation': 'Copyright (c) Satyajit Sahoo',
};

/** By the package that brings them. Nothing can derive this, so read it again after an upgrade. */
export const ENCLOSED: Record<string, Enclosed[]> = {
  '@expo/log-box': [apache('Gson', GOOGLE)],
  '@expo/ui': [apache('Material Components for Android', ANDROID)],
  '@expo/vector-icons': [mit('Feather icons', 'Copyright (c) Cole Bemis')],
  '@scure/bip39': [{ name: 'BIP 39 English word list', licence: 'MIT', files: ['LICENSE'] }],
  '@zxcvbn-ts/language-common': [
    {
      name: 'EFF Long Wordlist',
      licence: 'CC-BY-4.0',
      notice:
        'Copyright (c) 2016 Electronic Frontier Foundation\n\nhttps://www.eff.org/deeplinks/2016/07/new-wordlists-random-passphrases',
    },
    { name: 'Common passwords', licence: 'Public domain', files: ['NOTICE.md'] },
  ],
  'card-validator': [mit('Luhn check', 'Copyright (c) 2009 Nicholas C. Zakas')],
  expo: [
    mit('Brotli', BROTLI),
    mit(
      'web-streams-polyfill',
      'Copyright 2024 Mattias Buelens, Diwank Singh Tomer and other contributors.',
    ),
    bsd3('Zstandard', META),
    apache('zstd-kmp', SQUARE),
  ],
  'expo-application': [
    underGoogleTerms('Play Install Referrer', 'https://developer.android.com/studio/terms'),
  ],
  'expo-blur': [apache('BlurView', 'Copyright Dmitry Saviuk')],
  'expo-camera': [
    underGoogleTerms('ML Kit', 'https://developers.google.com/ml-kit/terms'),
    apache('ZXing and ZXingObjC', 'Copyright ZXing authors'),
  ],
  'expo-file-system': [
    apache('Apache Commons Codec and IO', 'Copyright The Apache Software Foundation'),
    mit('Node.js path and URL functions', NODE),
  ],
  'expo-image': [
    apache('AndroidSVG', 'Copyright Paul LeBeau, Cave Rock Software Ltd.'),
    apache('APNG4Android', 'Copyright Zhou Pengfei'),
    bsd2('dav1d', 'Copyright © 2018-2022, VideoLAN and dav1d authors'),
    bsd2('Glide', 'Copyright 2013 Bump Technologies, Inc.\nCopyright 2014 Google, Inc.'),
    apache('Glide Transformations', 'Copyright Wasabeef'),
    bsd2('libavif', 'Copyright 2019 Joe Drago. All rights reserved.'),
    bsd3('libwebp', 'Copyright (c) 2010, Google Inc. All rights reserved.'),
    mit('SDWebImage', 'Copyright (c) Olivier Poitrey rs@dailymotion.com'),
    mit('SDWebImage coders for AVIF, SVG and WebP', 'Copyright (c) lizhuoli1126@126.com'),
  ],
  'expo-image-picker': [apache('Android Image Cropper', 'Copyright Arthur Teplitzki and CanHub')],
  'expo-modules-core': [mit('Pika', 'Copyright (c) Łukasz Kosmaty')],
  'expo-notifications': [
    apache('Firebase Messaging', GOOGLE),
    apache('ShortcutBadger', 'Copyright Leo Lin'),
  ],
  'expo-router': [
    mit('React Navigation', 'Copyright (c) 2017 React Navigation Contributors'),
    {
      name: 'react-helmet-async',
      licence: 'Apache-2.0',
      files: ['vendor/react-helmet-async/LICENSE'],
    },
  ],
  'expo-sqlite': [{ name: 'SQLite', licence: 'blessing' }],
  'expo-store-review': [
    underGoogleTerms('Google Play services', 'https://developer.android.com/studio/terms'),
    underGoogleTerms('Play In-App Review', 'https://developer.android.com/guide/playcore/license'),
  ],
  'pdfjs-dist': [
    { name: 'Adobe CMaps', licence: 'BSD-3-Clause', files: ['cmaps/LICENSE'] },
    mit('Brotli', BROTLI),
    mit(
      'core-js',
      'Copyright © 2013–2025 Denis Pushkarev (zloirock.ru), 2025–2026 CoreJS Company (core-js.io).',
    ),
    { name: 'Foxit fonts', licence: 'BSD-3-Clause', files: ['standard_fonts/LICENSE_FOXIT'] },
    {
      name: 'OpenJPEG',
      licence: 'BSD-2-Clause',
      files: ['wasm/LICENSE_OPENJPEG', 'wasm/LICENSE_PDFJS_OPENJPEG'],
    },
    { name: 'qcms bindings', licence: 'BSD-2-Clause', files: ['wasm/LICENSE_PDFJS_QCMS'] },
  ],
  'react-native': [
    apache('AndroidX', ANDROID),
    { name: 'Boost', licence: 'BSL-1.0' },
    bsd3('double-conversion', 'Copyright 2006-2012 the V8 project authors.'),
    mit('fast_float', 'Copyright (c) 2021 The fast_float authors'),
    apache('fbjni', META),
    mit('fmt', 'Copyright (c) 2012 - present, Victor Zverovich and {fmt} contributors'),
    apache('Folly', META),
    mit('Fresco', META),
    bsd3('glog', 'Copyright (c) 2008, Google Inc. All rights reserved.'),
    mit('Hermes', META),
    mit('Infer annotations', META),
    apache('javax.inject', 'Copyright The JSR-330 Expert Group'),
    { name: 'JSR 305 annotations', licence: 'Apache-2.0' },
    apache('Kotlin and kotlinx.coroutines', 'Copyright JetBrains s.r.o. and contributors'),
    apache('OkHttp and Okio', SQUARE),
    bsd3('SocketRocket', 'Copyright (c) 2016-present, Facebook, Inc. All rights reserved.'),
    apache('SoLoader', META),
    mit('Yoga', META),
  ],
  'react-native-quick-crypto': [
    { name: 'BLAKE3', licence: 'Apache-2.0', files: ['deps/blake3/LICENSE_A2'] },
    {
      name: 'cpp-base64',
      licence: 'Zlib',
      notice:
        'Copyright (C) 2004-2017, 2020-2022 René Nyffenegger\nCopyright (C) 2023 Kevin Heifner',
    },
    { name: 'fastpbkdf2', licence: 'CC0-1.0', notice: 'Written in 2015 by Joseph Birr-Pixton' },
    { name: 'ncrypto', licence: 'MIT', files: ['deps/ncrypto/LICENSE'] },
    apache('OpenSSL', 'Copyright The OpenSSL Project Authors'),
    { name: 'simdutf', licence: 'MIT', files: ['deps/simdutf/LICENSE-MIT'] },
  ],
  'react-native-worklets': [bsd2('Concurrent queue', 'Copyright (c) 2013 Juan Palacios')],
};
