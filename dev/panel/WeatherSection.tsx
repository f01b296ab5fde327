import type { Preview } from '../preview';
import { Section, Switches } from './controls';

export function WeatherSection({ phone }: Preview) {
    return (
        <Section title="Forecast server">
            <Switches
                state={phone.forecastFaults}
                labels={{
                    slow: 'Never answers',
                    refusing: 'Refuses',
                    malformed: 'Answers nonsense',
                }}
            />
        </Section>
    );
}
