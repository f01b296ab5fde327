import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../services/createServices';
import { queries } from './queries';
import { settingsSlice } from './settings.reducer';
import { upgradeSlice } from './upgrade.reducer';

const reducer = combineSlices(queries, settingsSlice, upgradeSlice);

/** The store mirrors what the services hold: they announce a change and it reads again. */
export function createAppStore(services: Services) {
    const store = configureStore({
        reducer,
        preloadedState: { settings: services.settings.current() },
        // The two development checks would walk every vertex of every cached line on each action.
        middleware: (defaults) =>
            defaults({
                thunk: { extraArgument: services },
                immutableCheck: false,
                serializableCheck: false,
            }).concat(queries.middleware),
        // Most reads finish at once, and by default their answer would wait for the next frame.
        enhancers: (defaults) => defaults({ autoBatch: { type: 'tick' } }),
    });
    services.events.on('changed', (topic) => {
        if (topic === 'settings') {
            store.dispatch(settingsSlice.actions.settingsChanged(services.settings.current()));
        }
        store.dispatch(queries.util.invalidateTags([topic]));
    });
    // The app may have lain in the background overnight.
    services.events.on('foreground', () => store.dispatch(queries.util.invalidateTags(['today'])));
    return store;
}

type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
