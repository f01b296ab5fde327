import type { Wording } from '../../locales/wording';

/** Metres or feet up to a kilometre, where tenths of the long unit would be too coarse. */
export const nearDistance = ({ format }: Wording, metres: number) =>
    metres < 1000 ? format.height(metres) : format.distance(metres);
