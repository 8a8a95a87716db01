import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useColours } from '@/theme';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

const KINDS = {
    primary: { fill: 'accent', ink: 'onAccent' },
    secondary: { fill: 'recessed', ink: 'text' },
    plain: { fill: 'clear', ink: 'text' },
    danger: { fill: 'dangerFill', ink: 'danger' },
} as const;

interface ActionButtonProps extends TappableProps {
    label: string;
    kind?: keyof typeof KINDS;
    icon?: Icon;
    busy?: boolean;
}

export function ActionButton({
    kind = 'primary',
    icon,
    busy,
    disabled,
    ...props
}: ActionButtonProps): ReactNode {
    const { fill, ink } = KINDS[kind];
    const colours = useColours();
    return (
        <Tappable
            flexDirection="row"
            alignItems="center"
            justifyContent="center"
            gap="s"
            paddingHorizontal="m"
            paddingVertical="sm"
            borderRadius="l"
            backgroundColor={fill}
            aria-busy={busy}
            disabled={disabled || busy}
            {...props}
        >
            {busy ? (
                <ActivityIndicator aria-hidden color={colours[ink]} />
            ) : (
                icon && <Glyph icon={icon} colour={ink} size={20} />
            )}
            <Label variant="strong" color={ink} textAlign="center" flexShrink={1}>
                {props.label}
            </Label>
        </Tappable>
    );
}
