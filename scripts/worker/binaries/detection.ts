import { readPackageFile, type BinaryDeclarations } from '../packageFiles';

const FACE_MESH_ARCHIVE = '@mediapipe/face_mesh/face_mesh_solution_packed_assets';
/** The `compat` build needs no relaxed SIMD, which WebKit lacks. */
const LITERT_BUILD = '@litertjs/core/wasm/litert_wasm_compat_internal';

interface ArchiveEntry {
  filename: string;
  start: number;
  end: number;
}

/** Reads one file of the Emscripten archive, whose index is in its loader script. */
function readFaceMeshFile(fileName: string): Buffer {
  const loaderSource = readPackageFile(`${FACE_MESH_ARCHIVE}_loader.js`).toString();
  const entries: ArchiveEntry[] = JSON.parse(/"files": (\[.*?\])/.exec(loaderSource)?.[1] ?? '[]');
  const entry = entries.find(({ filename }) => filename.endsWith(`/${fileName}`));
  if (!entry) throw new Error(`fileName=${fileName} is not in ${FACE_MESH_ARCHIVE}.data`);
  return readPackageFile(`${FACE_MESH_ARCHIVE}.data`).subarray(entry.start, entry.end);
}

export const detectionBinaries: BinaryDeclarations = {
  litert_script: () => readPackageFile(`${LITERT_BUILD}.js`),
  litert_wasm: () => readPackageFile(`${LITERT_BUILD}.wasm`),
  face_detection_model: () => readFaceMeshFile('face_detection_short_range.tflite'),
  face_landmark_model: () => readFaceMeshFile('face_landmark_with_attention.tflite'),
};
