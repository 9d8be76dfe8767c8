export const CREDIT_SECTIONS = [
  {
    icon: 'head-outline',
    title: 'The head',
    paragraphs: [
      'The head, its expressions and the default face are derived from the MakeHuman project’s assets, released under CC0 1.0.',
    ],
  },
  {
    icon: 'face-recognition',
    title: 'Finding faces',
    paragraphs: [
      'Facelet runs Google’s MediaPipe face detection, face landmark, hand and multiclass selfie segmentation models with LiteRT, all under the Apache License 2.0.',
    ],
  },
  {
    icon: 'account-voice',
    title: 'Voices and lip sync',
    paragraphs: [
      'Typed words are spoken by two Piper voices from the Rhasspy project, run with Microsoft’s ONNX Runtime under the MIT License. Female is “ljspeech”, trained on the LJ Speech recordings. Male is “john”. Both were trained on public-domain recordings.',
      'The phrases were made with Kokoro-82M by hexgrad and its voices “Heart” and “Michael”, under the Apache License 2.0.',
      'Pronunciations come from the CMU Pronouncing Dictionary, © Carnegie Mellon University, under a BSD licence.',
      'Recordings are analysed with the CMU Sphinx US English model, © Alpha Cephei Inc., under a BSD licence, and with Silero VAD, © Silero Team, under the MIT License.',
    ],
  },
  {
    icon: 'movie-open-outline',
    title: 'Video and sound',
    paragraphs: [
      'The greetings’ music is played with the Fluid (R3) sound font, © Frank Wen and Toby Smithe, under the MIT License. It includes “Happy Birthday to You” and Edvard Grieg’s “Morning Mood”, which are in the public domain.',
      'Sound is encoded with code from FFmpeg, under the GNU Lesser General Public License 2.1 or later, whose text is listed below. It is included unmodified, as a separate file. Its source is at ffmpeg.org and github.com/Vanilagy/mediabunny.',
      'Mediabunny, at the same address, writes the video files, under the Mozilla Public License 2.0.',
      'Older phones encode video with minih264, which is in the public domain, and libmp4v2, under the Mozilla Public License 1.1. Their source is at github.com/TrevorSundberg/h264-mp4-encoder.',
    ],
  },
  {
    icon: 'format-font',
    title: 'Lettering, icons and pictures',
    paragraphs: [
      'Inter is © The Inter Project Authors, under the SIL Open Font License 1.1. The icons are Material Design Icons by Pictogrammers, under the Apache License 2.0.',
      'Clips and stickers use Baloo 2, Pacifico, Anton and Press Start 2P, © their project authors, under the SIL Open Font License 1.1.',
      'Showing photos relies in part on the work of the Independent JPEG Group.',
    ],
  },
] as const;
