import type { ReactElement } from 'react';
import { exportBackgrounds } from '../../constants/theme';
import { isAnimatedFormat, type ExportSelection } from '../../core/export/exportOptions';
import { EXPORT_FORMAT_TEXT } from '../../data/exportText';
import { EXPRESSION_LABELS } from '../../data/expressionLabels';
import type { ExportFormat, ExportOptions } from '../../types/export';
import type { SpeechClip } from '../../types/speech';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ColorSwatches } from '../common/ColorSwatches';
import { OptionRow } from '../common/OptionRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { AnimationOptions } from './AnimationOptions';
import { ChipGroup } from './ChipGroup';
import { FormSection } from './FormSection';
import { LengthSection } from './LengthSection';

const FORMAT_OPTIONS = Object.entries(EXPORT_FORMAT_TEXT).map(([format, { label }]) => ({
  value: format as ExportFormat,
  label,
}));
const POSE_LABELS = { neutral: 'Neutral', ...EXPRESSION_LABELS, wink: 'Wink' };
const BACKGROUND_OPTIONS = exportBackgrounds.map(({ name, color }) => ({
  value: color,
  label: name,
  color,
}));

interface ExportFormProps {
  selection: ExportSelection;
  clips: readonly SpeechClip[];
  onChange: (changes: Partial<ExportOptions>) => void;
}

/** Shows only the options that apply to the selected format. */
export function ExportForm({ selection, clips, onChange }: ExportFormProps): ReactElement {
  const { format, picturePose, glassesOn, background, isTransparent } = selection.options;
  const isAnimated = isAnimatedFormat(format);
  return (
    <>
      <FormSection title="Format">
        <SegmentedControl
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={(value) => onChange({ format: value })}
        />
        <AppText variant="small" color="secondaryText">
          {EXPORT_FORMAT_TEXT[format].summary}
        </AppText>
      </FormSection>
      {isAnimated && (
        <LengthSection selection={selection} onChange={(durationS) => onChange({ durationS })} />
      )}
      <FormSection title="Content">
        {isAnimated && <AnimationOptions selection={selection} clips={clips} onChange={onChange} />}
        {format === 'png' && (
          <ChipGroup role="radiogroup" aria-label="Expression">
            {Object.entries(POSE_LABELS).map(([pose, label]) => (
              <Chip
                key={pose}
                label={label}
                isSelected={pose === picturePose}
                onPress={() => onChange({ picturePose: pose as ExportOptions['picturePose'] })}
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
      {format !== 'glb' && (
        <FormSection title="Background">
          <ColorSwatches<string>
            label="Background"
            options={BACKGROUND_OPTIONS}
            value={format === 'png' && isTransparent ? '' : background}
            onChange={(value) => onChange({ background: value, isTransparent: false })}
          />
          {format === 'png' && (
            <OptionRow
              role="checkbox"
              icon="checkerboard"
              label="Transparent background"
              isSelected={isTransparent}
              onPress={() => onChange({ isTransparent: !isTransparent })}
            />
          )}
        </FormSection>
      )}
    </>
  );
}
