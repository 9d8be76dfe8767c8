import { useEffect, useRef, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { useStore } from 'zustand';
import { spacing } from '../../constants/theme';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useKeyboardOverlap } from '../../hooks/common/useKeyboardOverlap';
import { useSceneActivity } from '../../hooks/scene/useSceneActivity';
import { isRecordingBusy } from '../../stores/speech/recordingSlice';
import type { SpeechStore } from '../../stores/speech/speechState';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { PhrasesSegment } from './PhrasesSegment';
import { RecordSegment } from './RecordSegment';
import { SpeechStyleBar } from './SpeechStyleBar';
import { TypeSegment } from './TypeSegment';

/** The sheet's share of the window height. It is the same in every segment. */
const HEIGHT_RATIO = 0.35;

const SEGMENTS = [
  { value: 'phrases', label: 'Phrases' },
  { value: 'type', label: 'Type' },
  { value: 'record', label: 'Record' },
] as const;

interface SpeechSheetProps {
  store: SpeechStore;
  isVisible: boolean;
  onClose: () => void;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function SpeechSheet({ store, ...sheetProps }: SpeechSheetProps): ReactElement {
  const segment = useStore(store, (state) => state.segment);
  const isRecording = useStore(store, ({ recording }) => isRecordingBusy(recording));
  const isEditing = useStore(store, ({ edit }) => edit !== null);
  const isActive = useSceneActivity().isVisible && sheetProps.isVisible;
  const height = Math.floor(useWindowDimensions().height * HEIGHT_RATIO);
  const boundsRef = useRef<View>(null);
  const keyboardOverlap = useKeyboardOverlap(boundsRef);
  // On a short phone, a pinned bar would hide a message or the list of recordings.
  const needsFullHeight = useStore(
    store,
    ({ synthesis }) =>
      segment === 'record' || (segment === 'type' && synthesis.status === 'failed'),
  );
  const isStyleBarPinned = !useIsCompactHeight() || !needsFullHeight;
  const styleBar = keyboardOverlap === 0 && !isRecording && <SpeechStyleBar store={store} />;

  useEffect(() => {
    const { setSheetActive } = store.getState();
    setSheetActive(isActive);
    return () => setSheetActive(false);
  }, [store, isActive]);

  return (
    <View ref={boundsRef} collapsable={false} style={styles.bounds}>
      <Sheet
        {...sheetProps}
        title="Speech"
        isTitleHidden
        isModal={false}
        style={{ height, marginBottom: keyboardOverlap }}
        headerAccessory={
          <SegmentedControl
            label="Speech source"
            options={SEGMENTS}
            value={segment}
            onChange={store.getState().setSegment}
            style={styles.segments}
          />
        }
      >
        <ScrollView
          key={`${segment} ${isEditing}`}
          indicatorStyle="white"
          keyboardShouldPersistTaps="handled"
          style={styles.scrollView}
          contentContainerStyle={styles.content}
        >
          <View style={styles.segment}>
            {segment === 'phrases' && <PhrasesSegment store={store} />}
            {segment === 'type' && <TypeSegment store={store} />}
            {segment === 'record' && <RecordSegment store={store} />}
          </View>
          {!isStyleBarPinned && styleBar}
        </ScrollView>
        {isStyleBarPinned && styleBar}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bounds: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  segments: { flex: 1 },
  scrollView: { marginTop: spacing.xs },
  content: { flexGrow: 1 },
  segment: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xs,
  },
});
