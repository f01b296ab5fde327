import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { useDispatch, useSelector } from 'react-redux';
import type { Services } from '../services/createServices';
import type { Topic } from '../storage/events';
import { queries } from './queries';
import { settingsSlice } from './settings.reducer';
import { upgradeSlice } from './upgrade.reducer';

const reducer = combineSlices(queries, settingsSlice, upgradeSlice);

/** The store mirrors what the services hold: they announce a change and it reads again. */
export function createAppStore(services: Services, isInBackground = () => false) {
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

    function refreshTopic(topic: Topic) {
        if (topic === 'settings') {
            store.dispatch(settingsSlice.actions.settingsChanged(services.settings.current()));
        }
        store.dispatch(queries.util.invalidateTags([topic]));
    }

    // In the background Android queues every commit without mounting it, so rendering each fix
    // would hold a whole hike's map updates in memory and replay them on unlock.
    const deferredTopics = new Set<Topic>();
    services.events.on('changed', (topic) => {
        if (isInBackground()) deferredTopics.add(topic);
        else refreshTopic(topic);
    });
    services.events.on('foreground', () => {
        deferredTopics.forEach(refreshTopic);
        deferredTopics.clear();
        // The date may have changed while the app was in the background.
        store.dispatch(queries.util.invalidateTags(['today']));
    });
    return store;
}

type AppStore = ReturnType<typeof createAppStore>;

export const useAppDispatch = useDispatch.withTypes<AppStore['dispatch']>();
export const useAppSelector = useSelector.withTypes<ReturnType<AppStore['getState']>>();
