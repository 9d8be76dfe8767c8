import { useState, type ReactElement } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import type { UnreadableProject } from '../../types/project';
import { Dialog } from '../common/Dialog';
import { NoticeCard } from '../common/NoticeCard';
import { PillButton } from '../common/PillButton';

function describeProjects(status: UnreadableProject['status'], projectCount: number): string {
  const [subject, pronoun] =
    projectCount === 1 ? ['One saved face is', 'it'] : [`${projectCount} saved faces are`, 'them'];
  return status === 'newer'
    ? `${subject} from a newer version of Facelet. Update Facelet to open ${pronoun}.`
    : `${subject} damaged and cannot be opened.`;
}

interface UnreadableNoticeProps {
  status: UnreadableProject['status'];
}

/** Explains the stored projects with `status`, if there are any, and offers to delete them. */
export function UnreadableNotice({ status }: UnreadableNoticeProps): ReactElement | null {
  const unreadableProjects = useProjectStore((state) => state.unreadableProjects);
  const deleteProject = useProjectStore((state) => state.deleteProject);
  const [isConfirming, setIsConfirming] = useState(false);
  const projects = unreadableProjects.filter((project) => project.status === status);
  if (projects.length === 0) return null;

  const label =
    projects.length === 1 ? 'Delete this face' : `Delete these ${projects.length} faces`;
  const handleDelete = async (): Promise<void> => {
    await Promise.all(projects.map(({ id }) => deleteProject(id)));
    setIsConfirming(false);
  };

  return (
    <NoticeCard tone="warning" message={describeProjects(status, projects.length)}>
      <PillButton
        label={label}
        variant="secondary"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          isVisible
          isDestructive
          title={`${label}?`}
          message="This cannot be undone. Photos and videos in your photo library are kept."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </NoticeCard>
  );
}
