import type { ExportServices } from './export';
import type { WorkerServices } from './mediaWorker';
import type { PhotoServices } from './photo';
import type { PickerServices } from './picker';
import type { SpeechServices } from './speech';
import type { AppStorage } from './storage';
import type { CameraPermission } from './tracking';

/** Everything that differs between a phone, a browser and a test. */
export interface Services
  extends
    WorkerServices,
    PickerServices,
    PhotoServices,
    SpeechServices,
    CameraPermission,
    ExportServices {
  storage: AppStorage;
}
