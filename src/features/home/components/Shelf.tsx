import type { ReactNode } from 'react';
import { Block, Label } from '@/components';

/** One part of Home, under its caption. */
export function Shelf({ caption, children }: { caption: string; children: ReactNode }): ReactNode {
    return (
        <Block gap="s">
            <Label variant="caption" role="heading" paddingLeft="xs">
                {caption}
            </Label>
            {children}
        </Block>
    );
}
