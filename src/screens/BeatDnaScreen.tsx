// Beat DNA: generates a beat in a style, previews it, and writes it to the selected pattern on Keep.
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';
import { clampNumber } from '../core/numbers';
import { BeatFigure } from '../features/beatDna/BeatFigure';
import { PartRows } from '../features/beatDna/PartRows';
import { StyleRows } from '../features/beatDna/StyleRows';
import { useBeatDna } from '../features/beatDna/useBeatDna';
import { ActionFooter } from '../features/controls/ActionFooter';
import { PropertyBreak, PropertyList, PropertyRow } from '../features/controls/PropertyList';
import { Screen } from '../features/controls/Screen';
import { ScreenHeader } from '../features/controls/ScreenHeader';
import { Text } from '../features/controls/Text';
import { useLayout } from '../features/controls/useLayout';
import { ProjectGate } from '../features/studio/ProjectGate';
import { useOpenProject } from '../features/studio/useOpenProject';
import { usePlayback } from '../features/studio/usePlayback';
import { usePatternSlot } from '../features/studio/useSelectedPattern';
import { useUndoToast } from '../features/studio/useUndoToast';
import type { StackScreenProps } from '../navigation/routes';
import { getPattern, isPatternEmpty } from '../project/lookups';
import { useRuntime } from '../runtime/RuntimeContext';

const SMALLEST_FIGURE_SIZE = 130;
const LARGEST_FIGURE_SIZE = 290;
/** The height of everything on the screen but the figure. */
const PORTRAIT_RESERVED_HEIGHT = 644;
const LANDSCAPE_RESERVED_HEIGHT = 100;

function BeatDnaContent({ navigation }: StackScreenProps<'BeatDna'>): ReactElement {
  const { playback, session } = useRuntime();
  const { isLandscape } = useLayout();
  const { height } = useWindowDimensions();
  const dna = useBeatDna();
  const showUndoToast = useUndoToast();
  const slot = usePatternSlot();
  const savedProject = useOpenProject((project) => project);
  const project = useStore(session.audibleProject, (state) => state.project) ?? savedProject;
  const isPlaying = usePlayback((state) => state.phase !== 'stopped');
  const pattern = getPattern(project, slot);
  const { variationNumber, factorySoundsNote } = dna;

  const generateVariation = (): void => void dna.generateVariation();
  function keepBeat(): void {
    if (!dna.keepBeat()) return;
    navigation.goBack();
    showUndoToast(`${dna.style.name} beat kept in pattern ${slot}`);
  }

  const reservedHeight = isLandscape ? LANDSCAPE_RESERVED_HEIGHT : PORTRAIT_RESERVED_HEIGHT;
  const figureSize = clampNumber(height - reservedHeight, SMALLEST_FIGURE_SIZE, LARGEST_FIGURE_SIZE);
  const figure = <BeatFigure project={project} pattern={pattern} size={figureSize} />;
  return (
    <Screen>
      <View style={[styles.fill, isLandscape && styles.sideBySide]}>
        <View style={isLandscape && styles.fill}>
          <ScreenHeader
            overline={`${project.name} · Pattern ${slot}`}
            title="Beat DNA"
            status={
              variationNumber ? `Previewing · Variation ${variationNumber}` : 'Pick a style and generate'
            }
            onBack={navigation.goBack}
            actions={[
              {
                icon: isPlaying ? 'stop' : 'play',
                label: isPlaying ? 'Stop' : 'Play',
                isFilled: true,
                onPress: playback.togglePlayback,
              },
            ]}
          />
          {isLandscape && figure}
        </View>
        <View style={styles.fill}>
          <PropertyList>
            {!isLandscape && figure}
            <PropertyBreak />
            <PartRows project={project} pattern={pattern} dna={dna} />
            {factorySoundsNote !== undefined && (
              <PropertyRow>
                <Text variant="note" color="textSecondary">
                  {factorySoundsNote}
                </Text>
              </PropertyRow>
            )}
            <PropertyBreak />
            <StyleRows dna={dna} />
          </PropertyList>
          {variationNumber ? (
            <ActionFooter
              label="Keep"
              note={
                isPatternEmpty(getPattern(savedProject, slot))
                  ? `Writes pattern ${slot}`
                  : `Replaces these tracks of pattern ${slot}`
              }
              icon="check"
              onPress={keepBeat}
              secondary={{ label: 'Regenerate', icon: 'generate', onPress: generateVariation }}
            />
          ) : (
            <ActionFooter
              label="Generate"
              note="A preview until you keep it"
              icon="generate"
              onPress={generateVariation}
            />
          )}
        </View>
      </View>
    </Screen>
  );
}

export function BeatDnaScreen(props: StackScreenProps<'BeatDna'>): ReactElement {
  return (
    <ProjectGate title="Beat DNA" purpose="generate a beat">
      <BeatDnaContent {...props} />
    </ProjectGate>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, sideBySide: { flexDirection: 'row' } });
