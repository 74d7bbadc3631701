// Shows the sheet that the editor has open, for as long as its subject exists.
import { useEffect, type ReactElement } from 'react';
import { findById } from '../../core/arrays';
import { replaceClipSample } from '../../project/edits/audioClips';
import { renameChannel } from '../../project/edits/channels';
import { addSampleToSong } from '../../project/edits/songPlacement';
import { useRuntime } from '../../runtime/RuntimeContext';
import { LaneSheet } from '../automation/LaneSheet';
import { PointSheet } from '../automation/PointSheet';
import { RenameSheet } from '../controls/RenameSheet';
import { SamplePickerSheet } from '../library/SamplePickerSheet';
import { ParameterPickerSheet } from '../mixer/ParameterPickerSheet';
import { useOpenProject } from '../studio/useOpenProject';
import { AddSheet, PatternPickerSheet } from './AddSheets';
import { BarsSheet } from './BarsSheet';
import { ChannelSheet } from './ChannelSheet';
import { ClipInspector } from './ClipInspector';
import type { ClipSketches } from './clipSketches';
import { SongFigure } from './SongFigure';
import type { ArrangeEditor } from './useArrangeEditor';
import { getWorkingRange } from './workingRange';

export function ArrangeSheets({
  editor,
  sketches,
}: Readonly<{ editor: ArrangeEditor; sketches: ClipSketches }>): ReactElement | undefined {
  const { session } = useRuntime();
  const project = useOpenProject((openProject) => openProject);
  const { sheet, setSheet } = editor;
  const onClose = (): void => setSheet(undefined);

  function renderSheet(): ReactElement | undefined {
    switch (sheet?.kind) {
      case 'add':
        return <AddSheet channelId={sheet.channelId} editor={editor} onClose={onClose} />;
      case 'pattern':
        return <PatternPickerSheet channelId={sheet.channelId} editor={editor} onClose={onClose} />;
      case 'library':
        return (
          <SamplePickerSheet
            overline="Add to the song"
            onPick={(sample) =>
              editor.createClips((draft) => [
                addSampleToSong(draft, sample, editor.getInsertionTick(), sheet.channelId),
              ])
            }
            onClose={onClose}
          />
        );
      case 'replace':
        return (
          <SamplePickerSheet
            overline="Replace audio"
            onPick={(sample) => session.applyEdit((draft) => replaceClipSample(draft, sheet.clipId, sample))}
            onClose={onClose}
          />
        );
      case 'channel': {
        const channel = findById(project.channels, sheet.channelId);
        return channel && <ChannelSheet channel={channel} editor={editor} onClose={onClose} />;
      }
      case 'rename': {
        const channel = findById(project.channels, sheet.channelId);
        return (
          channel && (
            <RenameSheet
              overline="Channel"
              graphic={<SongFigure width={76} />}
              name={channel.name}
              onSubmit={(name) => session.applyEdit((draft) => renameChannel(draft, channel.id, name))}
              onClose={onClose}
            />
          )
        );
      }
      case 'clip': {
        const clip = findById(project.clips, sheet.clipId);
        return clip && <ClipInspector clip={clip} editor={editor} sketches={sketches} onClose={onClose} />;
      }
      case 'bars':
        return (
          <BarsSheet
            initialRange={getWorkingRange(project, editor.selectedIds, editor.getPlayheadTick())}
            onClose={onClose}
          />
        );
      case 'parameter':
        return (
          <ParameterPickerSheet
            overline="Automate"
            initialGroupId={sheet.stripId}
            usedAddresses={project.automationLanes}
            onPick={editor.showLane}
            onClose={onClose}
          />
        );
      case 'lane': {
        const lane = findById(project.automationLanes, sheet.laneId);
        return lane && <LaneSheet lane={lane} editor={editor} onClose={onClose} />;
      }
      case 'point': {
        const lane = findById(project.automationLanes, sheet.point.laneId);
        const point = lane?.points[sheet.point.index];
        return (
          point && (
            <PointSheet
              lane={lane}
              index={sheet.point.index}
              point={point}
              editor={editor}
              onClose={onClose}
            />
          )
        );
      }
      case undefined:
        return undefined;
    }
  }

  const element = renderSheet();
  const hasLostSubject = sheet !== undefined && element === undefined;
  // Otherwise an undo that restores the subject would open its sheet again.
  useEffect(() => {
    if (hasLostSubject) setSheet(undefined);
  }, [hasLostSubject, setSheet]);
  return element;
}
