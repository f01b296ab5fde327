import { Text } from '../Text/Text';

/** The secondary line under a Japanese name. Renders nothing if `text` is null. */
export function Romaji({ text }: { text: string | null }) {
    if (text === null) return null;
    return (
        <Text type="small" color="muted">
            {text}
        </Text>
    );
}
