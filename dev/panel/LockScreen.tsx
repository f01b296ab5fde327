import type { ActionButton } from '@yamashiori/app/src/interfaces/hike/alerts';
import { inJapan } from '@yamashiori/core/time/japanTime';
import type { Preview } from '../preview';
import { useObserved } from './controls';
import './lockScreen.css';

/** What the lock screen would hold. While the phone is locked, it covers the app. */
export function LockScreen({ phone, services }: Preview) {
    const { locked, display, notes } = useObserved(phone.pocket);
    const buttonsOf = (buttons: ActionButton[], noteId?: string) =>
        buttons.map(({ action, title }) => (
            <button
                key={action}
                onClick={() => {
                    if (noteId) void phone.notifier.withdraw(noteId);
                    void services.hike.press(action, phone.ids.uuid());
                }}
            >
                {title}
            </button>
        ));
    return (
        <section aria-label="Lock screen" className={locked ? 'lock-screen locked' : 'lock-screen'}>
            {locked && <time>{inJapan(phone.clock.now()).format('HH:mm')}</time>}
            {display && (
                <article>
                    <strong>
                        {[display.title, display.distance, display.elapsed].join(' · ')}
                    </strong>
                    <p>{display.status}</p>
                    <p>{display.confirmation}</p>
                    {buttonsOf(display.buttons)}
                </article>
            )}
            {notes.map(({ id, title, body, buttons }) => (
                <article key={id}>
                    <strong>{title}</strong>
                    <p>{body}</p>
                    {buttonsOf(buttons, id)}
                </article>
            ))}
        </section>
    );
}
