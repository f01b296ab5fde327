import { AppProviders, type AppProvidersProps } from './src/components/Launch/AppProviders';
import { Navigator, type NavigatorProps } from './src/components/Navigator/Navigator';

export function App({ navigationRef, ...handedIn }: AppProvidersProps & NavigatorProps) {
    return (
        <AppProviders {...handedIn}>
            <Navigator navigationRef={navigationRef} />
        </AppProviders>
    );
}
