import { inJapan } from '@yamashiori/core/time/japanTime';
import { useEffect, useState } from 'react';
import type { Preview } from '../preview';
import { recordedFixes } from '../standins/hike/recordedFixes';
import { outsideFile } from '../standins/scriptedDocuments';
import { FileChooser, Section, Switches, useObserved } from './controls';
import { LockScreen } from './LockScreen';
import { useWalk } from './useWalk';

const SPEEDS = [20, 60, 300, 2400];
const SPOKEN_SHOWN = 4;

export function HikeSection(preview: Preview) {
    const { phone, services } = preview;
    const { pocket, conditions, clock } = phone;
    const { tracking, batteryLevel, spoken, vibrations } = useObserved(pocket);
    const [speed, setSpeed] = useState(60);
    const [failure, setFailure] = useState('');
    const { walker, going, setGoing } = useWalk(preview, speed);

    // A real hiker changes a permission in Settings, and then comes back to the app.
    useEffect(
        () =>
            conditions.subscribe((now, before) => {
                const keys = Object.keys(now) as (keyof typeof now)[];
                if (keys.some((key) => key.endsWith('Denied') && now[key] !== before[key])) {
                    services.events.emit('foreground');
                }
            }),
        [conditions, services]
    );

    async function replay(file: File) {
        setFailure('');
        walker.load(await recordedFixes(outsideFile(file.name, file), clock.now()));
        setGoing(true);
    }

    return (
        <Section title="Hike">
            <p>
                {tracking
                    ? `GPS on, every ${tracking.intervalMs / 1000} s.`
                    : 'GPS off. Start a hike in the app, then walk it from here.'}
            </p>
            <button disabled={going} onClick={() => setGoing(true)}>
                Walk
            </button>
            <button onClick={() => setGoing(false)}>Stand still</button>
            <label>
                Speed{' '}
                <select value={speed} onChange={({ target }) => setSpeed(Number(target.value))}>
                    {SPEEDS.map((times) => (
                        <option key={times} value={times}>
                            {times}×
                        </option>
                    ))}
                </select>
            </label>
            <Switches
                state={walker.manner}
                labels={{ straying: 'Stray 60 m', backwards: 'Turn round' }}
            />
            <Switches state={pocket} labels={{ locked: 'Locked', silent: 'Silent mode' }} />
            <label>
                Battery %{' '}
                <input
                    type="number"
                    min={1}
                    max={100}
                    defaultValue={Math.round(batteryLevel * 100)}
                    onChange={({ target }) =>
                        target.value && pocket.set({ batteryLevel: Number(target.value) / 100 })
                    }
                />
            </label>
            <FileChooser
                label="Replay a GPX file as the walk"
                onChoose={(file) =>
                    replay(file).catch((error: unknown) =>
                        setFailure(services.settings.wording().explain(error))
                    )
                }
            />
            {failure && <p role="alert">{failure}</p>}
            <p>Vibrations: {vibrations}</p>
            <div role="log" aria-label="Spoken">
                {spoken.slice(-SPOKEN_SHOWN).map(({ at, text }, i) => (
                    <p key={i}>
                        {inJapan(at).format('HH:mm')} “{text}”
                    </p>
                ))}
            </div>
            <LockScreen {...preview} />
        </Section>
    );
}
