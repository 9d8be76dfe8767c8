import { useState, type ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { useExclusiveAction } from '../../hooks/common/useExclusiveAction';
import { projectNameSchema } from '../../core/projects/projectName';
import type { Project } from '../../types/project';
import { Dialog } from '../common/Dialog';
import { TextField } from '../common/TextField';

interface RenameDialogProps {
  project: Project;
  onFinish: () => void;
}

export function RenameDialog({ project, onFinish }: RenameDialogProps): ReactElement {
  const updateProject = useProjectStore((state) => state.updateProject);
  const [text, setText] = useState(project.name);
  const [error, setError] = useState<string | null>(null);

  const [handleSave, isSaving] = useExclusiveAction(async () => {
    const result = projectNameSchema.safeParse(text);
    if (!result.success) return setError(result.error.issues[0].message);
    // After a failed write the dialog stays open and keeps the typed text.
    const name = result.data;
    if (name === project.name || (await updateProject(project.id, { name }))) onFinish();
  });

  const handleChangeText = (newText: string): void => {
    setText(newText);
    setError(null);
  };

  return (
    <Dialog
      isVisible
      title="Rename"
      confirmLabel="Save"
      isBusy={isSaving}
      hasUnsavedInput={text !== project.name}
      onConfirm={handleSave}
      onCancel={onFinish}
    >
      <TextField
        label="Name"
        value={text}
        error={error}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
    </Dialog>
  );
}
