// Everything about one pad: its sound, how it plays, its effects, and copying, moving or clearing it.
import { useState, type ReactElement } from 'react';
import { findById } from '../../core/arrays';
import { useAppNavigation } from '../../navigation/routes';
import { clearPad, copyPad, swapPads, updatePad } from '../../project/edits/pads';
import { assignPadSample } from '../../project/edits/samples';
import type { PadSlot, Sample } from '../../project/schema';
import { useRuntime } from '../../runtime/RuntimeContext';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { SourceWaveform } from '../beat/SourceWaveform';
import { ActionRow } from '../controls/ActionList';
import { SheetPanel, type SheetFooter } from '../controls/BottomSheet';
import { Overlay, useOverlay } from '../controls/Overlay';
import { PropertyBreak, PropertyLink, PropertyRow } from '../controls/PropertyList';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { Touchable } from '../controls/Touchable';
import { SamplePickerSheet } from '../library/SamplePickerSheet';
import { formatChannels, formatSampleDuration } from '../library/sampleText';
import { useAudition } from '../studio/useAudition';
import { useIsResampling } from '../studio/useIsResampling';
import { useOpenProject } from '../studio/useOpenProject';
import { useUndoToast } from '../studio/useUndoToast';
import { EffectsRow } from './EffectsSheet';
import { PadChooserSheet } from './PadChooserSheet';
import { PadRecordSheet } from './PadRecordSheet';
import { PadSettingRows } from './PadSettingRows';

const GRAPHIC_SIZE = 66;

type PanelProps = Readonly<{ kitName: string; pad: PadSlot }>;

function PadGraphic({ padId }: Readonly<{ padId: string }>): ReactElement {
  const styles = useStyles();
  const { playSound } = useAudition();
  return (
    <Touchable
      accessibilityLabel="Play this pad"
      pressedColor="accent"
      onPressIn={() => playSound(padId)}
      style={styles.graphic}
    >
      <SourceWaveform sourceId={padId} color="background" style={styles.waveform} />
    </Touchable>
  );
}

function PlacementRows({ pad }: Readonly<{ pad: PadSlot }>): ReactElement {
  const { session } = useRuntime();
  const { dismiss } = useOverlay();
  const showUndoToast = useUndoToast();
  const [action, setAction] = useState<'copy' | 'move'>();
  const isCopying = action === 'copy';

  function copyOrMovePad(destination: PadSlot): void {
    const edit = isCopying ? copyPad : swapPads;
    if (!session.applyEdit((project) => edit(project, pad.id, destination.id)).isApplied) return;
    dismiss(() => showUndoToast(`${isCopying ? 'Copied' : 'Moved'} to pad ${destination.index + 1}.`));
  }

  return (
    <>
      <ActionRow icon="duplicate" label="Copy to another pad" onPress={() => setAction('copy')} />
      <ActionRow icon="arrow" label="Move to another pad" onPress={() => setAction('move')} />
      {action && (
        <PadChooserSheet
          title={isCopying ? 'Copy to' : 'Move to'}
          status={isCopying ? 'Replaces the sound there' : 'The two pads change places'}
          originId={pad.id}
          onChoose={copyOrMovePad}
          onClose={() => setAction(undefined)}
        />
      )}
    </>
  );
}

function OptionsPanel({ kitName, pad }: PanelProps): ReactElement {
  const styles = useStyles();
  const { session, padRecorder } = useRuntime();
  const navigation = useAppNavigation();
  const { dismiss } = useOverlay();
  const showUndoToast = useUndoToast();
  const isResampling = useIsResampling();
  const sample = useOpenProject((project) => findById(project.samples, pad.sampleId));
  const [openSheet, setOpenSheet] = useState<'library' | 'record'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const title = `Pad ${pad.index + 1}`;

  function assignSample(picked: Sample): void {
    session.applyEdit((project) => assignPadSample(project, pad.id, picked));
  }

  function clearThisPad(): void {
    if (session.applyEdit((project) => clearPad(project, pad.id)).isApplied)
      showUndoToast(`${title} is empty.`);
  }

  const footer: SheetFooter = sample
    ? {
        label: 'Edit sample',
        note: 'Trim, warp and chop',
        afterClose: () => navigation.navigate('SampleEditor', { kind: 'pad', id: pad.id }),
        secondary: { label: 'Clear pad', icon: 'delete', onPress: () => dismiss(clearThisPad) },
      }
    : {
        label: 'Choose a sample',
        note: 'From the Library or a file',
        icon: 'library',
        onPress: () => setOpenSheet('library'),
      };

  return (
    <SheetPanel
      overline={kitName}
      title={title}
      status={
        sample
          ? `${formatSampleDuration(((pad.end - pad.start) * sample.durationMs) / 1000)} · ${formatChannels(sample)}`
          : 'Empty'
      }
      graphic={sample && <PadGraphic padId={pad.id} />}
      footer={footer}
    >
      <PropertyLink
        label="Sample"
        value={sample?.name ?? 'None'}
        hint="Library"
        onPress={() => setOpenSheet('library')}
      />
      <PropertyRow>
        <ToolRow style={styles.tools}>
          <ToolButton
            label="Record"
            icon="microphone"
            isDisabled={isResampling}
            onPress={() => setOpenSheet('record')}
          />
          <ToolButton
            label="Resample"
            icon="resample"
            isDisabled={isResampling}
            onPress={() => dismiss(() => void padRecorder.recordToPad('resample', pad.id))}
          />
          {sample && (
            <ToolButton
              label="Reverse"
              icon="reverse"
              isLatched={pad.reversed}
              onPress={() =>
                session.applyEdit((project) => updatePad(project, pad.id, { reversed: !pad.reversed }))
              }
            />
          )}
        </ToolRow>
      </PropertyRow>
      {sample && (
        <>
          <PropertyBreak />
          <PadSettingRows pad={pad} />
          <PropertyBreak />
          <EffectsRow ownerId={pad.id} />
          <PropertyBreak />
          <PlacementRows pad={pad} />
        </>
      )}
      {openSheet === 'library' && (
        <SamplePickerSheet overline={title} onPick={assignSample} onClose={closeSheet} />
      )}
      {openSheet === 'record' && <PadRecordSheet pad={pad} onClose={closeSheet} />}
    </SheetPanel>
  );
}

export function PadOptionsSheet({
  onClose,
  ...panel
}: PanelProps & Readonly<{ onClose: () => void }>): ReactElement {
  return (
    <Overlay onClose={onClose}>
      <OptionsPanel {...panel} />
    </Overlay>
  );
}

const useStyles = createThemedStyles((colors) => ({
  graphic: { width: GRAPHIC_SIZE, height: GRAPHIC_SIZE, padding: SPACING.sm, backgroundColor: colors.text },
  waveform: { flex: 1 },
  tools: { minHeight: 52, marginBottom: SPACING.sm },
}));
