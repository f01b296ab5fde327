import type { Preview } from '../preview';
import { Section, Switches } from './controls';

export function MapSection({ phone }: Preview) {
    return (
        <Section title="Map tiles">
            <Switches
                state={phone.tileSource}
                labels={{ gsi: 'Real GSI tiles (needs the internet)' }}
            />
            <Switches
                state={phone.tileFaults}
                labels={{
                    slow: 'Slow tiles',
                    signInPage: 'Wi-Fi sign-in page',
                    serverError: 'Tile server error',
                }}
            />
        </Section>
    );
}
