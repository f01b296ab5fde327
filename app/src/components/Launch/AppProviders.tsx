import type { PropsWithChildren } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import type { Views } from '../../interfaces/adapters';
import { ServicesProvider } from '../../providers/ServicesProvider';
import { WordingProvider } from '../../providers/WordingProvider';
import type { Services } from '../../services/createServices';
import { Launch } from './Launch';

export interface AppProvidersProps {
    /** Gives the entry point's one set of services. */
    openServices(): Promise<Services>;
    views: Views;
}

export function AppProviders({
    openServices,
    views,
    children,
}: PropsWithChildren<AppProvidersProps>) {
    return (
        <GestureHandlerRootView>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <Launch openServices={openServices}>
                    {(services) => (
                        <ServicesProvider services={services} views={views}>
                            <WordingProvider>{children}</WordingProvider>
                        </ServicesProvider>
                    )}
                </Launch>
            </SafeAreaProvider>
        </GestureHandlerRootView>
    );
}
