// Where a strip goes, and for a bus its renaming and deletion.
import { useState, type ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { findById } from '../../core/arrays';
import { getOwnerName } from '../../mixer/parameterGroups';
import { canRouteStrip, isRouteDestination } from '../../mixer/routing';
import {
  addBus,
  isRemovableBus,
  removeBus,
  renameBus,
  setStripRoute,
  suggestBusName,
} from '../../project/edits/mixer';
import { isReturnStrip } from '../../project/lookups';
import type { MixerStrip, Project } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { useColors } from '../../theme/useColors';
import { ActionList, ActionRow } from '../controls/ActionList';
import { BottomSheet } from '../controls/BottomSheet';
import { PropertyBreak } from '../controls/PropertyList';
import { RenameSheet } from '../controls/RenameSheet';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';

export function RouteFigure(): ReactElement {
  const { text } = useColors();
  return (
    <Svg width={68} height={56} aria-hidden>
      <Path d="M4 4C26 4 26 28 48 28C26 28 26 52 4 52" fill="none" stroke={text} />
      <Circle cx={4} cy={4} r={3.5} fill={text} />
      <Circle cx={4} cy={52} r={3.5} fill={text} />
      <Rect x={48} y={18} width={20} height={20} fill={text} />
    </Svg>
  );
}

function describeSources(project: Project, strip: MixerStrip): string {
  if (strip.type !== 'bus') return 'Choose where it goes';
  if (isReturnStrip(strip.id)) return 'Fed by sends';
  const names = project.strips
    .filter(({ routeTo }) => routeTo === strip.id)
    .map(({ id }) => getOwnerName(project, id));
  return names.length > 0 ? `Fed by ${names.join(', ')}` : 'Nothing goes here yet';
}

function describeDestination(project: Project, destination: MixerStrip, isAllowed: boolean): string {
  if (!isAllowed) return 'Would make a loop';
  return destination.routeTo === undefined
    ? 'Main output'
    : `Bus, goes to ${getOwnerName(project, destination.routeTo)}`;
}

export function RouteSheet({
  stripId,
  onClose,
}: Readonly<{ stripId: string; onClose: () => void }>): ReactElement | null {
  const { session } = useRuntime();
  const showUndoToast = useUndoToast();
  const project = useOpenProject((openProject) => openProject);
  const [nameEntry, setNameEntry] = useState<'newBus' | 'rename'>();
  const strip = findById(project.strips, stripId);
  if (!strip) return null;
  const name = getOwnerName(project, stripId);
  const isRemovable = isRemovableBus(project, strip);
  const closeNameEntry = (): void => setNameEntry(undefined);

  function deleteBus(): void {
    if (session.applyEdit((draft) => removeBus(draft, stripId)).isApplied) showUndoToast(`${name} deleted`);
  }

  return (
    <BottomSheet
      overline="Route"
      title={name}
      status={describeSources(project, strip)}
      graphic={<RouteFigure />}
      footer={{ label: 'Done', note: 'Changes play at once', icon: 'check' }}
      onClose={onClose}
    >
      {project.strips
        .filter((destination) => isRouteDestination(destination) && destination.id !== stripId)
        .map((destination) => {
          const isAllowed = canRouteStrip(project, stripId, destination.id);
          return (
            <ActionRow
              key={destination.id}
              label={getOwnerName(project, destination.id)}
              note={describeDestination(project, destination, isAllowed)}
              isSelected={destination.id === strip.routeTo}
              isDisabled={!isAllowed}
              onPress={() => session.applyEdit((draft) => setStripRoute(draft, stripId, destination.id))}
            />
          );
        })}
      {/* A return can feed no bus, because every bus has a send to it. */}
      {!isReturnStrip(stripId) && (
        <ActionRow icon="add" label="New bus" onPress={() => setNameEntry('newBus')} />
      )}
      {strip.type === 'bus' && !isReturnStrip(stripId) && (
        <>
          <PropertyBreak />
          <ActionRow icon="edit" label="Rename this bus" onPress={() => setNameEntry('rename')} />
          <ActionList
            items={[
              {
                icon: 'delete',
                label: 'Delete this bus',
                note: isRemovable ? 'Its sources go to the master' : 'It belongs to a kit',
                isDisabled: !isRemovable,
                onPress: deleteBus,
              },
            ]}
          />
        </>
      )}
      {nameEntry === 'newBus' && (
        <RenameSheet
          overline={`${name} goes to`}
          title="New bus"
          submitLabel="Add bus"
          name={suggestBusName(project)}
          onSubmit={(busName) =>
            session.applyEdit((draft) => setStripRoute(draft, stripId, addBus(draft, busName)))
          }
          onClose={closeNameEntry}
        />
      )}
      {nameEntry === 'rename' && (
        <RenameSheet
          overline="Bus"
          name={name}
          onSubmit={(busName) => session.applyEdit((draft) => renameBus(draft, stripId, busName))}
          onClose={closeNameEntry}
        />
      )}
    </BottomSheet>
  );
}
