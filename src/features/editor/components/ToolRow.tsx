import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Block } from '@/components';
import { TOUCH_SIZE } from '@/theme';

/** A row of controls that is centred where it fits, and scrolls where it doesn't. */
export function ToolRow({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="always"
            style={{ flexGrow: 0 }}
            contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
        >
            <Block
                flexDirection="row"
                alignItems="center"
                height={TOUCH_SIZE}
                paddingHorizontal="xs"
            >
                {children}
            </Block>
        </ScrollView>
    );
}
