import type { ReactElement } from 'react';
import { isAnimatedFormat } from '../../core/export/exportOptions';
import { POSE_LABELS } from '../../data/export/exportText';
import type { StillPoseId } from '../../types/export';
import { Chip } from '../common/Chip';
import { OptionRow } from '../common/OptionRow';
import { AnimationOptions } from './AnimationOptions';
import { ChipGroup } from './ChipGroup';
import { FormSection } from './FormSection';
import { LengthSection } from './LengthSection';
import type { OptionsProps } from './optionsProps';

/** The length and the content of a clip that is not a greeting. */
export function CustomOptions(props: OptionsProps): ReactElement {
  const { options, onChange } = props;
  const { format, picturePose, glassesOn } = options;
  return (
    <>
      {isAnimatedFormat(format) && <LengthSection {...props} />}
      <FormSection title="Content">
        {isAnimatedFormat(format) && <AnimationOptions {...props} />}
        {format === 'png' && (
          <ChipGroup role="radiogroup" aria-label="Expression">
            {Object.entries(POSE_LABELS).map(([poseId, label]) => (
              <Chip
                key={poseId}
                label={label}
                isSelected={poseId === picturePose}
                onPress={() => onChange({ picturePose: poseId as StillPoseId })}
              />
            ))}
          </ChipGroup>
        )}
        <OptionRow
          role="checkbox"
          icon="sunglasses"
          label="Glasses"
          isSelected={glassesOn}
          onPress={() => onChange({ glassesOn: !glassesOn })}
        />
      </FormSection>
    </>
  );
}
