import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { EditorToolbar } from '../components/editor/EditorToolbar';
import { FeatureEditor } from '../components/editor/FeatureEditor';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import { isFineTuning } from '../core/layout/selection';
import { useEditorStore } from '../hooks/editor/useEditorStore';
import { useExclusiveAction } from '../hooks/common/useExclusiveAction';
import { useModelGeneration } from '../hooks/model/useModelGeneration';
import { playErrorHaptic } from '../services/common/haptics';
import { areFitsEqual, resetGroup } from '../stores/editorStore';
import type { ScreenProps } from '../types/navigation';

export function FeatureEditorScreen({
  navigation,
  route,
}: ScreenProps<'FeatureEditor'>): ReactElement {
  const { projectId, notice } = route.params;
  const record = useProjectRecord(projectId);
  const editor = useEditorStore(projectId);
  const { selection } = editor;
  const generateModel = useModelGeneration(projectId);

  const [openScene, isGenerating] = useExclusiveAction(async () => {
    if ((await generateModel()) && navigation.isFocused()) navigation.popTo('Scene', { projectId });
  });

  const handleNext = (): void => {
    if (editor.submitLayout()) void openScene();
    else playErrorHaptic();
  };

  const handleBack = (): void => {
    if (navigation.isFocused()) navigation.pop();
  };

  // Android's back button (GO_BACK) leaves fine-tuning first; the header's (POP) does not.
  usePreventRemove(isFineTuning(selection), ({ data: { action } }) => {
    if (selection && action.type === 'GO_BACK')
      editor.setSelection({ ...selection, handleIndex: null });
    else navigation.dispatch(action);
  });

  return (
    <Screen
      title="Check the outlines"
      step={3}
      onBack={handleBack}
      footer={
        record && (
          <EditorToolbar
            canUndo={editor.undoStack.length > 0}
            canResetGroup={
              selection !== null && !areFitsEqual(record, resetGroup(record, selection.groupId))
            }
            canResetAll={!areFitsEqual(record, record.initialFit)}
            isGenerating={isGenerating}
            onUndo={editor.undoEdit}
            onResetGroup={editor.resetSelectedGroup}
            onResetAll={editor.resetAllGroups}
            onNext={handleNext}
          />
        )
      }
    >
      {record ? (
        <FeatureEditor
          record={record}
          editor={editor}
          notice={notice}
          isGenerating={isGenerating}
        />
      ) : (
        <StatusMessage title="This face has been deleted" />
      )}
    </Screen>
  );
}
