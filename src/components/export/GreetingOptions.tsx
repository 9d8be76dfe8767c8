import { useState, type ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { useServices } from '../../contexts/ServicesContext';
import { findTextError, isAnimatedFormat } from '../../core/export/exportOptions';
import { getGreetingLine } from '../../core/export/greetingClip';
import { describeClip, VOICE_LABELS } from '../../data/speechOptions';
import { logRejection } from '../../services/common/logger';
import type { GreetingId } from '../../types/clip';
import type { Project } from '../../types/project';
import { VOICE_IDS } from '../../types/speech';
import { AlertText } from '../common/AlertText';
import { OptionRow } from '../common/OptionRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import type { OptionsProps } from './optionsProps';
import { PhraseSheet } from './PhraseSheet';

const VOICE_OPTIONS = VOICE_IDS.map((value) => ({ value, label: `${VOICE_LABELS[value]} voice` }));

interface GreetingOptionsProps extends OptionsProps {
  greetingId: GreetingId;
  project: Project;
  isNameSilent: boolean;
}

/** The name and the words of a greeting. */
export function GreetingOptions(props: GreetingOptionsProps): ReactElement {
  const { greetingId, project, isNameSilent, options, speechClip, clips, onChange } = props;
  const { mediaWorker } = useServices();
  const updateProject = useProjectStore((state) => state.updateProject);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isAnimated = isAnimatedFormat(options.format);

  const prepareVoice = (): void => {
    if (isAnimated)
      void logRejection(
        'prepareSpeechEngine',
        mediaWorker.prepareSpeechEngine({ engine: project.voiceId }),
      );
  };
  const handleClipSelect = (greetingClipId: string): void => {
    setIsSheetVisible(false);
    onChange({ greetingClipId });
  };

  return (
    <>
      <TextField
        label="Their name"
        placeholder="Optional"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={options.name}
        error={findTextError(options, 'name')}
        onFocus={prepareVoice}
        onChangeText={(name) => onChange({ name })}
      />
      {isNameSilent && (
        <AlertText
          color="secondaryText"
          message="This voice cannot say that name, so it is only shown."
        />
      )}
      {options.format === 'mp4' && !speechClip && (
        <SegmentedControl
          label="Voice"
          options={VOICE_OPTIONS}
          value={project.voiceId}
          onChange={(voiceId) => void updateProject(project.id, { voiceId })}
        />
      )}
      {isAnimated && !speechClip && (
        <TextField
          label="Words to say"
          placeholder={getGreetingLine(greetingId, '')}
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          value={options.greetingText}
          onFocus={prepareVoice}
          onChangeText={(greetingText) => onChange({ greetingText })}
        />
      )}
      {isAnimated && (
        <OptionRow
          role="checkbox"
          icon="microphone-outline"
          label="Use a recording or phrase"
          description={speechClip ? `${describeClip(speechClip)}\n${speechClip.label}` : undefined}
          isSelected={speechClip !== null}
          onPress={() =>
            speechClip ? onChange({ greetingClipId: null }) : setIsSheetVisible(true)
          }
        />
      )}
      <PhraseSheet
        isVisible={isSheetVisible}
        clips={clips}
        selectedId={options.greetingClipId}
        onSelect={handleClipSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
