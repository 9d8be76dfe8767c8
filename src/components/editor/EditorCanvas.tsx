import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { getFeatureGroup } from '../../core/layout/featureGroups';
import { isFineTuning } from '../../core/layout/selection';
import type { Viewport } from '../../core/layout/viewport';
import { useAnimatedLayout } from '../../hooks/editor/useAnimatedLayout';
import { useEditorGestures } from '../../hooks/editor/useEditorGestures';
import { useEditorViewport } from '../../hooks/editor/useEditorViewport';
import type { EditorSelection } from '../../types/editor';
import {
  FEATURE_GROUP_IDS,
  type FaceFit,
  type FeatureGroup,
  type FeatureGroupId,
} from '../../types/layout';
import { PhotoFrame } from '../common/PhotoFrame';
import { GroupHandles } from './GroupHandles';
import { GroupOutline, type OutlineVariant } from './GroupOutline';
import { Magnifier } from './Magnifier';
import { PhotoLayer } from './PhotoLayer';
import { PressedOutline } from './PressedOutline';

interface EditorCanvasProps {
  size: number;
  photoUri: string | null;
  fit: FaceFit;
  selection: EditorSelection | null;
  invalidGroupIds: readonly FeatureGroupId[];
  /** True animates the outlines from the template to `fit` on mount. */
  startsAtTemplate: boolean;
  isScanning: boolean;
  onSelect: (selection: EditorSelection | null) => void;
  onEditGroup: (group: FeatureGroup) => void;
}

/** The photo with its outlines, handles, magnifier and gestures. */
export function EditorCanvas({
  size,
  photoUri,
  fit: { featureGroups, hasOpenMouth },
  selection,
  invalidGroupIds,
  startsAtTemplate,
  isScanning,
  onSelect,
  onEditGroup,
}: EditorCanvasProps): ReactElement {
  const { displayedLayout, ...editableLayout } = useAnimatedLayout(featureGroups, startsAtTemplate);
  const viewport = useEditorViewport(
    size,
    selection && isFineTuning(selection) ? getFeatureGroup(featureGroups, selection.groupId) : null,
  );
  const { gesture, dragTarget, ...outlinePress } = useEditorGestures({
    ...editableLayout,
    viewport,
    selection,
    hasOpenMouth,
    onSelect,
    onEditGroup,
  });

  const getOutlineVariant = (groupId: FeatureGroupId): OutlineVariant => {
    if (invalidGroupIds.includes(groupId)) return 'invalid';
    if (selection === null) return 'normal';
    return selection.groupId === groupId ? 'selected' : 'dimmed';
  };

  const renderLayers = (layerViewport: DerivedValue<Viewport>): ReactElement => {
    const isMagnified = layerViewport !== viewport;
    const geometry = { layout: displayedLayout, viewport: layerViewport };
    return (
      <>
        {photoUri !== null && <PhotoLayer uri={photoUri} viewport={layerViewport} />}
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {!isMagnified && <PressedOutline {...outlinePress} {...geometry} />}
          {FEATURE_GROUP_IDS.filter(
            (groupId) => !isMagnified || groupId === selection?.groupId,
          ).map((groupId) => (
            <GroupOutline
              key={groupId}
              testID={isMagnified ? undefined : `outline-${groupId}`}
              groupId={groupId}
              variant={getOutlineVariant(groupId)}
              {...geometry}
            />
          ))}
          {!isMagnified && selection && selection.handleIndex !== null && (
            <GroupHandles
              groupId={selection.groupId}
              handleIndex={selection.handleIndex}
              hasOpenMouth={hasOpenMouth}
              {...geometry}
            />
          )}
        </Svg>
      </>
    );
  };

  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label="Photo with feature outlines" collapsable={false}>
        <PhotoFrame aria-hidden size={size} isScanning={isScanning} style={styles.frame}>
          {renderLayers(viewport)}
          <Magnifier
            frameSize={size}
            layout={displayedLayout}
            viewport={viewport}
            dragTarget={dragTarget}
          >
            {renderLayers}
          </Magnifier>
        </PhotoFrame>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { pointerEvents: 'none' },
});
