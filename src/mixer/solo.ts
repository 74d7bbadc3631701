// Which strips are heard, given every mute and solo.
import { SILENCE_DB } from '../core/decibels';
import { isReturnStrip } from '../project/lookups';
import { DELAY_RETURN_ID, REVERB_RETURN_ID, type MixerStrip } from '../project/schema';

/**
 * `sendsOnly`: heard through a soloed return and not through its route.
 * `routeOnly`: not heard, but still feeding a silenced bus that drives a sidechain.
 */
export type Audibility = 'audible' | 'silent' | 'sendsOnly' | 'routeOnly';

export type SoloState = Readonly<{
  getAudibility(strip: MixerStrip): Audibility;
  /** Whether `channel` passes on the track of `trackStripId` that its pattern clips play. */
  isChannelTrackAudible(channel: MixerStrip, trackStripId: string): boolean;
}>;

/** The strip itself, then every strip on its route to the master. */
function listRoute(strip: MixerStrip | undefined, stripsById: ReadonlyMap<string, MixerStrip>): MixerStrip[] {
  const route: MixerStrip[] = [];
  for (let next = strip; next && !route.includes(next); next = stripsById.get(next.routeTo ?? ''))
    route.push(next);
  return route;
}

function listFedReturnIds(strip: MixerStrip): string[] {
  return [
    ...(strip.sendReverb > SILENCE_DB ? [REVERB_RETURN_ID] : []),
    ...(strip.sendDelay > SILENCE_DB ? [DELAY_RETURN_ID] : []),
  ];
}

/** Equal for two versions of a strip that resolveSolo cannot tell apart. */
export function getSoloInputKey(strip: MixerStrip): string {
  const sidechainIds = strip.effects.map((effect) => effect.sidechainStripId);
  return [strip.id, strip.solo, strip.mute, strip.routeTo, listFedReturnIds(strip), sidechainIds].join(' ');
}

const WITHOUT_SOLO: SoloState = {
  getAudibility: (strip) => (strip.mute ? 'silent' : 'audible'),
  isChannelTrackAudible: (channel) => !channel.mute,
};

/** `trackStripIdsByChannel` maps a channel's strip id to the strips of the tracks that its pattern clips play. */
export function resolveSolo(
  strips: readonly MixerStrip[],
  padSidechainIds: readonly string[],
  trackStripIdsByChannel: ReadonlyMap<string, readonly string[]>,
): SoloState {
  const soloedStrips = strips.filter((strip) => strip.solo);
  if (soloedStrips.length === 0) return WITHOUT_SOLO;
  const stripsById = new Map(strips.map((strip) => [strip.id, strip]));
  const getRoute = (id: string): MixerStrip[] => listRoute(stripsById.get(id), stripsById);

  // Heard despite a mute: a soloed strip, its route, and the returns that those feed.
  const soloedRoutes = soloedStrips.flatMap(({ id }) => getRoute(id));
  const forcedIds = new Set(
    [...soloedRoutes, ...soloedRoutes.flatMap(listFedReturnIds).flatMap(getRoute)].map(({ id }) => id),
  );
  // Heard unless muted: the sources of a soloed bus, the tracks of a soloed channel, and the returns.
  const feedsSoloedStrip = (id: string): boolean => getRoute(id).some((strip) => strip.solo);
  const channelTrackIds = soloedStrips.flatMap(({ id }) => trackStripIdsByChannel.get(id) ?? []);
  const returnIds = soloedStrips.some(({ id }) => !isReturnStrip(id))
    ? [REVERB_RETURN_ID, DELAY_RETURN_ID]
    : [];
  const openIds = new Set([...channelTrackIds, ...returnIds].flatMap(getRoute).map(({ id }) => id));
  const isHeard = (id: string): boolean => forcedIds.has(id) || openIds.has(id) || feedsSoloedStrip(id);

  const isReturnSoloed = soloedStrips.some(({ id }) => isReturnStrip(id));
  const sidechainIds = new Set([
    ...padSidechainIds,
    ...strips.flatMap((strip) => strip.effects.map((effect) => effect.sidechainStripId)),
  ]);

  return {
    getAudibility(strip) {
      if (forcedIds.has(strip.id)) return 'audible';
      if (strip.mute) return 'silent';
      if (isHeard(strip.id)) return 'audible';
      if (isReturnStrip(strip.id)) return 'silent';
      if (isReturnSoloed) return isHeard(strip.routeTo ?? '') ? 'sendsOnly' : 'audible';
      const feedsSilencedSidechain = getRoute(strip.routeTo ?? '').some(
        ({ id }) => sidechainIds.has(id) && !isHeard(id),
      );
      return feedsSilencedSidechain ? 'routeOnly' : 'silent';
    },
    // A track that solo silences keeps its input, so that it still drives a sidechain.
    isChannelTrackAudible: (channel, trackStripId) =>
      channel.solo || (!channel.mute && (feedsSoloedStrip(trackStripId) || !openIds.has(trackStripId))),
  };
}
