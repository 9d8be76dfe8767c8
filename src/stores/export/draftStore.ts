import { createStore, type StoreApi } from 'zustand/vanilla';
import { createClip } from '../../core/export/createClip';
import {
  applyOptionChanges,
  findOptionsError,
  findSpeechClip,
  getOutputFormat,
  isAnimatedFormat,
} from '../../core/export/exportOptions';
import { getContentLabel } from '../../core/export/fileName';
import { getGreetingLine } from '../../core/export/greetingClip';
import { collapseWhitespace } from '../../core/speech/whitespace';
import { describeRejection } from '../../data/speechOptions';
import { getBundledClip } from '../../data/speechPhrases';
import { ContentError } from '../../services/export/exportErrors';
import { pickBackdropPicture } from '../../services/export/pickBackdropPicture';
import { DamagedClipError, loadSpeech } from '../../services/speech/loadSpeech';
import { speakText } from '../../services/speech/speakText';
import type { Base64 } from '../../types/binary';
import type { ClipWithSound, GreetingId, OutputFormat } from '../../types/clip';
import type { ExportOptions } from '../../types/export';
import type { Project } from '../../types/project';
import type { Services } from '../../types/services';
import type { Speech, SpeechClip, SpeechResult, VoiceId } from '../../types/speech';

export interface LoadedClip extends ClipWithSound {
  output: OutputFormat;
  /** True if a greeting only shows its name, because the voice cannot say it. */
  isNameSilent: boolean;
}

/** One selection, which the preview and the export both load. */
export interface ExportDraft {
  options: ExportOptions;
  /** Equal for drafts that load the same clip. */
  key: string;
  /** Names the content in a file name. */
  label: string;
  /** Rejects with `ContentError` if the user must change the selection. */
  loadClip(): Promise<LoadedClip>;
}

interface DraftState {
  options: ExportOptions;
  /** The user's own backdrop, which is never stored. `version` counts the pictures picked. */
  picture: { data: Base64; version: number } | null;
  /** The last line requested. Synthesis is random, so an export reuses its preview's result. */
  synthesis: { key: string; controller: AbortController; result: Promise<SpeechResult> } | null;

  changeOptions(changes: Partial<ExportOptions>): void;
  pickPicture(): Promise<void>;
  createDraft(inputs: DraftInputs): ExportDraft;
  cancelSynthesis(): void;
}

interface DraftInputs extends Pick<DraftState, 'options' | 'picture'> {
  project: Project;
  clips: readonly SpeechClip[];
}

export type DraftStore = StoreApi<DraftState>;

type DraftServices = Pick<
  Services,
  'storage' | 'assetReader' | 'mediaWorker' | 'photoPicker' | 'photoDecoder'
>;

/** Holds what the user selects on the Export screen. */
export function createDraftStore(
  services: DraftServices,
  initialOptions: ExportOptions,
  showError: (message: string) => void,
): DraftStore {
  function synthesizeLine(text: string, voiceId: VoiceId): Promise<SpeechResult> {
    const key = `${voiceId} ${text}`;
    const { synthesis, cancelSynthesis } = store.getState();
    if (synthesis?.key === key) return synthesis.result;
    cancelSynthesis();
    const controller = new AbortController();
    const request = { text, voiceId, signal: controller.signal };
    const result = speakText(services.mediaWorker, request).catch((error: unknown) => {
      if (!controller.signal.aborted) store.setState({ synthesis: null });
      throw error;
    });
    store.setState({ synthesis: { key, controller, result } });
    return result;
  }

  async function loadGreetingSpeech(
    greetingId: GreetingId,
    options: ExportOptions,
    voiceId: VoiceId,
  ): Promise<{ speech: Speech; isNameSilent: boolean }> {
    const [ownText, name] = [options.greetingText, options.name].map(collapseWhitespace);
    const needsSynthesis = isAnimatedFormat(options.format) && (ownText || name) !== '';
    if (needsSynthesis) {
      const result = await synthesizeLine(ownText || getGreetingLine(greetingId, name), voiceId);
      if ('speech' in result) return { speech: result.speech, isNameSilent: false };
      const { rejection } = result;
      if (ownText)
        throw new ContentError(
          `greetingText has reason=${rejection.reason}`,
          describeRejection(rejection),
        );
    }
    return {
      speech: await loadSpeech(services, getBundledClip(greetingId, voiceId)),
      isNameSilent: needsSynthesis,
    };
  }

  function loadSelectedSpeech(clip: SpeechClip): Promise<Speech> {
    return loadSpeech(services, clip).catch((cause: unknown) => {
      if (!(cause instanceof DamagedClipError)) throw cause;
      throw new ContentError(
        cause.message,
        'The sound of this clip is damaged. Choose another phrase.',
        { cause },
      );
    });
  }

  async function loadClip({ options, picture, project, clips }: DraftInputs): Promise<LoadedClip> {
    const speechClip = findSpeechClip(options, clips);
    const userMessage = findOptionsError(options, speechClip);
    if (userMessage) throw new ContentError('options exceed a limit', userMessage);
    const { speech, isNameSilent } =
      options.greetingId && !speechClip
        ? await loadGreetingSpeech(options.greetingId, options, project.voiceId)
        : { speech: speechClip && (await loadSelectedSpeech(speechClip)), isNameSilent: false };
    const backdrop =
      options.backdrop.kind === 'picture'
        ? { ...options.backdrop, data: picture?.data ?? '' }
        : options.backdrop;
    return {
      ...createClip(options, { speech, backdrop, accessories: project }),
      output: getOutputFormat(options),
      isNameSilent,
    };
  }

  const store: DraftStore = createStore<DraftState>()((set, get) => ({
    options: initialOptions,
    picture: null,
    synthesis: null,

    changeOptions: (changes) => set({ options: applyOptionChanges(get().options, changes) }),

    async pickPicture() {
      const outcome = await pickBackdropPicture(services);
      if (outcome.status === 'failed') showError(outcome.message);
      if (outcome.status !== 'picked') return;
      set({ picture: { data: outcome.data, version: (get().picture?.version ?? 0) + 1 } });
      get().changeOptions({ backdrop: { kind: 'picture' } });
    },

    createDraft(inputs) {
      const { options, picture, project, clips } = inputs;
      return {
        options,
        key: JSON.stringify([options, picture?.version, project.voiceId]),
        label: getContentLabel(options, findSpeechClip(options, clips)),
        loadClip: () => loadClip(inputs),
      };
    },

    cancelSynthesis() {
      get().synthesis?.controller.abort();
      set({ synthesis: null });
    },
  }));
  return store;
}
