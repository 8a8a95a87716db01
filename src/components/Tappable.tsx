import { createBox } from '@shopify/restyle';
import { useState, type ReactNode } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH_SIZE, type Look } from '@/theme';
import type { BlockStyle } from './Block';
import { notePress } from './TapShield';

type PressProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> &
    Pick<ViewProps, 'style' | 'children'>;

const PressableBlock = createBox<Look, PressableProps>(Pressable);

export interface TappableProps extends PressProps, BlockStyle {
    /** The accessible name. Without it, the text inside is the name. */
    label?: string;
    selected?: boolean;
    /** Quick taps are each meant, even if the screen changes between them. */
    repeats?: boolean;
}

/** A Block that is a button: large enough for a thumb, and dimmed while pressed. */
export function Tappable({ label, selected, repeats, ...props }: TappableProps): ReactNode {
    const [pressed, setPressed] = useState(false);
    const isToggle = (props.role ?? 'button') === 'button';
    return (
        <PressableBlock
            role="button"
            aria-label={label}
            aria-selected={selected}
            // Browsers announce a button's state from this, and phones from aria-selected.
            aria-pressed={isToggle ? selected : undefined}
            minWidth={TOUCH_SIZE}
            minHeight={TOUCH_SIZE}
            opacity={props.disabled ? 0.4 : pressed ? 0.6 : 1}
            onPressIn={(event) => {
                if (!repeats) notePress(event);
                setPressed(true);
            }}
            onPressOut={() => setPressed(false)}
            {...props}
        />
    );
}
