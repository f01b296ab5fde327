import { lazy } from 'react';

/** Loaded when a timelapse is first opened, not at launch. */
export const timelapseViews = {
    TimelapseEncoder: lazy(() => import('./TimelapseEncoder')),
    VideoPlayer: lazy(() => import('./VideoPlayer')),
};
