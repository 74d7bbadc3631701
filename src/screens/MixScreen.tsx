// The Mix tab: the strips, the selected strip's inspector and the Quick Controls.
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../core/text';
import { useAutomationRecording } from '../features/automation/useAutomationRecording';
import type { IconAction } from '../features/controls/IconButton';
import { RenameSheet } from '../features/controls/RenameSheet';
import { SegmentedControl } from '../features/controls/SegmentedControl';
import { useLayout } from '../features/controls/useLayout';
import { BRACKET_HEIGHT } from '../features/mixer/mixerMetrics';
import { RouteFigure, RouteSheet } from '../features/mixer/RouteSheet';
import { StripInspector } from '../features/mixer/StripInspector';
import { StripList } from '../features/mixer/StripList';
import { QuickControlBar } from '../features/quickControls/QuickControlBar';
import { ProjectGate } from '../features/studio/ProjectGate';
import { StudioScreen } from '../features/studio/StudioScreen';
import { useOpenProject } from '../features/studio/useOpenProject';
import { useAppNavigation } from '../navigation/routes';
import { addBus, suggestBusName } from '../project/edits/mixer';
import { getQuickControlSlots } from '../project/edits/quickControls';
import { isReturnStrip } from '../project/lookups';
import type { Project } from '../project/schema';
import { useRuntime } from '../runtime/RuntimeContext';

const SIDE_PANEL_WIDTH = 370;
/** In landscape the inspector takes the room of seven strips, so it can be hidden. */
const LANDSCAPE_VIEWS = [
  { value: 'strips', label: 'Strips' },
  { value: 'details', label: 'Details' },
] as const;

function describeMixer({ strips }: Project): string {
  const trackCount = strips.filter(({ type }) => type === 'track' || type === 'channel').length;
  const busCount = strips.filter(({ id, type }) => type === 'bus' && !isReturnStrip(id)).length;
  const soloCount = strips.filter(({ solo }) => solo).length;
  const summary = `${formatCount(trackCount, 'track')} · ${busCount} ${busCount === 1 ? 'bus' : 'buses'}`;
  return soloCount > 0 ? `${summary} · ${soloCount} solo` : summary;
}

function Mixer(): ReactElement {
  const { session } = useRuntime();
  const navigation = useAppNavigation();
  const { isLandscape, isCompactHeight } = useLayout();
  const record = useAutomationRecording();
  const status = useOpenProject(describeMixer);
  const [landscapeView, setLandscapeView] = useState<'strips' | 'details'>('strips');
  const [routedStripId, setRoutedStripId] = useState<string>();
  const [suggestedBusName, setSuggestedBusName] = useState<string>();
  const arePanelsHidden = isLandscape && landscapeView === 'strips';
  // On a short screen the inspector and the Quick Controls together would leave the faders little travel.
  const canCollapseInspector = isCompactHeight && !isLandscape;
  const hasQuickControls = useOpenProject((project) => getQuickControlSlots(project).length > 0);
  const [isInspectorOpen, setIsInspectorOpen] = useState(!hasQuickControls);
  const [hadQuickControls, setHadQuickControls] = useState(hasQuickControls);
  if (hasQuickControls !== hadQuickControls) {
    setHadQuickControls(hasQuickControls);
    setIsInspectorOpen(!hasQuickControls);
  }
  const openInspector = useCallback(() => setIsInspectorOpen(true), []);
  const isInspectorHidden = canCollapseInspector && !isInspectorOpen;
  const areQuickControlsHidden = canCollapseInspector && isInspectorOpen && hasQuickControls;
  const inspectorAction: IconAction = {
    icon: 'settings',
    label: isInspectorOpen ? 'Hide strip details' : 'Show strip details',
    isFilled: isInspectorOpen,
    onPress: () => setIsInspectorOpen(!isInspectorOpen),
  };

  function createBus(name: string): void {
    const result = session.applyEdit((project) => addBus(project, name));
    if (!result.isApplied) return;
    session.select({ stripId: result.value });
    openInspector();
  }

  return (
    <StudioScreen
      title="Mix"
      status={status}
      record={record}
      hintId="mixer"
      selector={
        isLandscape && (
          <SegmentedControl
            label="View"
            choices={LANDSCAPE_VIEWS}
            value={landscapeView}
            onChange={setLandscapeView}
          />
        )
      }
      actions={[
        ...(canCollapseInspector ? [inspectorAction] : []),
        {
          icon: 'add',
          label: 'New bus',
          onPress: () => setSuggestedBusName(suggestBusName(session.getProject())),
        },
        { icon: 'export', label: 'Export', onPress: () => navigation.navigate('Export') },
      ]}
    >
      <View style={[styles.mixer, isLandscape && styles.landscapeMixer]}>
        <StripList onNamePress={openInspector} onShowRoute={setRoutedStripId} />
        {/* Hidden panels stay mounted, so that a sheet opened from them survives a rotation. */}
        <View
          aria-hidden={arePanelsHidden}
          style={[isLandscape && styles.sidePanel, arePanelsHidden && styles.hiddenPanel]}
        >
          <View aria-hidden={isInspectorHidden} style={isInspectorHidden && styles.collapsed}>
            <StripInspector onShowRoute={setRoutedStripId} />
          </View>
          <View aria-hidden={areQuickControlsHidden} style={areQuickControlsHidden && styles.collapsed}>
            <QuickControlBar />
          </View>
        </View>
      </View>
      {routedStripId !== undefined && (
        <RouteSheet stripId={routedStripId} onClose={() => setRoutedStripId(undefined)} />
      )}
      {suggestedBusName !== undefined && (
        <RenameSheet
          overline="Mix"
          title="New bus"
          submitLabel="Add bus"
          graphic={<RouteFigure />}
          name={suggestedBusName}
          onSubmit={createBus}
          onClose={() => setSuggestedBusName(undefined)}
        />
      )}
    </StudioScreen>
  );
}

export function MixScreen(): ReactElement {
  return (
    <ProjectGate title="Mix" purpose="mix its tracks">
      <Mixer />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({
  mixer: { flex: 1 },
  landscapeMixer: { flexDirection: 'row' },
  sidePanel: { width: SIDE_PANEL_WIDTH, maxWidth: '58%', paddingTop: BRACKET_HEIGHT },
  collapsed: { height: 0, overflow: 'hidden' },
  hiddenPanel: { width: 0, overflow: 'hidden' },
});
