import type { Observable } from '../standins/observable';

/** Makes a stand-in's state survive a reload, as the phone and the world round it would. */
export function remembered<State extends object>(
    name: string,
    state: Observable<State>
): Observable<State> {
    const key = `preview/${name}`;
    state.set(JSON.parse(localStorage.getItem(key) ?? '{}') as Partial<State>);
    state.subscribe((current) => localStorage.setItem(key, JSON.stringify(current)));
    return state;
}
