import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { changeSelectedGroup, isFineTuning } from '../../core/layout/selection';
import { validateLayout } from '../../core/layout/validation';
import { FIT_NOTICES } from '../../data/cropText';
import { EDITOR_HINTS, VIOLATION_MESSAGES } from '../../data/editorText';
import { useProjectPhotoUri } from '../../hooks/projects/useProjectPhotoUri';
import { playSelectionHaptic } from '../../services/common/haptics';
import type { EditorState } from '../../stores/editorStore';
import type { FitNotice } from '../../types/detection';
import type { EditorSelection } from '../../types/editor';
import type { ProjectRecord } from '../../types/project';
import { HintLine, type Hint } from '../photo/HintLine';
import { SquareArea } from '../photo/SquareArea';
import { AdjustmentButtons } from './AdjustmentButtons';
import { CanvasControls } from './CanvasControls';
import { EditorCanvas } from './EditorCanvas';
import { GroupChips } from './GroupChips';

interface FeatureEditorProps {
  record: ProjectRecord;
  editor: EditorState;
  /** Shown while nothing is selected. */
  notice?: FitNotice | null;
  isGenerating: boolean;
}

/** The editor's content between the header and the toolbar. */
export function FeatureEditor({
  record,
  editor,
  notice,
  isGenerating,
}: FeatureEditorProps): ReactElement {
  const { project, hasOpenMouth } = record;
  const { selection, setSelection, editGroup } = editor;
  const photoUri = useProjectPhotoUri(project);
  const violations = editor.areViolationsVisible
    ? validateLayout(record.featureGroups, record.isCharacter)
    : [];
  const invalidGroupIds = violations.flatMap(({ groupIds }) => groupIds);

  const handleCanvasSelect = (nextSelection: EditorSelection | null): void => {
    if (nextSelection) playSelectionHaptic();
    setSelection(nextSelection);
  };

  const getInstruction = (): string => {
    if (selection === null) return EDITOR_HINTS.noSelection;
    if (isFineTuning(selection)) return EDITOR_HINTS.fineTuning;
    if (selection.groupId !== 'mouth') return EDITOR_HINTS.group;
    return hasOpenMouth ? EDITOR_HINTS.openMouth : EDITOR_HINTS.closedMouth;
  };

  const getHint = (): Hint => {
    if (photoUri === null) return { tone: 'error', message: EDITOR_HINTS.missingPhoto };
    if (violations.length > 0)
      return { tone: 'error', message: VIOLATION_MESSAGES[violations[0].rule] };
    if (notice && selection === null) return { tone: 'advice', message: FIT_NOTICES[notice] };
    return { tone: 'hint', message: getInstruction() };
  };

  return (
    <View style={[styles.editor, isGenerating && styles.locked]}>
      <SquareArea>
        {(size) => (
          <View>
            <EditorCanvas
              size={size}
              photoUri={photoUri ?? null}
              fit={record}
              selection={selection}
              invalidGroupIds={invalidGroupIds}
              startsAtTemplate={
                project.status === 'points' && project.updatedAt === project.createdAt
              }
              isScanning={isGenerating}
              onSelect={handleCanvasSelect}
              onEditGroup={editGroup}
            />
            {selection && (
              <CanvasControls
                photoSize={size}
                selection={selection}
                hasOpenMouth={hasOpenMouth}
                onSelect={setSelection}
                onToggleOpenMouth={editor.toggleMouth}
              />
            )}
          </View>
        )}
      </SquareArea>
      <View style={styles.controls}>
        <GroupChips
          selectedGroupId={selection?.groupId ?? null}
          invalidGroupIds={invalidGroupIds}
          onSelect={(groupId) => setSelection(changeSelectedGroup(selection, groupId))}
        />
        <HintLine {...getHint()} />
        <AdjustmentButtons
          fit={record}
          selection={selection}
          onSelect={setSelection}
          onEditGroup={editGroup}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, marginHorizontal: spacing.sm - spacing.gutter },
  locked: { pointerEvents: 'none' },
  controls: { flexGrow: 1, justifyContent: 'space-evenly', gap: 2, paddingTop: 6 },
});
