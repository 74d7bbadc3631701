// The calls of AudioEngine that run as jobs or touch files.
import type { AudioEngine } from '../AudioEngine';
import type { EngineBinding } from '../EngineBinding';
import { EngineError, type EngineErrorCode } from '../EngineError';
import type { RenderResult } from '../engineJobs';
import type { RenderGraph } from '../RenderGraph';
import { decodeListedNotes } from './decodeStatus';
import type { DerivedAudioWriter } from './derivedAudioWriter';
import { diffGraphs, EMPTY_GRAPH } from './graphDiff';
import { createHandleTable } from './handleTable';
import type { StartJob } from './jobClient';

type OfflineClient = Pick<
  AudioEngine,
  'renderOffline' | 'listEvents' | 'runJob' | 'readTextFile' | 'writeTextFileAtomically'
>;

/** The whole graph as one update of an empty engine. */
export function encodeGraph(graph: RenderGraph, handles = createHandleTable()): object | undefined {
  return diffGraphs(EMPTY_GRAPH, graph, handles).update;
}

function removeArpeggiators(graph: RenderGraph): RenderGraph {
  return {
    ...graph,
    nodes: graph.nodes.map((node) =>
      node.source ? { ...node, source: { ...node.source, arpeggiator: undefined } } : node,
    ),
  };
}

function rethrowFileError(error: Error): never {
  throw new EngineError(error.message.split(':')[0] as EngineErrorCode, error.message);
}

/** A missing source plays as silence in an export, as it does live. */
function ignoreMissingSource(error: EngineError): void {
  if (error.code !== 'fileNotFound') throw error;
}

export function createOfflineClient(
  binding: EngineBinding,
  startJob: StartJob,
  derivedAudio: DerivedAudioWriter,
): OfflineClient {
  return {
    async renderOffline(graph, options, controls) {
      for (const audio of graph.derivedAudio)
        await derivedAudio.ensureFile(audio, { signal: controls?.signal }).catch(ignoreMissingSource);
      return startJob<RenderResult>('renderOffline', { ...options, graph: encodeGraph(graph) }, controls);
    },
    async listEvents(graph, { scope, includesArpeggiator }) {
      const handles = createHandleTable();
      const encodedGraph = encodeGraph(includesArpeggiator ? graph : removeArpeggiators(graph), handles);
      return decodeListedNotes(
        (await startJob('listEvents', { scope, graph: encodedGraph })).values,
        handles,
      );
    },
    runJob: startJob,
    readTextFile: (path) => binding.readTextFile(path).catch(rethrowFileError),
    writeTextFileAtomically: (path, text) =>
      binding.writeTextFileAtomically(path, text).catch(rethrowFileError),
  };
}
