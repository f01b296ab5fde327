import type { MemoPlayer } from '@yamashiori/app/src/interfaces/hike/memos';
import type { BaseStandIns } from '../../standins/baseStandIns';
import { createHikeStandIns } from '../../standins/hike';
import { USUAL_POCKET } from '../../standins/hike/pocket';
import { observable } from '../../standins/observable';
import { remembered } from '../remembered';

function browserMemoPlayer(): MemoPlayer {
    let playing: HTMLAudioElement | null = null;
    return {
        play: (uri) =>
            new Promise((resolve, reject) => {
                playing?.pause();
                playing = new Audio(uri);
                // It also pauses when it ends.
                playing.addEventListener('pause', () => resolve());
                playing.play().catch(reject);
            }),
        stop: () => playing?.pause(),
    };
}

export function createBrowserHikeAdapters(base: BaseStandIns) {
    const pocket = remembered('pocket', observable(USUAL_POCKET));
    return { ...createHikeStandIns(base, pocket), memoPlayer: browserMemoPlayer() };
}
