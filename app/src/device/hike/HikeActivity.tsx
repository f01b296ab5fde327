import { Button, HStack, Image, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import { buttonStyle, font, monospacedDigit, padding } from '@expo/ui/swift-ui/modifiers';
import { createLiveActivity } from 'expo-widgets';
import type { LiveDisplay } from '../../interfaces/hike/alerts';

/** iOS runs this apart from the app, so it can use nothing but its props and these imports. */
function HikeActivity(display: LiveDisplay) {
    'widget';
    const large = [font({ size: 28, weight: 'bold' }), monospacedDigit()];
    const figure = <Image systemName="figure.hiking" />;
    const distance = <Text modifiers={large}>{display.distance}</Text>;
    const elapsed = <Text date={new Date(display.startedAt)} dateStyle="timer" modifiers={large} />;
    const status = <Text>{display.status}</Text>;
    return {
        banner: (
            <VStack alignment="leading" spacing={6} modifiers={[padding({ all: 14 })]}>
                <HStack spacing={20}>
                    {distance}
                    {elapsed}
                </HStack>
                {status}
                <HStack spacing={12}>
                    {display.buttons.map(({ action, title }) => (
                        <Button
                            key={action}
                            target={action}
                            label={title}
                            modifiers={[buttonStyle('borderedProminent')]}
                        />
                    ))}
                    <Spacer />
                    <Text modifiers={[font({ size: 13 })]}>
                        {display.confirmation ?? display.title}
                    </Text>
                </HStack>
            </VStack>
        ),
        compactLeading: figure,
        compactTrailing: <Text>{display.distance}</Text>,
        minimal: figure,
        expandedLeading: distance,
        expandedTrailing: elapsed,
        expandedBottom: status,
    };
}

export const hikeActivity = createLiveActivity('HikeActivity', HikeActivity);
