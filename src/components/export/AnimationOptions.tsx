import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { listUsableClips } from '../../core/export/exportOptions';
import { EXPRESSION_LABELS } from '../../data/expressionLabels';
import { describeClip } from '../../data/speechOptions';
import { EXPRESSION_IDS, type ExpressionId } from '../../types/animation';
import { Chip } from '../common/Chip';
import { OptionRow } from '../common/OptionRow';
import { ChipGroup } from './ChipGroup';
import type { OptionsProps } from './optionsProps';
import { PhraseSheet } from './PhraseSheet';

/** The content of a video or a GIF. */
export function AnimationOptions({
  options,
  speechClip,
  clips,
  friendName,
  onChange,
}: OptionsProps): ReactElement {
  const { expressionIds } = options;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [lastClipId, setLastClipId] = useState(options.speechClipId ?? clips[0].id);
  const usableClips = listUsableClips(options, clips);
  const offeredClip = usableClips.find(({ id }) => id === lastClipId) ?? usableClips.at(0);
  const isTake = offeredClip?.source === 'take';

  const handlePhraseSelect = (speechClipId: string): void => {
    setLastClipId(speechClipId);
    setIsSheetVisible(false);
    onChange({ speechClipId });
  };

  const handleExpressionToggle = (id: ExpressionId): void =>
    onChange({
      expressionIds: expressionIds.includes(id)
        ? expressionIds.filter((otherId) => otherId !== id)
        : [...expressionIds, id],
    });

  return (
    <>
      {offeredClip && (
        <OptionRow
          role="checkbox"
          icon={isTake ? 'face-recognition' : 'account-voice'}
          label={isTake ? 'Copy me take' : 'Speech phrase'}
          description={speechClip ? `${describeClip(speechClip)}\n${speechClip.label}` : undefined}
          isSelected={speechClip !== null}
          onPress={() =>
            speechClip ? onChange({ speechClipId: null }) : handlePhraseSelect(offeredClip.id)
          }
        />
      )}
      {speechClip && (
        <Chip
          role="button"
          icon="format-list-bulleted"
          label={isTake ? 'Change' : 'Change phrase'}
          onPress={() => setIsSheetVisible(true)}
          style={styles.phraseButton}
        />
      )}
      <OptionRow
        role="checkbox"
        icon="emoticon-outline"
        label="Expression sequence"
        description={expressionIds.map((id) => EXPRESSION_LABELS[id]).join(', ') || undefined}
        isSelected={expressionIds.length > 0}
        onPress={() =>
          onChange({ expressionIds: expressionIds.length > 0 ? [] : [...EXPRESSION_IDS] })
        }
      />
      {expressionIds.length > 0 && (
        <ChipGroup role="group" aria-label="Expressions">
          {EXPRESSION_IDS.map((id) => (
            <Chip
              key={id}
              role="checkbox"
              label={EXPRESSION_LABELS[id]}
              isSelected={expressionIds.includes(id)}
              onPress={() => handleExpressionToggle(id)}
            />
          ))}
        </ChipGroup>
      )}
      <OptionRow
        role="checkbox"
        icon="emoticon-wink-outline"
        label="Wink"
        isSelected={options.hasWink}
        onPress={() => onChange({ hasWink: !options.hasWink })}
      />
      {options.hasPhotoBackground === null && (
        <OptionRow
          role="checkbox"
          icon="account-convert-outline"
          label="Switch"
          description={`A morph between ${friendName ?? 'a plain head'} and this face`}
          isSelected={options.hasSwitch}
          onPress={() => onChange({ hasSwitch: !options.hasSwitch })}
        />
      )}
      <PhraseSheet
        isVisible={isSheetVisible}
        clips={usableClips}
        selectedId={options.speechClipId}
        onSelect={handlePhraseSelect}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  phraseButton: { alignSelf: 'flex-start' },
});
