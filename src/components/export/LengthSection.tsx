import type { ReactElement } from 'react';
import { EXPORT_DURATIONS } from '../../constants/export';
import {
  getClipDuration,
  listAvailableLengths,
  resolveLength,
} from '../../core/export/exportOptions';
import { getMinimumDuration } from '../../core/export/timeline';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { FormSection } from './FormSection';
import type { OptionsProps } from './optionsProps';

const LENGTHS = [...EXPORT_DURATIONS, 'fit'] as const;

function formatDuration(durationMs: number): string {
  return `${Math.ceil(durationMs / 100) / 10} s`;
}

export function LengthSection({ options, speechClip, onChange }: OptionsProps): ReactElement {
  const content = { ...options, speech: speechClip };
  const availableLengths = listAvailableLengths(content);
  const length = resolveLength(options.length, content);
  const isFitted = length === 'fit' && availableLengths.length > 0;
  return (
    <FormSection title="Length">
      <SegmentedControl
        label="Length"
        options={LENGTHS.map((value) => ({
          value,
          label: value === 'fit' ? 'Fit' : `${value} s`,
          disabled: !availableLengths.includes(value),
        }))}
        value={length}
        onChange={(value) => onChange({ length: value })}
      />
      {(isFitted || availableLengths.length < LENGTHS.length) && (
        <AppText aria-live="polite" variant="small" color="secondaryText">
          {isFitted
            ? `This clip lasts ${formatDuration(getClipDuration(length, content))}.`
            : `This content needs at least ${formatDuration(getMinimumDuration(content))}.`}
        </AppText>
      )}
    </FormSection>
  );
}
