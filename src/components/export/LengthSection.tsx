import type { ReactElement } from 'react';
import { EXPORT_DURATIONS } from '../../constants/export';
import {
  getClipContent,
  listAvailableDurations,
  type ExportSelection,
} from '../../core/export/exportOptions';
import { getMinimumDuration } from '../../core/export/timeline';
import type { ExportDuration } from '../../types/export';
import { AppText } from '../common/AppText';
import { SegmentedControl } from '../common/SegmentedControl';
import { FormSection } from './FormSection';

interface LengthSectionProps {
  selection: ExportSelection;
  onChange: (durationS: ExportDuration) => void;
}

export function LengthSection({ selection, onChange }: LengthSectionProps): ReactElement {
  const availableDurations = listAvailableDurations(selection);
  const minimumS = Math.ceil(getMinimumDuration(getClipContent(selection)) / 100) / 10;
  return (
    <FormSection title="Length">
      <SegmentedControl
        label="Length"
        options={EXPORT_DURATIONS.map((value) => ({
          value,
          label: `${value} s`,
          disabled: !availableDurations.includes(value),
        }))}
        value={selection.options.durationS}
        onChange={onChange}
      />
      {availableDurations.length < EXPORT_DURATIONS.length && (
        <AppText aria-live="polite" variant="small" color="secondaryText">
          {`This content needs at least ${minimumS} s.`}
        </AppText>
      )}
    </FormSection>
  );
}
