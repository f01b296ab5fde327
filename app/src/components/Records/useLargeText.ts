import { useTextScale } from '../../providers/WordingProvider';

/** Past this size, what stands side by side has to stack. */
const LARGE_TEXT = 1.3;

export const useLargeText = () => useTextScale() > LARGE_TEXT;
