import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { getFaceAdvice } from '../../core/detection/advice';
import type { CropEditor } from '../../hooks/photo/useCropEditor';
import type { DecodedPhoto } from '../../types/photo';
import { CropTools } from './CropTools';
import { FaceOption } from './FaceOption';
import { HintLine, type Hint } from './HintLine';

interface CropControlsProps {
  photo: DecodedPhoto;
  editor: CropEditor;
  isFineTuning: boolean;
}

function getHint({ faces, selectedFaceIndex, isSharp }: CropEditor): Hint {
  if (!isSharp)
    return {
      tone: 'advice',
      message: 'This close, your face may look blurry.',
    };
  if (faces === null) return { tone: 'hint', message: 'Looking for a face.' };
  if (faces.length === 0)
    return {
      tone: 'advice',
      message: 'No face was found. Fit one inside the oval.',
    };
  const advice = getFaceAdvice(faces[selectedFaceIndex]);
  if (advice !== undefined) return { tone: 'advice', message: advice };
  return {
    tone: 'hint',
    message:
      faces.length > 1
        ? `There are ${faces.length} faces.\nTap the one to use.`
        : 'Face found.\nDrag or pinch to adjust.',
  };
}

/** The hint, the choice between several faces, and the tools under the crop frame. */
export function CropControls({ photo, editor, isFineTuning }: CropControlsProps): ReactElement {
  const { faces, selectedFaceIndex, selectFace } = editor;

  return (
    <View style={styles.controls}>
      <View style={styles.guidance}>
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
      </View>
      <CropTools photo={photo} editor={editor} isFineTuning={isFineTuning} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1 },
  guidance: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
  },
  scroller: { flexGrow: 0, flexShrink: 0 },
  faces: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
});
