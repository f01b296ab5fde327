import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { Image, Pressable, Text, View } from 'react-native';
import { wordingFor } from '../../locales/wording';
import type { Services } from '../../services/createServices';
import { fontAssets } from '../../theme/fontAssets';
import { styles } from './style';

interface LaunchProps {
    openServices(): Promise<Services>;
    children(services: Services): ReactNode;
}

/** Without storage the hiker's language is unknown, so a failure is told in both. */
function Failure({ error, onRetry }: { error: unknown; onRetry(): void }) {
    const wordings = [wordingFor('ja', 'metric'), wordingFor('en', 'metric')];
    return (
        <>
            {wordings.map(({ language, t, explain }) => (
                <Text
                    key={language}
                    style={styles.text}
                >{`${t('common.crash.startTitle')}\n${explain(error)}`}</Text>
            ))}
            <Pressable role="button" onPress={onRetry} style={styles.retry}>
                <Text style={styles.text}>
                    {wordings.map(({ t }) => t('common.retry')).join(' / ')}
                </Text>
            </Pressable>
        </>
    );
}

/** Continues the splash until the fonts and the services are ready. */
export function Launch({ openServices, children }: LaunchProps) {
    const [fontsLoaded, fontError] = useFonts(fontAssets);
    const [outcome, setOutcome] = useState<{ services?: Services; error?: unknown } | null>(null);

    useEffect(() => {
        if (outcome) return;
        openServices().then(
            (services) => setOutcome({ services }),
            (error: unknown) => setOutcome({ error })
        );
    }, [openServices, outcome]);

    if (outcome?.services && (fontsLoaded || fontError)) return children(outcome.services);
    return (
        <View style={styles.splash}>
            <Image aria-hidden source={require('../../../assets/splash.png')} style={styles.mark} />
            {outcome && !outcome.services && (
                <Failure error={outcome.error} onRetry={() => setOutcome(null)} />
            )}
        </View>
    );
}
