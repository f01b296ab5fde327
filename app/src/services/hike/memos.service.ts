import type { VoiceMemo } from '@yamashiori/core/record/model';
import { Refusal } from '@yamashiori/core/refusal';
import pLimit from 'p-limit';
import type { Base } from '../base';
import type { AccessService } from './access.service';

type Take = Pick<VoiceMemo, 'id' | 'recordId' | 'at' | 'lat' | 'lon'>;

export function createMemosService({ adapters, storage, events }: Base, access: AccessService) {
    const { memoRecorder, memoPlayer, transcriber, files, clock, ids } = adapters;
    const { memos, database } = storage;
    const oneMicrophone = pLimit(1);
    const oneTranscription = pLimit(1);
    let take: Take | null = null;

    async function transcribe(id: string): Promise<boolean> {
        const uri = await files.uriOf(memos.pathOf(id));
        const transcript = await oneTranscription(() => transcriber.transcribe(uri));
        if (transcript === null) return false;
        await database.write(async (tx) => {
            const memo = await memos.table.get(id, tx);
            if (memo) await memos.table.save(tx, { ...memo, transcript });
        });
        events.emit('changed', 'memos');
        return true;
    }

    const endTake = () =>
        oneMicrophone(async () => {
            const ended = take;
            if (!ended) return null;
            take = null;
            events.emit('changed', 'memos');
            return { ...ended, ...(await memoRecorder.stop(memos.pathOf(ended.id))) };
        });

    async function keep(ended: Awaited<ReturnType<typeof endTake>>) {
        if (!ended) return;
        await memos.save({ ...ended, transcript: null });
        // The memo is whole without a transcript, and its row offers another try.
        transcribe(ended.id).catch(() => undefined);
    }

    return {
        ofRecord: memos.ofRecord,
        /** When the memo being recorded began. */
        recordingSince: () => take?.at ?? null,
        async record(recordId: string, place: { lat: number; lon: number } | null) {
            if ((await access.ask('microphone')) !== 'granted') {
                throw new Refusal('hike.errors.microphone');
            }
            await oneMicrophone(async () => {
                if (take) return;
                memoPlayer.stop();
                await memoRecorder.start();
                const { lat = null, lon = null } = place ?? {};
                take = { id: ids.uuid(), recordId, at: clock.now(), lat, lon };
            });
            events.emit('changed', 'memos');
        },
        stop: () => endTake().then(keep),
        /** Frees the speaker and microphone for an alert. A memo under way is saved meanwhile. */
        async hush(): Promise<void> {
            memoPlayer.stop();
            const ending = endTake();
            ending.then(keep).catch((error: unknown) => events.emit('problem', error));
            await Promise.allSettled([ending]);
        },
        async transcribe(id: string): Promise<void> {
            if (await transcribe(id)) return;
            const offered = await transcriber.offerModel();
            throw new Refusal(offered ? 'hike.errors.noModel' : 'hike.errors.noTranscript');
        },
        play: async (id: string) => memoPlayer.play(await files.uriOf(memos.pathOf(id))),
        stopPlaying: () => memoPlayer.stop(),
        remove: memos.remove,
    };
}

export type MemosService = ReturnType<typeof createMemosService>;
