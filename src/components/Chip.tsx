import type { ReactNode } from 'react';
import { Block } from './Block';
import { Glyph, type Icon } from './Glyph';
import { Label } from './Label';
import { Tappable, type TappableProps } from './Tappable';

interface ChipProps extends TappableProps {
    label: string;
    icon?: Icon;
}

export function Chip({ icon, ...props }: ChipProps): ReactNode {
    const ink = props.selected ? 'onAccent' : 'text';
    return (
        <Tappable justifyContent="center" maxWidth="100%" paddingVertical="xs" {...props}>
            <Block
                flexDirection="row"
                alignItems="center"
                justifyContent="center"
                gap="xs"
                paddingHorizontal="sm"
                minHeight={36}
                paddingVertical="xs"
                borderRadius="pill"
                backgroundColor={props.selected ? 'accent' : 'recessed'}
            >
                {icon && <Glyph icon={icon} colour={ink} size={16} />}
                <Label variant="detailStrong" color={ink} numberOfLines={1} flexShrink={1}>
                    {props.label}
                </Label>
            </Block>
        </Tappable>
    );
}
