import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/theme';
import { useProjectStore } from '../../contexts/ProjectStoreContext';
import { useReliefPrefetch } from '../../hooks/model/useReliefPrefetch';
import { useHeadScene } from '../../hooks/scene/useHeadScene';
import { useIsCompactHeight } from '../../hooks/common/useIsCompactHeight';
import { useNewHeadGreeting } from '../../hooks/scene/useNewHeadGreeting';
import { usePhotoFraming } from '../../hooks/scene/usePhotoFraming';
import { useSceneActivity } from '../../hooks/scene/useSceneActivity';
import { useSceneSpeech } from '../../hooks/speech/useSceneSpeech';
import { useSceneStores } from '../../hooks/scene/useSceneStores';
import { useThumbnailRefresh } from '../../hooks/model/useThumbnailRefresh';
import type { EyeSide } from '../../types/animation';
import type { ViewMode } from '../../types/appearance';
import type { OrbitView } from '../../types/head';
import type { ProjectRecord } from '../../types/project';
import { ErrorBoundary } from '../common/ErrorBoundary';
import { SpeechSheet } from '../speech/SpeechSheet';
import { CopyMeButton } from '../tracking/CopyMeButton';
import { AnimationSheet } from './AnimationSheet';
import { FriendSheet } from './FriendSheet';
import { FunnyFaceSheet } from './FunnyFaceSheet';
import { HeadViewport } from './HeadViewport';
import { SceneBar, type SceneRouteName } from './SceneBar';
import { SceneFailure } from './SceneFailure';
import { SCENE_HEADER_HEIGHT, SceneHeader } from './SceneHeader';
import { VIEW_MODE_SWITCH_HEIGHT, ViewModeSwitch } from './ViewModeSwitch';
import type { SceneSheetName, SceneSheetProps, SceneTrayName } from './sceneSheet';
import { SCENE_TRAY_HEIGHT, SceneTray } from './SceneTray';
import { ViewSheet } from './ViewSheet';

interface ProjectSceneProps {
  record: ProjectRecord;
  onBack: () => void;
  onNavigate: (routeName: SceneRouteName, view: OrbitView) => void;
}

