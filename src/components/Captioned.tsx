import type { ReactNode } from 'react';
import { Block } from './Block';
import { Label } from './Label';

/** One part of a screen or sheet, under an upper-case caption. */
export function Captioned({
    caption,
    children,
}: {
    caption?: string;
    children: ReactNode;
}): ReactNode {
    return (
        <Block gap="s">
            {caption ? (
                <Label variant="caption" role="heading" paddingLeft="xs">
                    {caption}
                </Label>
            ) : null}
            {children}
        </Block>
    );
}
