// What the performer records over: the transport, the start position and the count-in.
import { useMemo, type ReactElement } from 'react';
import { defineInteger } from '../../core/parameterBuilders';
import { getTicksPerBar } from '../../core/ticks';
import { disableLoop, setLoopRange } from '../../project/edits/bars';
import { MAXIMUM_BAR_COUNT } from '../../project/limits';
import { getSongTicks } from '../../project/lookups';
import { getSongPlayheadTick } from '../../runtime/playback/songPosition';
import { useRuntime } from '../../runtime/RuntimeContext';
import { getNextLoopRange } from '../arrange/workingRange';
import { PropertyRow } from '../controls/PropertyList';
import { SegmentedControl } from '../controls/SegmentedControl';
import { Slider } from '../controls/Slider';
import { ToolButton, ToolRow } from '../controls/ToolButton';
import { CountInRow } from '../studio/CountInRow';
import { useOpenProject } from '../studio/useOpenProject';
import { usePlayback } from '../studio/usePlayback';

const MODE_CHOICES = [
  { value: 'pattern', label: 'Pattern' },
  { value: 'song', label: 'Song' },
] as const;
/** The sliders reach this far past the song's end. */
const EXTRA_BARS = 8;

function PositionRows({ isDisabled }: Readonly<{ isDisabled: boolean }>): ReactElement {
  const { playback, session } = useRuntime();
  const ticksPerBar = useOpenProject((project) => getTicksPerBar(project.timeSig));
  const startBar = usePlayback((state) => Math.floor(state.startTick / ticksPerBar) + 1);
  const isLooping = useOpenProject((project) => project.loopEnabled);
  const loopEndBar = useOpenProject((project) => Math.ceil(project.loopEndTick / ticksPerBar));
  const loopStartBar = useOpenProject((project) => Math.floor(project.loopStartTick / ticksPerBar) + 1);
  const lastBar = useOpenProject((project) =>
    Math.min(
      MAXIMUM_BAR_COUNT,
      Math.max(Math.ceil(getSongTicks(project) / ticksPerBar) + EXTRA_BARS, loopEndBar, startBar),
    ),
  );
  const definition = useMemo(() => defineInteger('bar', 'Bar', 'none', [1, lastBar], 1), [lastBar]);

  function setLoopBars(firstBar: number, finalBar: number): void {
    session.applyEdit((project) => setLoopRange(project, { startBar: firstBar - 1, endBar: finalBar }));
    playback.seek((firstBar - 1) * ticksPerBar);
  }

  const rows = isLooping
    ? [
        {
          label: 'Loop from',
          value: loopStartBar,
          onCommit: (bar: number) => setLoopBars(bar, Math.max(bar, loopEndBar)),
        },
        {
          label: 'Loop to',
          value: loopEndBar,
          onCommit: (bar: number) => setLoopBars(Math.min(bar, loopStartBar), bar),
        },
      ]
    : [
        {
          label: 'From bar',
          value: startBar,
          onCommit: (bar: number) => playback.seek((bar - 1) * ticksPerBar),
        },
      ];
  return (
    <>
      {rows.map((row) => (
        <PropertyRow key={row.label} label={row.label}>
          <Slider definition={definition} isDisabled={isDisabled} {...row} />
        </PropertyRow>
      ))}
    </>
  );
}

export function SongRows({ isDisabled }: Readonly<{ isDisabled: boolean }>): ReactElement {
  const { playback, session } = useRuntime();
  const { mode, phase, isMetronomeOn } = usePlayback((state) => state);
  const isLooping = useOpenProject((project) => project.loopEnabled);
  const isRunning = phase !== 'stopped';

  function toggleLoop(): void {
    const range = getNextLoopRange(session.getProject(), [], getSongPlayheadTick(playback));
    session.applyEdit((project) => (isLooping ? disableLoop(project) : setLoopRange(project, range)));
    if (!isLooping) playback.seek(session.getProject().loopStartTick);
  }

  return (
    <>
      <CountInRow isDisabled={isDisabled} />
      <PropertyRow label="Over">
        <SegmentedControl
          label="Record over"
          choices={MODE_CHOICES}
          value={mode}
          isDisabled={isDisabled}
          onChange={playback.setMode}
        />
      </PropertyRow>
      <PropertyRow>
        <ToolRow>
          <ToolButton
            icon={isRunning ? 'stop' : 'play'}
            label={isRunning ? 'Stop playing' : 'Rehearse'}
            caption={isRunning ? 'Stop' : 'Rehearse'}
            isDisabled={isDisabled}
            onPress={playback.togglePlayback}
          />
          {mode === 'song' && (
            <ToolButton
              icon="loop"
              label="Loop"
              isLatched={isLooping}
              isDisabled={isDisabled}
              onPress={toggleLoop}
            />
          )}
          <ToolButton
            icon="metronome"
            label="Metronome"
            caption="Click"
            isLatched={isMetronomeOn}
            onPress={() => playback.setMetronome(!isMetronomeOn)}
          />
        </ToolRow>
      </PropertyRow>
      {mode === 'song' && <PositionRows isDisabled={isDisabled} />}
    </>
  );
}
