// The sheet of one clip. Its edits apply at once, and none of them changes an audio file.
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { reverseClip, setClipLoop } from '../../project/edits/audioClips';
import { getChannel } from '../../project/edits/channels';
import { BAR_TOLERANCE, getClipName, getClipPattern, trimClip } from '../../project/edits/clips';
import type { Clip, Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getBarMs, getEndBar } from '../../sequencer/clipTiming';
import { SPACING } from '../../theme/metrics';
import { ActionRow } from '../controls/ActionList';
import { SheetPanel } from '../controls/BottomSheet';
import { Overlay, useOverlay } from '../controls/Overlay';
import { formatNumber } from '../controls/parameterText';
import { PropertyRow } from '../controls/PropertyList';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { useEditHandlers } from '../studio/useEditHandlers';
import { useOpenProject } from '../studio/useOpenProject';
import { AudioClipRows } from './AudioClipRows';
import { BarField } from './BarField';
import { AudioFigure, PatternFigure } from './ClipFigure';
import type { ClipSketches } from './clipSketches';
import { ClipTempoRows } from './ClipTempoRows';
import { ClipWaveformEditor } from './ClipWaveformEditor';
import { PatternClipRows } from './PatternClipRows';
import { describeClip } from './timelineRows';
import type { ArrangeEditor } from './useArrangeEditor';

const NO_LEVELS: readonly number[] = [];

type InspectorProps = Readonly<{ clip: Clip; editor: ArrangeEditor; sketches: ClipSketches }>;

function describeExtent(project: Project, clip: Clip): string {
  const firstBar = Math.floor(clip.startBar + BAR_TOLERANCE) + 1;
  const lastBar = Math.ceil(getEndBar(clip) - BAR_TOLERANCE);
  const seconds = formatNumber((clip.lengthBars * getBarMs(project)) / 1000, 1);
  return `${lastBar > firstBar ? `Bars ${firstBar}–${lastBar}` : `Bar ${firstBar}`} · ${seconds} s`;
}

function InspectorPanel({ clip, editor, sketches }: InspectorProps): ReactElement {
  const { session } = useRuntime();
  const { dismiss } = useOverlay();
  const { margin } = useLayout();
  const getEditHandlers = useEditHandlers();
  const project = useOpenProject((openProject) => openProject);
  const shownClip = useMemo(() => describeClip(project, clip), [project, clip]);
  const { content } = shownClip;
  const isAudio = content.kind === 'audio';
  const loadedLevels = sketches.levels[clip.refId];
  const isMissing = loadedLevels === 'missing';
  const levels = isMissing ? NO_LEVELS : (loadedLevels ?? NO_LEVELS);

  const replaceRow = (
    <ActionRow
      icon={isMissing ? 'warning' : 'library'}
      label="Replace audio"
      note={isMissing ? 'Its file is missing' : 'In every clip that plays it'}
      onPress={() => dismiss(() => editor.setSheet({ kind: 'replace', clipId: clip.id }))}
    />
  );

  return (
    <SheetPanel
      overline={`${isAudio ? 'Audio' : 'Pattern'} clip · ${getChannel(project, clip.channelId).name}`}
      title={getClipName(project, clip)}
      status={describeExtent(project, clip)}
      graphic={
        isAudio ? (
          <AudioFigure content={content} lengthBars={clip.lengthBars} levels={levels} />
        ) : (
          <PatternFigure pattern={getClipPattern(project, clip)} />
        )
      }
      footer={{
        label: 'Done',
        note: isAudio && !isMissing ? 'The audio file is untouched' : undefined,
        icon: 'check',
        secondary: { label: 'Delete', icon: 'delete', onPress: () => dismiss(editor.removeSelection) },
      }}
    >
      {isMissing && replaceRow}
      {isAudio && !isMissing && (
        <ClipWaveformEditor clip={shownClip} content={content} levels={levels} onSeek={editor.seekToBar} />
      )}
      <ToolRow style={[styles.tools, { marginHorizontal: margin }]}>
        <ToolButton icon="split" label="Split" onPress={() => dismiss(editor.splitSelection)} />
        <ToolButton icon="duplicate" label="Duplicate" onPress={() => dismiss(editor.duplicateSelection)} />
        {isAudio && (
          <ToolButton
            icon="reverse"
            label="Reverse"
            isLatched={clip.reversed}
            onPress={() => session.applyEdit((draft) => reverseClip(draft, clip.id))}
          />
        )}
        {isAudio && (
          <ToolButton
            icon="loop"
            label="Loop"
            isLatched={clip.loop}
            onPress={() => session.applyEdit((draft) => setClipLoop(draft, clip.id, !clip.loop))}
          />
        )}
      </ToolRow>
      <PropertyRow label="Trim">
        <View style={styles.fields}>
          <BarField
            label="Start"
            bar={clip.startBar}
            {...getEditHandlers((draft, bar) => trimClip(draft, clip.id, 'start', bar))}
          />
          <BarField
            label="End"
            hasDivider
            bar={getEndBar(clip)}
            {...getEditHandlers((draft, bar) => trimClip(draft, clip.id, 'end', bar))}
          />
        </View>
      </PropertyRow>
      {isAudio ? <AudioClipRows clip={clip} /> : <PatternClipRows clip={clip} editor={editor} />}
      {isAudio && !isMissing && <ClipTempoRows clip={clip} onSeek={editor.seekToBar} />}
      {isAudio && !isMissing && replaceRow}
    </SheetPanel>
  );
}

export function ClipInspector({
  onClose,
  ...props
}: InspectorProps & Readonly<{ onClose: () => void }>): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <InspectorPanel {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  tools: { marginVertical: SPACING.md, height: 52 },
  fields: { flexDirection: 'row' },
});
