import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ExportResult } from '../../types/export';
import { Checkerboard } from './Checkerboard';
import { ExportStage } from './ExportStage';
import { ResultVideo } from './ResultVideo';

interface ResultMediaProps {
  result: ExportResult;
}

/** Shows the exported video, GIF or picture from its file. */
export function ResultMedia({ result: { format, file, output } }: ResultMediaProps): ReactElement {
  return (
    <ExportStage output={output}>
      {format === 'png' && <Checkerboard />}
      {format === 'mp4' ? (
        <ResultVideo uri={file.uri} />
      ) : (
        <Image
          source={{ uri: file.uri }}
          accessibilityLabel="Your picture"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      )}
    </ExportStage>
  );
}
