import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Wording } from '../locales/wording';
import { useAppSelector } from '../store/app.store';
import { useServices } from './ServicesProvider';

const WordingContext = createContext<Wording | null>(null);
const TextScaleContext = createContext(1);

/** Hands the hiker's language, units and text size to every screen. */
export function WordingProvider({ children }: PropsWithChildren) {
    const { settings } = useServices();
    const { language, units, textScale } = useAppSelector((state) => state.settings);
    const { fontScale } = useWindowDimensions();
    const wording = useMemo(
        () => settings.wording({ language, units }),
        [settings, language, units]
    );
    return (
        <WordingContext value={wording}>
            <TextScaleContext value={fontScale * textScale}>{children}</TextScaleContext>
        </WordingContext>
    );
}

/** Holds text at its designed size, for a picture that is shared. */
export function FixedTextSize({ children }: PropsWithChildren) {
    return <TextScaleContext value={1}>{children}</TextScaleContext>;
}

export function useWording(): Wording {
    const wording = use(WordingContext);
    if (!wording) throw new Error('This component needs a WordingProvider above it');
    return wording;
}

/** The system's text size times the one chosen in Settings. */
export const useTextScale = () => use(TextScaleContext);
