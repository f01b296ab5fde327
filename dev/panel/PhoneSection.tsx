import { inJapan } from '@yamashiori/core/time/japanTime';
import type { Preview } from '../preview';
import { outsideFile } from '../standins/scriptedDocuments';
import { FileChooser, Section, Switches, useObserved } from './controls';

export function PhoneSection({ phone }: Preview) {
    const { conditions, clock, documents } = phone;
    useObserved(conditions);
    return (
        <Section title="Phone">
            <Switches
                state={conditions}
                labels={{
                    offline: 'Airplane mode',
                    diskFull: 'Storage full',
                    locationDenied: 'Deny location',
                    backgroundLocationDenied: 'Deny background location',
                    notificationsDenied: 'Deny notifications',
                    microphoneDenied: 'Deny microphone',
                    photosDenied: 'Deny photos',
                }}
            />
            <label>
                Japan time{' '}
                <input
                    type="datetime-local"
                    value={inJapan(clock.now()).format('YYYY-MM-DDTHH:mm')}
                    onChange={({ target }) =>
                        target.value && clock.setTo(Date.parse(`${target.value}+09:00`))
                    }
                />
            </label>
            <button onClick={() => clock.setTo(Date.now())}>Now</button>
            <FileChooser
                label="Open a file from another app"
                onChoose={(file) => documents.openFromAnotherApp(outsideFile(file.name, file))}
            />
        </Section>
    );
}
