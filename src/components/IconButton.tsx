import type { ReactNode } from 'react';
import type { ColourRole } from '@/theme';
import { Glyph, type Icon } from './Glyph';
import { Tappable, type TappableProps } from './Tappable';

interface IconButtonProps extends TappableProps {
    label: string;
    icon: Icon;
    colour?: ColourRole;
}

export function IconButton({
    icon,
    colour = 'text',
    children,
    ...props
}: IconButtonProps): ReactNode {
    return (
        <Tappable
            alignItems="center"
            justifyContent="center"
            borderRadius="l"
            backgroundColor={props.selected ? 'accent' : 'clear'}
            {...props}
        >
            <Glyph icon={icon} colour={props.selected ? 'onAccent' : colour} />
            {children}
        </Tappable>
    );
}
