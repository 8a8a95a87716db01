import type { ReactNode } from 'react';
import { Block } from './Block';

/** The card that rows stand on. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
    return (
        <Block
            backgroundColor="card"
            borderRadius="l"
            borderWidth={1}
            borderColor="hairline"
            overflow="hidden"
        >
            {children}
        </Block>
    );
}