export function ProjectScene({ record, onBack, onNavigate }: ProjectSceneProps): ReactElement {
  const { id: projectId, name, glassesOn, viewMode } = record.project;
  const updateProject = useProjectStore((state) => state.updateProject);
  const { animationStore, cameraStore } = useSceneStores();
  const { isVisible, isActive } = useSceneActivity();
  const { head, failure, retryLoad } = useHeadScene(record, isVisible);
  const speechStore = useSceneSpeech(projectId, animationStore, isVisible);
  useNewHeadGreeting(animationStore, head, record.faceModel?.generatedAt);
  useThumbnailRefresh(record, isActive && head !== null);
  useReliefPrefetch(projectId, isActive && head !== null);
  const framing = usePhotoFraming(record.project, head);
  useEffect(() => cameraStore.getState().setViewMode(viewMode), [cameraStore, viewMode]);

  const [openTray, setOpenTray] = useState<SceneTrayName | null>(null);
  const [openSheet, setOpenSheet] = useState<SceneSheetName | null>(null);
  const [sheetHeights, setSheetHeights] = useState<Partial<Record<SceneSheetName, number>>>({});

  const isCompact = useIsCompactHeight();
  // A tall sheet, or any sheet on a short screen, leaves the head too little room below the title.
  const isTitleHidden = openSheet !== null && (isCompact || openSheet !== 'view');
  const top =
    useSafeAreaInsets().top + (isTitleHidden ? 0 : SCENE_HEADER_HEIGHT + VIEW_MODE_SWITCH_HEIGHT);
  const sheetHeight = (openSheet && sheetHeights[openSheet]) ?? 0;
  const bottom = sheetHeight || SCENE_TRAY_HEIGHT;
  useEffect(() => cameraStore.getState().setInsets({ top, bottom }), [cameraStore, top, bottom]);

  useEffect(() => {
    if (!isVisible) animationStore.getState().stopTrack();
  }, [animationStore, isVisible]);

  const handleToggleSheet = (sheetName: SceneSheetName): void => {
    setOpenTray(null);
    setOpenSheet(openSheet === sheetName ? null : sheetName);
  };

  const handleWink = (eye: EyeSide): void => {
    animationStore.getState().playWink(eye);
    setOpenTray('eyes');
  };

  const handleToggleGlasses = (): void => {
    void updateProject(projectId, { glassesOn: !glassesOn });
    setOpenTray('glasses');
  };

  const handleViewModeChange = (nextMode: ViewMode): void => {
    if (nextMode === viewMode) return;
    if (nextMode === 'photo') animationStore.getState().stopTrack('switch');
    if (openTray === 'switch') setOpenTray(null);
    void updateProject(projectId, { viewMode: nextMode });
  };

  const handleSwitch = (): void => {
    handleViewModeChange('3d');
    setOpenTray('switch');
  };

  const handleNavigate = async (routeName: SceneRouteName): Promise<void> => {
    if (!(await speechStore.getState().finishRecording())) return;
    // An open sheet would consume Android's back button on the next screen.
    setOpenSheet(null);
    setOpenTray(null);
    if (routeName === 'Hair') handleViewModeChange('3d');
    onNavigate(routeName, cameraStore.getState().sampleCamera().view);
  };

  const createSheetProps = (sheetName: SceneSheetName): SceneSheetProps => ({
    isVisible: openSheet === sheetName,
    onClose: () => setOpenSheet(null),
    onLayout: ({ nativeEvent: { layout } }) =>
      setSheetHeights((heights) => ({ ...heights, [sheetName]: layout.height })),
  });

  return (
    <View style={styles.screen}>
      <View style={[styles.content, failure && { paddingTop: top }]}>
        {failure ? (
          <SceneFailure error={failure.error} onRetry={retryLoad} />
        ) : (
          <ErrorBoundary>
            <HeadViewport
              head={head}
              animationStore={animationStore}
              cameraStore={cameraStore}
              viewMode={viewMode}
              framing={framing}
            />
          </ErrorBoundary>
        )}
        <SceneHeader
          title={isTitleHidden ? null : name}
          hasHead={head !== null}
          isViewSheetOpen={openSheet === 'view'}
          onBack={onBack}
          onToggleViewSheet={() => handleToggleSheet('view')}
        />
        {!isTitleHidden && (
          <ViewModeSwitch
            value={viewMode}
            top={top - VIEW_MODE_SWITCH_HEIGHT}
            onChange={handleViewModeChange}
          />
        )}
        {!failure && (
          <SceneTray
            head={head}
            name={openTray}
            project={record.project}
            sheetHeight={sheetHeight}
            animationStore={animationStore}
            cameraStore={cameraStore}
            onSelectSheet={(sheetName) =>
              sheetName === 'funnyFace' ? handleToggleSheet(sheetName) : setOpenSheet(sheetName)
            }
          />
        )}
        {head && openSheet === null && (
          <CopyMeButton bottom={SCENE_TRAY_HEIGHT} onPress={() => handleNavigate('CopyMe')} />
        )}
        <FunnyFaceSheet project={record.project} head={head} {...createSheetProps('funnyFace')} />
        <FriendSheet
          project={record.project}
          head={head}
          animationStore={animationStore}
          {...createSheetProps('friend')}
        />
        <ViewSheet cameraStore={cameraStore} framing={framing} {...createSheetProps('view')} />
        <AnimationSheet animationStore={animationStore} {...createSheetProps('animation')} />
        <SpeechSheet store={speechStore} {...createSheetProps('speech')} />
      </View>
      <SceneBar
        animationStore={animationStore}
        hasHead={head !== null}
        glassesOn={glassesOn}
        openSheet={openSheet}
        onSwitch={handleSwitch}
        onToggleGlasses={handleToggleGlasses}
        onToggleSheet={handleToggleSheet}
        onWink={handleWink}
        onNavigate={handleNavigate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, overflow: 'hidden' },
});
