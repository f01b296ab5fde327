import { useSyncExternalStore, type PropsWithChildren } from 'react';
import type { Observable } from '../standins/observable';

export function useObserved<State extends object>(state: Observable<State>): State {
    return useSyncExternalStore(state.subscribe, state.get);
}

export function Section({ title, children }: PropsWithChildren<{ title: string }>) {
    return (
        <fieldset>
            <legend>{title}</legend>
            {children}
        </fieldset>
    );
}

interface SwitchesProps<State extends object> {
    state: Observable<State>;
    labels: { [Key in keyof State]?: string };
}

/** A checkbox for each labelled flag of a stand-in's state. */
export function Switches<State extends object>({ state, labels }: SwitchesProps<State>) {
    const current = useObserved(state);
    return (Object.keys(labels) as (keyof State & string)[]).map((key) => (
        <label key={key}>
            <input
                type="checkbox"
                checked={Boolean(current[key])}
                onChange={(event) => state.set({ [key]: event.target.checked } as Partial<State>)}
            />
            {labels[key]}
        </label>
    ));
}

export function FileChooser({ label, onChoose }: { label: string; onChoose(file: File): void }) {
    return (
        <label>
            {label}{' '}
            <input
                type="file"
                onChange={({ target }) => {
                    if (target.files?.[0]) onChoose(target.files[0]);
                    target.value = '';
                }}
            />
        </label>
    );
}
