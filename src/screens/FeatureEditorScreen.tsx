import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../components/common/IconButton';
import { Screen } from '../components/common/Screen';
import { StatusMessage } from '../components/common/StatusMessage';
import { EditorToolbar } from '../components/editor/EditorToolbar';
import { FeatureEditor } from '../components/editor/FeatureEditor';
import { useProjectRecord } from '../contexts/ProjectStoreContext';
import { isFineTuning } from '../core/layout/selection';
import { useEditorStore } from '../hooks/editor/useEditorStore';
import { useModelGeneration } from '../hooks/model/useModelGeneration';
import { playErrorHaptic } from '../services/common/haptics';
import { areFitsEqual, resetGroup } from '../stores/editorStore';
import type { ScreenProps } from '../types/navigation';

export function FeatureEditorScreen({
  navigation,
  route,
}: ScreenProps<'FeatureEditor'>): ReactElement {
  const { projectId, notice, isNewFace = false } = route.params;
  const record = useProjectRecord(projectId);
  const editor = useEditorStore(projectId);
  const { selection } = editor;
  const generateModel = useModelGeneration(projectId);
  const [isGenerating, setIsGenerating] = useState(false);

  const openScene = (): void => {
    if (!isNewFace) return navigation.popTo('Scene', { projectId });
    // Keeping the key preserves the mounted Projects screen.
    const { key } = navigation.getState().routes[0];
    navigation.reset({
      index: 1,
      routes: [
        { name: 'Projects', key },
        { name: 'Scene', params: { projectId } },
      ],
    });
  };

  const handleNext = async (): Promise<void> => {
    if (!editor.submitLayout()) return playErrorHaptic();
    setIsGenerating(true);
    const isSaved = await generateModel();
    setIsGenerating(false);
    if (isSaved && navigation.isFocused()) openScene();
  };

  // Android's back button (GO_BACK) leaves fine-tuning first; the header's (POP) does not.
  usePreventRemove(isFineTuning(selection), ({ data: { action } }) => {
    if (selection && action.type === 'GO_BACK')
      editor.setSelection({ ...selection, handleIndex: null });
    else navigation.dispatch(action);
  });

  return (
    <Screen
      title={isNewFace ? 'Check outlines' : 'Edit Points'}
      step={isNewFace ? 3 : undefined}
      onBack={() => navigation.pop()}
      headerAccessory={
        !isNewFace &&
        Boolean(record?.project.photoPath) && (
          <IconButton
            icon="crop"
            label="Change crop"
            disabled={isGenerating}
            onPress={() => navigation.navigate('Crop', { projectId })}
          />
        )
      }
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
