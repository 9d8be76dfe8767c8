import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { findTextError, getOutputFormat, isAnimatedFormat } from '../../core/export/exportOptions';
import { describeFile } from '../../data/export/exportText';
import { GREETINGS } from '../../data/export/greetings';
import type { Project } from '../../types/project';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionRow';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { BackdropPicker } from './BackdropPicker';
import { CustomOptions } from './CustomOptions';
import { FormatControl, type FormatChoice } from './FormatControl';
import { GreetingCards } from './GreetingCards';
import { GreetingOptions } from './GreetingOptions';
import type { OptionsProps } from './optionsProps';

const SHAPE_OPTIONS = [
  { value: 'square', label: 'Square' },
  { value: 'story', label: 'Story' },
] as const;

interface ExportFormProps extends OptionsProps {
  project: Project;
  isNameSilent: boolean;
  onFormatChange: (format: FormatChoice) => void;
  onPickPicture: () => Promise<void>;
}

/** Shows only the options that apply to the selected card and format. */
export function ExportForm({
  project,
  isNameSilent,
  onFormatChange,
  onPickPicture,
  ...props
}: ExportFormProps): ReactElement {
  const { options, speechClip, onChange } = props;
  const { greetingId, format, hasCaptions } = options;
  // Only a current voice gives the times of its words.
  const hasWords = speechClip
    ? speechClip.voiceId !== null
    : greetingId !== null && isAnimatedFormat(format);
  return (
    <>
      <GreetingCards selectedId={greetingId} onSelect={(id) => onChange({ greetingId: id })} />
      <View style={styles.format}>
        <FormatControl value={format} onChange={onFormatChange} />
        <View style={styles.row}>
          {(format === 'mp4' || format === 'png') && (
            <SegmentedControl
              label="Shape"
              options={SHAPE_OPTIONS}
              value={options.shape}
              onChange={(shape) => onChange({ shape })}
              style={styles.shape}
            />
          )}
          <AppText variant="small" color="secondaryText" style={styles.summary}>
            {describeFile(
              format,
              getOutputFormat(options),
              greetingId !== null || speechClip !== null,
            )}
          </AppText>
        </View>
      </View>
      {format !== 'glb' && (
        <BackdropPicker options={options} onChange={onChange} onPickPicture={onPickPicture} />
      )}
      {greetingId ? (
        <GreetingOptions
          {...props}
          greetingId={greetingId}
          project={project}
          isNameSilent={isNameSilent}
        />
      ) : (
        <CustomOptions {...props} />
      )}
      {hasWords && (
        <OptionRow
          role="checkbox"
          icon="closed-caption-outline"
          label="Captions"
          isSelected={hasCaptions}
          onPress={() => onChange({ hasCaptions: !hasCaptions })}
        />
      )}
      {format !== 'glb' && (
        <TextField
          label="Headline"
          placeholder={greetingId ? GREETINGS[greetingId].headline : 'Optional'}
          returnKeyType="done"
          value={options.headline}
          error={findTextError(options, 'headline')}
          onChangeText={(headline) => onChange({ headline })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  format: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  shape: { width: '54%' },
  summary: { flex: 1 },
});
