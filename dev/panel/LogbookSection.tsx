import { useState } from 'react';
import type { Preview } from '../preview';
import { loadSampleHikes } from '../standins/logbook/sampleHikes';
import { Section } from './controls';

export function LogbookSection({ services }: Preview) {
    const [loading, setLoading] = useState(false);
    function load() {
        setLoading(true);
        loadSampleHikes(services)
            .catch((error: unknown) => services.events.emit('problem', error))
            .finally(() => setLoading(false));
    }
    return (
        <Section title="Logbook">
            <button disabled={loading} onClick={load}>
                Load sample hikes
            </button>
        </Section>
    );
}
