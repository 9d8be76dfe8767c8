import { readPackageFile, type BinaryDeclarations } from '../packageFiles';

const FACE_MESH_ARCHIVE = '@mediapipe/face_mesh/face_mesh_solution_packed_assets';
const HANDS_ARCHIVE = '@mediapipe/hands/hands_solution_packed_assets';
/** The `compat` build needs no relaxed SIMD, which WebKit lacks. */
const LITERT_BUILD = '@litertjs/core/wasm/litert_wasm_compat_internal';

interface ArchiveEntry {
  filename: string;
  start: number;
  end: number;
}

/** Reads one file of an Emscripten archive, whose index is in its loader script. */
function readArchiveFile(archive: string, fileName: string): Buffer {
  const loaderSource = readPackageFile(`${archive}_loader.js`).toString();
  const entries: ArchiveEntry[] = JSON.parse(/"files": (\[.*?\])/.exec(loaderSource)?.[1] ?? '[]');
  const entry = entries.find(({ filename }) => filename.endsWith(`/${fileName}`));
  if (!entry) throw new Error(`fileName=${fileName} is not in ${archive}.data`);
  return readPackageFile(`${archive}.data`).subarray(entry.start, entry.end);
}

export const detectionBinaries: BinaryDeclarations = {
  litert_script: () => readPackageFile(`${LITERT_BUILD}.js`),
  litert_wasm: () => readPackageFile(`${LITERT_BUILD}.wasm`),
  face_detection_model: () =>
    readArchiveFile(FACE_MESH_ARCHIVE, 'face_detection_short_range.tflite'),
  face_landmark_model: () =>
    readArchiveFile(FACE_MESH_ARCHIVE, 'face_landmark_with_attention.tflite'),
  palm_detection_model: () => readArchiveFile(HANDS_ARCHIVE, 'palm_detection_lite.tflite'),
  hand_landmark_model: () => readPackageFile('@mediapipe/hands/hand_landmark_lite.tflite'),
};
