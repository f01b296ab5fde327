import { weakMapMemoize } from '@reduxjs/toolkit';
import { createContext, use, useEffect, useMemo, type PropsWithChildren } from 'react';
import { AppState } from 'react-native';
import { Provider as StoreProvider } from 'react-redux';
import type { Views } from '../interfaces/adapters';
import type { Services } from '../services/createServices';
import { createAppStore } from '../store/app.store';

interface HandedIn {
    services: Services;
    views: Views;
}

const HandedInContext = createContext<HandedIn | null>(null);

const isInBackground = () => AppState.currentState === 'background';

/** Android can mount the app many times over the life of one set of services. */
const getStore = weakMapMemoize((services: Services) => createAppStore(services, isInBackground));

export function ServicesProvider({ services, views, children }: PropsWithChildren<HandedIn>) {
    const handedIn = useMemo(() => ({ services, views }), [services, views]);

    useEffect(() => {
        services.events.emit('foreground');
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') services.events.emit('foreground');
        });
        return () => subscription.remove();
    }, [services]);

    return (
        <HandedInContext value={handedIn}>
            <StoreProvider store={getStore(services)}>{children}</StoreProvider>
        </HandedInContext>
    );
}

function useHandedIn(): HandedIn {
    const handedIn = use(HandedInContext);
    if (!handedIn) throw new Error('This component needs a ServicesProvider above it');
    return handedIn;
}

export const useServices = () => useHandedIn().services;
export const useViews = () => useHandedIn().views;
