import type { Schemas } from '../../services/api/types';

export type Playback = Schemas['Playback'];
export type PlaybackPosition = Schemas['PlaybackPosition'];
export type PlaybackStop = Schemas['PlaybackStop'];
