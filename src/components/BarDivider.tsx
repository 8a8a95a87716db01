import type { ReactNode } from 'react';
import { Block } from './Block';
import { useIsNarrow } from './windowWidth';

export function BarDivider(): ReactNode {
    if (useIsNarrow()) return null;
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
