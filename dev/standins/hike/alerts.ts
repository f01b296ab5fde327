import type { HikeAdapters } from '@yamashiori/app/src/interfaces/hike';
import type { Note } from '@yamashiori/app/src/interfaces/hike/alerts';
import type { BaseStandIns } from '../baseStandIns';
import type { Pocket } from './pocket';

type AlertAdapters = Pick<HikeAdapters, 'voice' | 'vibrator' | 'notifier' | 'lockScreen'>;

const SPOKEN_KEPT = 200;

export function simulatedAlerts(
    { clock, conditions }: BaseStandIns,
    pocket: Pocket
): AlertAdapters {
    function withdraw(id: string) {
        const { notes, scheduled } = pocket.get();
        pocket.set({
            notes: notes.filter((note) => note.id !== id),
            scheduled: scheduled.filter(({ note }) => note.id !== id),
        });
    }

    function show(note: Note) {
        withdraw(note.id);
        if (conditions.get().notificationsDenied) return;
        pocket.set({ notes: [note, ...pocket.get().notes] });
    }

    // The simulated clock is one of the conditions.
    conditions.subscribe(() => {
        if (pocket.get().delivering) return;
        for (const { note, at } of pocket.get().scheduled) if (at <= clock.now()) show(note);
    });

    return {
        voice: {
            async say(text) {
                const { spoken, locked, silent } = pocket.get();
                const line = { at: clock.now(), text, locked, silent };
                pocket.set({ spoken: [...spoken, line].slice(-SPOKEN_KEPT) });
            },
        },
        vibrator: {
            alert: async () => pocket.set({ vibrations: pocket.get().vibrations + 1 }),
            confirm: async () => undefined,
        },
        notifier: {
            show: async (note) => show(note),
            async schedule(note, at) {
                withdraw(note.id);
                pocket.set({ scheduled: [...pocket.get().scheduled, { note, at }] });
            },
            withdraw: async (id) => withdraw(id),
        },
        lockScreen: {
            begin: async (display) => pocket.set({ display }),
            update: async (display) => pocket.set({ display }),
            end: async () => pocket.set({ display: null }),
        },
    };
}
