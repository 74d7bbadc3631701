// The kits that ship with the app. Pads 0-4 of each are kick, snare, clap, closed hat and open hat.
import { BOOM_KIT } from './boomKit';
import { CLUB_KIT } from './clubKit';
import type { FactoryKit } from './drumRecipe';
import { DUST_KIT } from './dustKit';
import { STUDIO_KIT } from './studioKit';

export const FACTORY_KITS: readonly FactoryKit[] = [BOOM_KIT, CLUB_KIT, STUDIO_KIT, DUST_KIT];
