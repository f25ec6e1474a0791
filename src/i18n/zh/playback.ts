import type { playback as english } from '../en/playback';
import type { Translation } from '../translation';

export const playback: Translation<typeof english> = {};
