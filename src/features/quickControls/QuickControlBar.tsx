// The user's own parameters as sliders, three to a page.
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getOwnerName, getParameterName } from '../../mixer/parameterGroups';
import { getQuickControlSlots } from '../../project/edits/quickControls';
import type { ParameterAddress } from '../../project/schema';
import { SPACING, TOUCH_TARGET } from '../../theme/metrics';
import { Slider } from '../controls/Slider';
import { Text, TextScaleContext } from '../controls/Text';
import { TextButton } from '../controls/TextButton';
import { ToolButton } from '../controls/ToolButton';
import { useLayout } from '../controls/useLayout';
import { GestureExclusionArea } from '../studio/GestureExclusionArea';
import { useOpenProject } from '../studio/useOpenProject';
import { useParameter } from '../studio/useParameter';
import { QuickControlEditor } from './QuickControlEditor';

const SLOTS_PER_PAGE = 3;

function QuickSlider({ targetId, param }: ParameterAddress): ReactElement {
  const address = { targetId, param };
  const control = useParameter(address);
  const ownerName = useOpenProject((project) => getOwnerName(project, targetId));
  const parameterName = useOpenProject((project) => getParameterName(project, address));
  return (
    <View style={styles.slot}>
      <TextScaleContext value={1}>
        <Slider
          {...control}
          label={`${ownerName} ${parameterName}`}
          caption={control.isDisabled ? parameterName : control.definition.label}
          valuePlacement="above"
        />
        <Text aria-hidden variant="button" color="textSecondary" numberOfLines={1} style={styles.ownerName}>
          {ownerName}
        </Text>
      </TextScaleContext>
    </View>
  );
}

export function QuickControlBar(): ReactElement {
  const { margin } = useLayout();
  const slots = useOpenProject(getQuickControlSlots);
  const [isEditing, setIsEditing] = useState(false);
  const [requestedPageIndex, setPageIndex] = useState(0);
  const pageCount = Math.ceil(slots.length / SLOTS_PER_PAGE);
  const pageIndex = requestedPageIndex < pageCount ? requestedPageIndex : 0;
  const openEditor = (): void => setIsEditing(true);
  return (
    <View style={[styles.bar, { paddingLeft: margin }]}>
      {slots.length === 0 ? (
        <TextButton icon="add" label="Add Quick Controls" onPress={openEditor} style={styles.emptyBar} />
      ) : (
        <>
          <View style={styles.slots}>
            <GestureExclusionArea />
            {slots.slice(pageIndex * SLOTS_PER_PAGE, (pageIndex + 1) * SLOTS_PER_PAGE).map((slot) => (
              <QuickSlider key={`${slot.targetId} ${slot.param}`} {...slot} />
            ))}
          </View>
          {pageCount > 1 && (
            <ToolButton
              icon="next"
              label={`Next Quick Controls, page ${pageIndex + 1} of ${pageCount}`}
              caption={`${pageIndex + 1}/${pageCount}`}
              onPress={() => setPageIndex(pageIndex + 1)}
              style={styles.button}
            />
          )}
          <ToolButton
            icon="edit"
            label="Edit Quick Controls"
            caption="Quick"
            onPress={openEditor}
            style={styles.button}
          />
        </>
      )}
      {isEditing && <QuickControlEditor onClose={() => setIsEditing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.sm },
  emptyBar: { flex: 1 },
  slots: { flex: 1, flexDirection: 'row', gap: SPACING.md, paddingVertical: 6, paddingRight: SPACING.sm },
  slot: { flex: 1 },
  ownerName: { marginTop: -SPACING.sm, pointerEvents: 'none' },
  button: { flexGrow: 0, flexBasis: TOUCH_TARGET, backgroundColor: 'transparent' },
});
