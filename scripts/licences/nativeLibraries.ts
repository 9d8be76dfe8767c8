/** Code that ships in the app without an npm package of its own. */
interface NativeLibrary {
  name: string;
  /** An SPDX identifier. */
  licence: string;
  copyrightHolder: string;
  /** Prefixes of the Maven groups and CocoaPods names that this entry covers. */
  dependencyPrefixes?: string[];
}

const META = 'Meta Platforms, Inc. and affiliates';

/** Compiled into the media worker's WebAssembly files, or run by them. */
const WEBASSEMBLY_LIBRARIES: NativeLibrary[] = [
  { name: 'FFmpeg', licence: 'LGPL-2.1-or-later', copyrightHolder: 'the FFmpeg developers' },
  { name: 'libmp4v2', licence: 'MPL-1.1', copyrightHolder: 'Cisco Systems Inc. and contributors' },
  { name: 'Abseil', licence: 'Apache-2.0', copyrightHolder: 'The Abseil Authors' },
  {
    name: 'CMU Pronouncing Dictionary',
    licence: 'BSD-2-Clause',
    copyrightHolder: 'Carnegie Mellon University',
  },
  {
    name: 'CMU Sphinx US English model',
    licence: 'BSD-2-Clause',
    copyrightHolder: 'Alpha Cephei Inc.',
  },
  { name: 'Eigen', licence: 'MPL-2.0', copyrightHolder: 'the Eigen authors' },
  { name: 'Fluid (R3) sound font', licence: 'MIT', copyrightHolder: 'Frank Wen and Toby Smithe' },
  { name: 'ONNX', licence: 'Apache-2.0', copyrightHolder: 'ONNX Project Contributors' },
  {
    name: 'Piper voices',
    licence: 'MIT',
    copyrightHolder: 'the Rhasspy project and the voices’ authors',
  },
  { name: 'Protocol Buffers', licence: 'BSD-3-Clause', copyrightHolder: 'Google LLC' },
  { name: 'RE2', licence: 'BSD-3-Clause', copyrightHolder: 'The RE2 Authors' },
  { name: 'Silero VAD', licence: 'MIT', copyrightHolder: 'Silero Team' },
  { name: 'XNNPACK', licence: 'BSD-3-Clause', copyrightHolder: `Google LLC and ${META}` },
];

/** Linked by Gradle or CocoaPods. `npm run test:native` fails if a module declares another. */
const LINKED_LIBRARIES: NativeLibrary[] = [
  {
    name: 'Android Image Cropper',
    licence: 'Apache-2.0',
    copyrightHolder: 'Arthur Teplitzki, Edmodo, Inc. and contributors',
    dependencyPrefixes: ['com.vanniktech'],
  },
  {
    name: 'AndroidSVG',
    licence: 'Apache-2.0',
    copyrightHolder: 'Paul LeBeau, Cave Rock Software Ltd.',
    dependencyPrefixes: ['com.caverock'],
  },
  {
    name: 'AndroidX and Material Components',
    licence: 'Apache-2.0',
    copyrightHolder: 'The Android Open Source Project',
    dependencyPrefixes: ['androidx.', 'com.google.android.material'],
  },
  {
    name: 'Apache Commons Codec and IO',
    licence: 'Apache-2.0',
    copyrightHolder: 'The Apache Software Foundation',
    dependencyPrefixes: ['commons-codec', 'commons-io'],
  },
  {
    name: 'APNG4Android',
    licence: 'Apache-2.0',
    copyrightHolder: 'Zhou Pengfei',
    dependencyPrefixes: ['com.github.penfeizhou'],
  },
  { name: 'Boost', licence: 'BSL-1.0', copyrightHolder: 'the Boost authors' },
  {
    name: 'Brotli',
    licence: 'MIT',
    copyrightHolder: 'the Brotli Authors',
    dependencyPrefixes: ['org.brotli'],
  },
  { name: 'dav1d', licence: 'BSD-2-Clause', copyrightHolder: 'VideoLAN and dav1d authors' },
  { name: 'double-conversion', licence: 'BSD-3-Clause', copyrightHolder: 'the V8 project authors' },
  { name: 'fast_float', licence: 'MIT', copyrightHolder: 'the fast_float authors' },
  { name: 'fbjni, Folly and SoLoader', licence: 'Apache-2.0', copyrightHolder: META },
  { name: 'fmt', licence: 'MIT', copyrightHolder: 'Victor Zverovich and contributors' },
  {
    name: 'Fresco, Hermes, Infer annotations and Yoga',
    licence: 'MIT',
    copyrightHolder: META,
    dependencyPrefixes: ['com.facebook.fresco', 'hermes-engine'],
  },
  {
    name: 'Glide',
    licence: 'BSD-2-Clause',
    copyrightHolder: 'Google, Inc. and Bump Technologies, Inc.',
    dependencyPrefixes: ['com.github.bumptech.glide'],
  },
  {
    name: 'Glide Transformations',
    licence: 'Apache-2.0',
    copyrightHolder: 'Wasabeef',
    dependencyPrefixes: ['jp.wasabeef'],
  },
  {
    name: 'glog, libwebp and libyuv',
    licence: 'BSD-3-Clause',
    copyrightHolder: 'Google Inc. and the LibYuv Project Authors',
  },
  {
    name: 'Gson',
    licence: 'Apache-2.0',
    copyrightHolder: 'Google Inc.',
    dependencyPrefixes: ['com.google.code.gson'],
  },
  {
    name: 'Guava, javax.inject and JSR 305',
    licence: 'Apache-2.0',
    copyrightHolder: 'the Guava Authors and the JSR-330 and JSR-305 expert groups',
  },
  {
    name: 'Kotlin',
    licence: 'Apache-2.0',
    copyrightHolder: 'JetBrains s.r.o. and contributors',
    dependencyPrefixes: ['org.jetbrains.kotlin'],
  },
  {
    name: 'libavif',
    licence: 'BSD-2-Clause',
    copyrightHolder: 'Joe Drago',
    dependencyPrefixes: ['libavif'],
  },
  {
    name: 'libjpeg-turbo',
    licence: 'IJG',
    copyrightHolder: 'the Independent JPEG Group and D. R. Commander',
  },
  {
    name: 'OkHttp, Okio and Zstd-kmp',
    licence: 'Apache-2.0',
    copyrightHolder: 'Square, Inc.',
    dependencyPrefixes: ['com.squareup.okhttp3', 'com.squareup.okio', 'com.squareup.zstd'],
  },
  {
    name: 'Pika',
    licence: 'MIT',
    copyrightHolder: 'the Pika authors',
    dependencyPrefixes: ['io.github.lukmccall.pika'],
  },
  {
    name: 'SDWebImage and its coders',
    licence: 'MIT',
    copyrightHolder: 'Olivier Poitrey and contributors',
    dependencyPrefixes: ['SDWebImage'],
  },
  { name: 'stb_image', licence: 'MIT', copyrightHolder: 'Sean Barrett' },
  { name: 'Zstandard', licence: 'BSD-3-Clause', copyrightHolder: META },
];

export const NATIVE_LIBRARIES = [...WEBASSEMBLY_LIBRARIES, ...LINKED_LIBRARIES];
