import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useWording } from '../../providers/WordingProvider';
import { Button } from '../Button/Button';
import { EmptyState } from '../Feedback/EmptyState';
import { Screen } from '../Screen/Screen';
import { Text } from '../Text/Text';

function Crashed({ error, resetErrorBoundary }: FallbackProps) {
    const { t, explain } = useWording();
    const navigation = useNavigation();
    return (
        <Screen title={t('common.appName')}>
            <EmptyState
                icon="sign-caution"
                title={t('common.crash.title')}
                advice={t('common.crash.advice')}
            >
                <Button title={t('common.retry')} onPress={resetErrorBoundary} />
                {navigation.canGoBack() && (
                    <Button kind="outline" title={t('common.close')} onPress={navigation.goBack} />
                )}
            </EmptyState>
            <Text type="small" color="muted" selectable>
                {explain(error)}
            </Text>
        </Screen>
    );
}

/** Confines a crash to its screen. Services live outside React, so a hike goes on recording. */
export function guardScreen({ children }: PropsWithChildren) {
    return <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>;
}
