import type { Schemas } from '../../services/api/types';

export type Playback = Schemas['Playback'];
export type PlaybackStop = Schemas['PlaybackStop'];
