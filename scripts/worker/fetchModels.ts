/** Obtains the models that a phone build takes from their publisher and not from npm. */
import { cachePublisherModel } from './binaries/segmentationSource';

void cachePublisherModel(process.env.FACELET_MODEL_DIRECTORY);
