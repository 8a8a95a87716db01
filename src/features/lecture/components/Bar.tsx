import type { ComponentProps, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Block } from '@/components';

/** A slim bar along the bottom edge, clear of the home bar. */
export function Bar(props: ComponentProps<typeof Block>): ReactNode {
    const { bottom, left, right } = useSafeAreaInsets();
    return (
        <Block
            backgroundColor="screen"
            borderTopWidth={1}
            borderColor="hairline"
            style={{ paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
        >
            <Block
                flexDirection="row"
                alignItems="center"
                alignSelf="center"
                width="100%"
                maxWidth={720}
                gap="xs"
                paddingHorizontal="s"
                paddingVertical="xs"
                {...props}
            />
        </Block>
    );
}
