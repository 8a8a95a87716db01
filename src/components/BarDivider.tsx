import type { ReactNode } from 'react';
import { Block } from './Block';

export function BarDivider(): ReactNode {
    return (
        <Block
            width={1}
            height={24}
            marginHorizontal="xs"
            alignSelf="center"
            backgroundColor="hairline"
        />
    );
}
