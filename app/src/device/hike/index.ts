import type { HikeAdapters } from '../../interfaces/hike';
import { battery } from './battery';
import { lockScreen } from './lockScreen';
import { memoPlayer, memoRecorder } from './memoAudio';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { positions } from './positions';
import { transcriber } from './transcriber';
import { vibrator } from './vibrator';
import { voice } from './voice';

export const hikeAdapters: HikeAdapters = {
    positions,
    permissions,
    battery,
    voice,
    vibrator,
    notifier,
    lockScreen,
    memoRecorder,
    memoPlayer,
    transcriber,
};
