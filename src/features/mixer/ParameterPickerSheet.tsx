// A sheet that picks any parameter of the open project: first its owner, then the parameter.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { findById } from '../../core/arrays';
import { getParameterName, listTargetGroups, type TargetGroup } from '../../mixer/parameterGroups';
import { listTargetParameters } from '../../mixer/parameterTargets';
import { isSameAddress } from '../../mixer/parameterValues';
import type { ParameterAddress } from '../../project/schema';
import { SheetPanel } from '../controls/BottomSheet';
import { Overlay, useOverlay } from '../controls/Overlay';
import { PropertyBreak, PropertyLink, PropertyList } from '../controls/PropertyList';
import { useOpenProject } from '../studio/useOpenProject';

type PickerProps = Readonly<{
  /** What the parameter is picked for, such as "Quick Control". */
  overline: string;
  /** Opens on the parameters of this strip. */
  initialGroupId?: string;
  /** Shown disabled. */
  usedAddresses?: readonly ParameterAddress[];
  /** Called after the sheet has closed. */
  onPick: (address: ParameterAddress) => void;
}>;

type ParameterRowsProps = Pick<PickerProps, 'usedAddresses' | 'onPick'> & Readonly<{ group: TargetGroup }>;

function ParameterRows({ group, usedAddresses = [], onPick }: ParameterRowsProps): ReactElement {
  const { dismiss } = useOverlay();
  const project = useOpenProject((openProject) => openProject);
  return (
    <>
      {group.targets.map(({ targetId, label }) => (
        <View key={targetId}>
          <PropertyBreak />
          {listTargetParameters(project, targetId).map(({ id: param }, index) => {
            const address = { targetId, param };
            const isUsed = usedAddresses.some((used) => isSameAddress(used, address));
            return (
              <PropertyLink
                key={param}
                label={index === 0 ? label : undefined}
                value={getParameterName(project, address)}
                hint={isUsed ? 'In use' : undefined}
                isDisabled={isUsed}
                onPress={() => dismiss(() => onPick(address))}
              />
            );
          })}
        </View>
      ))}
    </>
  );
}

function PickerPanel({ overline, initialGroupId, ...rows }: PickerProps): ReactElement {
  const { dismiss } = useOverlay();
  const groups = listTargetGroups(useOpenProject((project) => project));
  const [groupId, setGroupId] = useState(initialGroupId);
  const group = findById(groups, groupId);
  return (
    <SheetPanel
      overline={overline}
      title={group?.name ?? 'Choose a target'}
      status={group ? 'Choose a parameter' : 'Tracks, buses and the master'}
      actions={[
        ...(group
          ? [{ icon: 'back', label: 'All targets', onPress: () => setGroupId(undefined) } as const]
          : []),
        { icon: 'close', label: 'Close', onPress: () => dismiss() },
      ]}
      hasOwnScrolling
    >
      <View key={groupId} style={styles.list}>
        <PropertyList>
          {group ? (
            <ParameterRows group={group} {...rows} />
          ) : (
            groups.map(({ id, name, category }, index) => {
              const startsCategory = category !== groups[index - 1]?.category;
              return (
                <View key={id}>
                  {startsCategory && <PropertyBreak />}
                  <PropertyLink
                    label={startsCategory ? category : undefined}
                    value={name}
                    onPress={() => setGroupId(id)}
                  />
                </View>
              );
            })
          )}
        </PropertyList>
      </View>
    </SheetPanel>
  );
}

export function ParameterPickerSheet({
  onClose,
  ...picker
}: PickerProps & Readonly<{ onClose: () => void }>): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <PickerPanel {...picker} />
    </Overlay>
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
