import { useState, type ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { projectNameSchema } from '../../core/projects/projectName';
import type { Project } from '../../types/project';
import { DialogCard } from '../common/DialogCard';
import { TextField } from '../common/TextField';

interface RenameCardProps {
  project: Project;
  typedName: string;
  onChangeName: (typedName: string) => void;
  onFinish: () => void;
}

/** Mount it in a modal that is already showing: only then does `autoFocus` open Android's keyboard. */
export function RenameCard({
  project,
  typedName,
  onChangeName,
  onFinish,
}: RenameCardProps): ReactElement {
  const updateProject = useProjectStore((state) => state.updateProject);
  const [error, setError] = useState<string | null>(null);

  const handleSave = async (): Promise<void> => {
    const result = projectNameSchema.safeParse(typedName);
    if (!result.success) return setError(result.error.issues[0].message);
    // After a failed write the dialog stays open and keeps the typed text.
    const name = result.data;
    if (name === project.name || (await updateProject(project.id, { name }))) onFinish();
  };

  const handleChangeText = (text: string): void => {
    onChangeName(text);
    setError(null);
  };

  return (
    <DialogCard title="Rename" confirmLabel="Save" onConfirm={handleSave} onCancel={onFinish}>
      <TextField
        label="Name"
        value={typedName}
        error={error}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSave}
      />
    </DialogCard>
  );
}
