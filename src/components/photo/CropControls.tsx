import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { flipCrop, rotateCrop, zoomCrop } from '../../core/crop/cropEditing';
import { getFaceAdvice } from '../../core/detection/advice';
import type { CropEditor } from '../../hooks/useCropEditor';
import type { DecodedPhoto } from '../../types/photo';
import { Card } from '../common/Card';
import { ToolButton } from '../common/ToolButton';
import { FaceOption } from './FaceOption';
import { HintLine, type Hint } from './HintLine';

const ZOOM_STEP = 1.2;
const FRAME_CENTER = { x: 0.5, y: 0.5 };

interface CropControlsProps {
  photo: DecodedPhoto;
  editor: CropEditor;
}

function getHint({ faces, selectedFaceIndex, isSharp }: CropEditor): Hint {
  if (!isSharp)
    return {
      tone: 'advice',
      message: 'This close, your face may look blurry. A larger photo gives more detail.',
    };
  if (faces === null) return { tone: 'hint', message: 'Looking for a face.' };
  if (faces.length === 0)
    return {
      tone: 'advice',
      message: 'No face was found. Drag and pinch to fit one inside the oval.',
    };
  const advice = getFaceAdvice(faces[selectedFaceIndex]);
  if (advice !== undefined) return { tone: 'advice', message: advice };
  return {
    tone: 'hint',
    message:
      faces.length > 1
        ? `There are ${faces.length} faces. Tap the one to use.`
        : 'Face found. Drag or pinch to adjust.',
  };
}

/** The hint, the choice between several faces, and the tools under the crop frame. */
export function CropControls({ photo, editor }: CropControlsProps): ReactElement {
  const { faces, selectedFaceIndex, selectFace, editCrop } = editor;
  const handleZoom = (factor: number): void =>
    editCrop((crop) => zoomCrop(crop, photo, factor, FRAME_CENTER));

  return (
    <View style={styles.controls}>
      <HintLine {...getHint(editor)} />
      {faces !== null && faces.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Face to use"
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.faces}
        >
          {faces.map((face, index) => (
            <FaceOption
              key={index}
              photo={photo}
              face={face}
              label={`Person ${index + 1}`}
              isSelected={index === selectedFaceIndex}
              onPress={() => selectFace(index)}
            />
          ))}
        </ScrollView>
      )}
      <Card style={styles.tools}>
        <ToolButton
          icon="rotate-right"
          label="Rotate"
          onPress={() => editCrop((crop) => rotateCrop(crop, 90))}
        />
        <ToolButton icon="flip-horizontal" label="Flip" onPress={() => editCrop(flipCrop)} />
        <ToolButton
          icon="magnify-minus-outline"
          label="Zoom out"
          onPress={() => handleZoom(1 / ZOOM_STEP)}
          style={styles.wideTool}
        />
        <ToolButton
          icon="magnify-plus-outline"
          label="Zoom in"
          onPress={() => handleZoom(ZOOM_STEP)}
          style={styles.wideTool}
        />
        <ToolButton
          icon="backup-restore"
          label="Reset"
          onPress={() => selectFace(selectedFaceIndex)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: spacing.xs },
  faces: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
  tools: { flexDirection: 'row', padding: spacing.xs },
  wideTool: { flex: 1.25 },
});
