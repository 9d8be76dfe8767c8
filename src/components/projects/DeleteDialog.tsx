import type { ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { useExclusiveAction } from '../../hooks/common/useExclusiveAction';
import type { Project } from '../../types/project';
import { Dialog } from '../common/Dialog';

interface DeleteDialogProps {
  project: Project;
  onFinish: () => void;
}

export function DeleteDialog({ project, onFinish }: DeleteDialogProps): ReactElement {
  const deleteProject = useProjectStore((state) => state.deleteProject);
  const [handleDelete, isDeleting] = useExclusiveAction(async () => {
    if (await deleteProject(project.id)) onFinish();
  });

  return (
    <Dialog
      isVisible
      isDestructive
      title={`Delete “${project.name}”?`}
      message="The 3D head and its recordings will be removed from this phone. Photos and videos in your photo library are kept."
      confirmLabel="Delete"
      isBusy={isDeleting}
      onConfirm={handleDelete}
      onCancel={onFinish}
    />
  );
}
