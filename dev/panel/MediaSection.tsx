import type { Preview } from '../preview';
import { Section, Switches } from './controls';

export function MediaSection({ phone }: Preview) {
    return (
        <Section title="Photo library">
            <Switches
                state={phone.photoLibrary.state}
                labels={{ limited: 'Limited access', inCloud: 'Originals in the cloud' }}
            />
        </Section>
    );
}
