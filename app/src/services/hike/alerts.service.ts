import pLimit from 'p-limit';
import type { Base } from '../base';
import { plainAlert, type Alert } from './alertWording';
import type { MemosService } from './memos.service';

export function createAlertsService({ adapters, settings }: Base, memos: MemosService) {
    const { notifier, vibrator, voice } = adapters;
    const oneVoice = pLimit(1);

    /** Goes three ways, so that one failing leaves the others. It settles when all have ended. */
    async function send(alert: Alert): Promise<void> {
        const { t, language } = settings.wording();
        const sentence = t('hike.spoken.alert', { title: alert.title, body: alert.body });
        // An iPhone neither vibrates nor speaks while it records.
        const quiet = memos.hush();
        await Promise.allSettled([
            notifier.show(alert),
            quiet.then(() => vibrator.alert()),
            oneVoice(() =>
                quiet.then(() => voice.say(sentence.replace(/([?？])[.。]/, '$1'), language))
            ),
        ]);
    }

    return { send, test: () => send(plainAlert(settings.wording(), 'test')) };
}

export type AlertsService = ReturnType<typeof createAlertsService>;
