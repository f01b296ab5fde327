import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';
import { openPreview, type Preview } from '../preview';
import { HikeSection } from './HikeSection';
import { LogbookSection } from './LogbookSection';
import { MapSection } from './MapSection';
import { MediaSection } from './MediaSection';
import { PhoneSection } from './PhoneSection';
import { SafekeepingSection } from './SafekeepingSection';
import { WeatherSection } from './WeatherSection';

/** The controls beside the preview, which play the phone and the mountain. */
export function Panel() {
    const [preview, setPreview] = useState<Preview | null>(null);
    // The app itself shows a failure to start.
    useEffect(() => void openPreview().then(setPreview, () => undefined), []);
    if (!preview) return null;
    return createPortal(
        <aside className="panel" aria-label="Preview controls" lang="en">
            <HikeSection {...preview} />
            <PhoneSection {...preview} />
            <MapSection {...preview} />
            <LogbookSection {...preview} />
            <MediaSection {...preview} />
            <WeatherSection {...preview} />
            <SafekeepingSection {...preview} />
        </aside>,
        document.body
    );
}
