import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import type { ProjectState } from '../../stores/projectState';

/** Returns all records as of the screen's last focus, so edits do not render a covered screen. */
export function useFocusedRecords(): ProjectState['records'] {
  const isFocused = useIsFocused();
  const liveRecords = useProjectStore((state) => (isFocused ? state.records : null));
  const [records, setRecords] = useState(liveRecords ?? {});
  if (liveRecords && liveRecords !== records) setRecords(liveRecords);
  return records;
}
